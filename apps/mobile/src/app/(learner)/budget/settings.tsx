export { BudgetSettingsScreen as default } from '@/features/budget/settings/budget-settings-screen';
