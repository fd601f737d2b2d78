export { GoalScreen as default } from '@/features/budget/forms/goal-screen';
