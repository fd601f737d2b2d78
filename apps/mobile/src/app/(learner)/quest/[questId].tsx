export { QuestScreen as default } from '@/features/quests/map/quest-screen';
