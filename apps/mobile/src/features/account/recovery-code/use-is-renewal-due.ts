import { isRecoveryCodeRenewalDue } from '@money-quests/rules/accounts';
import { useServices } from '@/services';
import { useAccount } from '../use-account';

export function useIsRenewalDue(): boolean {
  const { clock } = useServices();
  const { recoveryCodeExpiresAt } = useAccount();
  if (recoveryCodeExpiresAt === null) return false;
  return isRecoveryCodeRenewalDue(new Date(recoveryCodeExpiresAt), clock.getCurrentTime());
}
