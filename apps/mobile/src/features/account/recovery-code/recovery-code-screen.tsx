import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ErrorText } from '@/forms/error-text';
import { useServices } from '@/services';
import { useSessionState } from '@/session/use-session';
import { Button } from '@/ui/button';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { ToggleRow } from '@/ui/toggle-row';
import { GreetingScreen } from '../greeting-screen';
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
    <GreetingScreen
      title={t`Your recovery code`}
      speaker="nana"
      greeting={t`If you forget your PIN, this code is the only way back in.`}
      footer={
        <Button
          label={t`Continue`}
          isDisabled={!isSaved}
          onPress={() => confirmationMutation.mutate()}
        />
      }
    >
      <RecoveryCodeSign recoveryCode={unconfirmedRecoveryCode} />
      <Panel gap="xs">
        <Text>{t`Write it down or take a photo, and keep it secret.`}</Text>
        <ToggleRow
          role="checkbox"
          label={t`I have saved my code`}
          isChecked={isSaved}
          onChange={setIsSaved}
        />
        <ErrorText error={confirmationMutation.error} />
      </Panel>
    </GreetingScreen>
  );
}
