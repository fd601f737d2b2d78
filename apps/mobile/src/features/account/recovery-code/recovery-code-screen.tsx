import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ErrorText } from '@/forms/error-text';
import { useServices } from '@/services';
import { useSessionState } from '@/session/use-session';
import { Button } from '@/ui/button';
import { Panel } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { ToggleRow } from '@/ui/toggle-row';
import { RecoveryCodeSign } from './recovery-code-sign';

export function RecoveryCodeScreen(): ReactNode {
  const { t } = useLingui();
  const { sessionManager } = useServices();
  const { unconfirmedRecoveryCode } = useSessionState();
  const [isSaved, setIsSaved] = useState(false);
  const confirmationMutation = useMutation({
    mutationFn: () => sessionManager.confirmRecoveryCode(),
  });

  if (unconfirmedRecoveryCode === undefined) return null;
  return (
    <Screen
      title={t`Your recovery code`}
      footer={
        <Button
          label={t`Continue`}
          isDisabled={!isSaved}
          onPress={() => confirmationMutation.mutate()}
        />
      }
    >
      <Text>
        {t`If you forget your PIN, this code is the only way back in. Write it down or take a photo, and keep it secret.`}
      </Text>
      <RecoveryCodeSign recoveryCode={unconfirmedRecoveryCode} />
      <Panel>
        <ToggleRow
          role="checkbox"
          label={t`I have saved my code`}
          isChecked={isSaved}
          onChange={setIsSaved}
        />
        <ErrorText error={confirmationMutation.error} />
      </Panel>
    </Screen>
  );
}
