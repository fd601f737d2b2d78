import { useLingui } from '@lingui/react/macro';
import { RECOVERY_CODE_LENGTH } from '@money-quests/rules/accounts';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { RecoveryCardButtons } from '@/features/printing/recovery-card-buttons';
import { ErrorText } from '@/forms/error-text';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { PAINT, SPACING } from '@/ui/tokens';
import { useAccount } from '../use-account';

/** Splits the code into two groups. The recovery form ignores the hyphen. */
export function formatRecoveryCode(recoveryCode: string): string {
  const groupLength = RECOVERY_CODE_LENGTH / 2;
  return `${recoveryCode.slice(0, groupLength)}-${recoveryCode.slice(groupLength)}`;
}

export function RecoveryCodeSign({ recoveryCode }: { recoveryCode: string }): ReactNode {
  const { t } = useLingui();
  const { nickname } = useAccount();
  const formattedCode = formatRecoveryCode(recoveryCode);
  const copyMutation = useMutation({ mutationFn: () => setStringAsync(formattedCode) });
  const isCopied = copyMutation.data === true;
  return (
    <Column gap="sm">
      <Sign align="center" style={{ paddingVertical: SPACING.xl }}>
        <Text variant="bodyStrong">{nickname}</Text>
        <Text
          selectable
          variant="title"
          align="center"
          color={PAINT.gold}
          style={{ letterSpacing: 1 }}
        >
          {formattedCode}
        </Text>
      </Sign>
      <Button
        variant="secondary"
        icon={isCopied ? Check : Copy}
        label={isCopied ? t`Copied` : t`Copy code`}
        onPress={() => copyMutation.mutate()}
      />
      <ErrorText error={copyMutation.error} />
      <RecoveryCardButtons nickname={nickname ?? ''} formattedCode={formattedCode} />
    </Column>
  );
}
