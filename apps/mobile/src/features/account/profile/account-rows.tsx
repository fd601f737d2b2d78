import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactNode } from 'react';
import { LinkRow } from '@/ui/link-row';
import { useAccount } from '../use-account';
import { DeleteLeaderDialog, DeleteLearnerDialog } from './delete-account-dialogs';
import { SignOutRow } from './sign-out-row';

/** The account actions that learners and leaders have in common. */
export function AccountRows(): ReactNode {
  const { t } = useLingui();
  const { role } = useAccount();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const DeleteDialog = role === 'learner' ? DeleteLearnerDialog : DeleteLeaderDialog;
  return (
    <>
      <LinkRow
        icon={ShieldCheck}
        label={t`Your privacy`}
        onPress={() => router.navigate('/privacy')}
      />
      <SignOutRow />
      <LinkRow
        icon={UserRoundX}
        tone="negative"
        label={t`Delete account`}
        onPress={() => setIsDeleteDialogOpen(true)}
      />
      {isDeleteDialogOpen && <DeleteDialog onClose={() => setIsDeleteDialogOpen(false)} />}
    </>
  );
}
