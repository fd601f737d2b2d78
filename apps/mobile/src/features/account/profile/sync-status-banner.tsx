import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useServices } from '@/services';
import { useSession } from '@/session/use-session';
import { useSyncStatus } from '@/sync';
import { requeueRejectedItems } from '@/sync/pending-sync';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';

export function SyncStatusBanner(): ReactNode {
  const { t } = useLingui();
  const { database } = useServices();
  const { accountId, syncEngine } = useSession();
  const status = useSyncStatus();
  const resendMutation = useMutation({
    async mutationFn() {
      await requeueRejectedItems(database, accountId);
      await syncEngine.synchronize();
    },
  });

  if (status === undefined) return null;
  const { pendingCount, rejectedCount } = status;
  const unsentCount = pendingCount + rejectedCount;
  if (unsentCount === 0) return <Banner status="positive" title={t`All your work is sent`} />;
  return (
    <Banner
      status="warning"
      icon={CloudUpload}
      title={plural(unsentCount, { one: '# update not sent yet', other: '# updates not sent yet' })}
    >
      {pendingCount > 0 && (
        <Text variant="small">{t`Your work is safe on this device. It will go when the server can be reached.`}</Text>
      )}
      {rejectedCount > 0 && (
        <Text variant="small">
          {plural(rejectedCount, {
            one: 'The server could not accept # result. Play that activity again to put its points on the leaderboard.',
            other:
              'The server could not accept # results. Play those activities again to put their points on the leaderboard.',
          })}
        </Text>
      )}
      <Button
        variant="secondary"
        label={t`Send now`}
        isLoading={resendMutation.isPending}
        onPress={() => resendMutation.mutate()}
      />
    </Banner>
  );
}
