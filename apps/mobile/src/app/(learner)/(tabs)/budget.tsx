export { BudgetScreen as default } from '@/features/budget/overview/budget-screen';
