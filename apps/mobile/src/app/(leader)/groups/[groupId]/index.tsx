export { DashboardScreen as default } from '@/features/groups/dashboard/dashboard-screen';
