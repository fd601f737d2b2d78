import { useLingui } from '@lingui/react/macro';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { LinkRow } from '@/ui/link-row';
import { RecoveryCodeDialog } from './recovery-code-dialog';

export function RecoveryCodeRow(): ReactNode {
  const { t } = useLingui();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <LinkRow icon={KeyRound} label={t`Recovery code`} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && <RecoveryCodeDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
