export { WelcomeScreen as default } from '@/features/account/auth/welcome-screen';
