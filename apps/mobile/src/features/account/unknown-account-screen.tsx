import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useState, type ReactNode } from 'react';
import { ExportButton } from '@/features/budget/transfer/export-button';
import { MessageScreen } from '@/features/shell/message-screen';
import { ErrorText } from '@/forms/error-text';
import { useServices } from '@/services';
import { useSession } from '@/session/use-session';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Column } from '@/ui/layout';

/** Shown when the host removed the account or restored a backup that predates it. */
export function UnknownAccountScreen(): ReactNode {
  const { t } = useLingui();
  const { sessionManager } = useServices();
  const { role } = useSession();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const restoreMutation = useMutation({ mutationFn: () => sessionManager.restoreSession() });
  const signOutMutation = useMutation({ mutationFn: () => sessionManager.signOut() });
  return (
    <MessageScreen
      icon={UserRoundSearch}
      title={t`We can't find your account`}
      message={t`The server no longer has it. Nothing on this device has been erased.`}
    >
      <Column gap="sm" style={{ alignSelf: 'stretch' }}>
        {role === 'learner' && <ExportButton />}
        <Button
          variant="secondary"
          label={t`Check again`}
          onPress={() => restoreMutation.mutate()}
        />
        <ErrorText error={restoreMutation.error} />
        <Button variant="plain" label={t`Sign out`} onPress={() => setIsDialogOpen(true)} />
      </Column>
      {isDialogOpen && (
        <ConfirmDialog
          title={t`Sign out for good?`}
          message={t`You won't be able to sign in to this account again. Export anything you want to keep first.`}
          confirmLabel={t`Sign out anyway`}
          onConfirm={() => signOutMutation.mutate()}
          onClose={() => setIsDialogOpen(false)}
        >
          <ErrorText error={signOutMutation.error} />
        </ConfirmDialog>
      )}
    </MessageScreen>
  );
}
