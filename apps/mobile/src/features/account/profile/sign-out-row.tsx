import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { ErrorText } from '@/forms/error-text';
import { useServices } from '@/services';
import { useSyncStatus } from '@/sync';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { LinkRow } from '@/ui/link-row';

/** Asks for confirmation only when the queue has unsent work. */
export function SignOutRow(): ReactNode {
  const { t } = useLingui();
  const { sessionManager } = useServices();
  const hasUnsentWork = (useSyncStatus()?.pendingCount ?? 0) > 0;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { mutate: signOut, error } = useMutation({
    mutationFn: () => sessionManager.signOut(),
    onError: () => setIsDialogOpen(false),
  });
  return (
    <>
      <LinkRow
        icon={LogOut}
        label={t`Sign out`}
        onPress={() => (hasUnsentWork ? setIsDialogOpen(true) : signOut())}
      />
      <ErrorText error={error} />
      {isDialogOpen && (
        <ConfirmDialog
          title={t`Some work isn't sent yet`}
          message={t`It stays on this device, where no other player can see it. It will be sent the next time you sign in here. Signing in needs a connection.`}
          confirmLabel={t`Sign out anyway`}
          onConfirm={() => signOut()}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
