export { CheckUpScreen as default } from '@/features/review/check-up-screen';
