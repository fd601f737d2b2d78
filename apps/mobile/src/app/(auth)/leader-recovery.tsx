export { LeaderRecoveryScreen as default } from '@/features/account/auth/leader-recovery-screen';
