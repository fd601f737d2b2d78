export { HomeScreen as default } from '@/features/quests/home/home-screen';
