import { useLingui } from '@lingui/react/macro';
import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { AsyncButton } from '@/features/printing/async-button';
import { getInvitationUrl } from '../routes';

export function CopyLinkButton({ joinCode }: { joinCode: string }): ReactNode {
  const { t } = useLingui();
  const [copiedJoinCode, setCopiedJoinCode] = useState<string | null>(null);
  const isCopied = copiedJoinCode === joinCode;

  async function copyLink(): Promise<void> {
    const isWritten = await setStringAsync(getInvitationUrl(joinCode));
    if (!isWritten) throw new Error('setStringAsync did not write to the clipboard');
    setCopiedJoinCode(joinCode);
  }

  return (
    <AsyncButton
      icon={isCopied ? Check : Copy}
      label={isCopied ? t`Copied` : t`Copy link`}
      onPress={copyLink}
    />
  );
}
