import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAccount, useUpdateAccount } from '@/features/account';
import { ErrorText } from '@/forms/error-text';
import { useServices } from '@/services';
import { ToggleRow } from '@/ui/toggle-row';

export function LeaderboardToggle(): ReactNode {
  const { t } = useLingui();
  const { sharedStore } = useServices();
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  const updateMutation = useMutation({
    // Mutations that share a scope run in order, so the last press wins on the server too.
    scope: { id: 'leaderboard-visibility' },
    async mutationFn(isOnGlobalLeaderboard: boolean) {
      await sharedStore.updateProfile({ body: { isOnGlobalLeaderboard } });
      await updateAccount({ isOnGlobalLeaderboard });
    },
  });
  return (
    <>
      <ToggleRow
        label={t`Show me on the global leaderboard`}
        description={t`Your group's leaderboard always shows you.`}
        isChecked={
          updateMutation.isPending ? updateMutation.variables : account.isOnGlobalLeaderboard
        }
        onChange={updateMutation.mutate}
      />
      <ErrorText error={updateMutation.error} />
    </>
  );
}
