import { useLingui } from '@lingui/react/macro';
import { learnerRecoverySchema } from '@money-quests/api';
import type { ReactNode } from 'react';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useServices } from '@/services';
import { NicknameField, PinField, RecoveryCodeField } from '../credential-fields';
import { AuthScreen } from './auth-screen';

export function LearnerRecoveryScreen(): ReactNode {
  const { t } = useLingui();
  const { sharedStore, sessionManager } = useServices();
  const form = useSchemaForm({
    schema: learnerRecoverySchema,
    defaultValues: { nickname: '', recoveryCode: '', newPin: '' },
    errorFields: { recovery_code_rejected: 'recoveryCode' },
    onSubmit: async (body) =>
      sessionManager.startSession(await sharedStore.recoverLearner({ body })),
  });
  return (
    <AuthScreen
      title={t`Forgot your PIN?`}
      speaker="theo"
      greeting={t`It happens. Find the code you saved when you signed up.`}
      form={form}
      submitLabel={t`Set new PIN`}
      links={[{ label: t`Remembered it? Sign in`, href: '/learner-sign-in' }]}
    >
      <NicknameField
        control={form.control}
        name="nickname"
        onSubmitEditing={() => form.setFocus('recoveryCode')}
      />
      <RecoveryCodeField
        control={form.control}
        name="recoveryCode"
        onSubmitEditing={() => form.setFocus('newPin')}
      />
      <PinField
        control={form.control}
        name="newPin"
        label={t`New PIN`}
        hint={t`This signs you out on every other device.`}
        onSubmitEditing={form.submitForm}
      />
    </AuthScreen>
  );
}
