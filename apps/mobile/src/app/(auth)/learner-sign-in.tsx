export { LearnerSignInScreen as default } from '@/features/account/auth/learner-sign-in-screen';
