export { LearnerSignUpScreen as default } from '@/features/account/auth/learner-sign-up-screen';
