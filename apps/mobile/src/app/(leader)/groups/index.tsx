export { LeaderHomeScreen as default } from '@/features/groups/home/leader-home-screen';
