export { LearnerRecoveryScreen as default } from '@/features/account/auth/learner-recovery-screen';
