export { LeaderSignUpScreen as default } from '@/features/account/auth/leader-sign-up-screen';
