import { useLingui } from '@lingui/react/macro';
import { leaderRecoveryRequestSchema, leaderRecoverySchema } from '@money-quests/api';
import { LEADER_RECOVERY_CODE_LIFETIME_MINUTES } from '@money-quests/rules/accounts';
import { useState, type ReactNode } from 'react';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useServices } from '@/services';
import { EmailField, PasswordField, RecoveryCodeField } from '../credential-fields';
import { AuthScreen } from './auth-screen';

function CodeRequestForm({ onRequested }: { onRequested: (email: string) => void }): ReactNode {
  const { t } = useLingui();
  const { sharedStore } = useServices();
  const form = useSchemaForm({
    schema: leaderRecoveryRequestSchema,
    defaultValues: { email: '' },
    async onSubmit(body) {
      await sharedStore.requestLeaderRecovery({ body });
      onRequested(body.email);
    },
  });
  return (
    <AuthScreen
      title={t`Forgot your password?`}
      speaker="samira"
      greeting={t`We'll e-mail you a code to set a new one.`}
      form={form}
      submitLabel={t`Send code`}
      links={[{ label: t`Remembered it? Sign in`, href: '/leader-sign-in' }]}
    >
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
    </AuthScreen>
  );
}

function NewPasswordForm({ email }: { email: string }): ReactNode {
  const { t } = useLingui();
  const { sharedStore, sessionManager } = useServices();
  const form = useSchemaForm({
    schema: leaderRecoverySchema,
    defaultValues: { email, recoveryCode: '', newPassword: '' },
    errorFields: { recovery_code_rejected: 'recoveryCode' },
    onSubmit: async (body) =>
      sessionManager.startSession(await sharedStore.recoverLeader({ body })),
  });
  return (
    <AuthScreen
      title={t`Check your e-mail`}
      speaker="samira"
      greeting={t`If ${email} has an account, a code is on its way.`}
      form={form}
      submitLabel={t`Set new password`}
      links={[{ label: t`No code? Ask again`, href: '/leader-recovery' }]}
    >
      <RecoveryCodeField
        control={form.control}
        name="recoveryCode"
        autoComplete="one-time-code"
        hint={t`It works once, for ${LEADER_RECOVERY_CODE_LIFETIME_MINUTES} minutes.`}
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t`New password`}
        autoComplete="new-password"
        onSubmitEditing={form.submitForm}
      />
    </AuthScreen>
  );
}

export function LeaderRecoveryScreen(): ReactNode {
  const [email, setEmail] = useState<string | null>(null);
  return email === null ? (
    <CodeRequestForm onRequested={setEmail} />
  ) : (
    <NewPasswordForm email={email} />
  );
}
