export { LeaderSignInScreen as default } from '@/features/account/auth/leader-sign-in-screen';
