export { PracticeScreen as default } from '@/features/review/practice-screen';
