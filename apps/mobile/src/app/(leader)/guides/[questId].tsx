export { GuideScreen as default } from '@/features/groups/guides/guide-screen';
