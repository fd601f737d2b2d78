import { useLingui } from '@lingui/react/macro';
import { learnerSignInSchema } from '@money-quests/api';
import type { ReactNode } from 'react';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useServices } from '@/services';
import { NicknameField, PinField } from '../credential-fields';
import { AuthScreen } from './auth-screen';

export function LearnerSignInScreen(): ReactNode {
  const { t } = useLingui();
  const { sharedStore, sessionManager } = useServices();
  const form = useSchemaForm({
    schema: learnerSignInSchema,
    defaultValues: { nickname: '', pin: '' },
    onSubmit: async (body) =>
      sessionManager.startSession(await sharedStore.signInLearner({ body })),
  });
  return (
    <AuthScreen
      title={t`Sign in`}
      speaker="rosa"
      greeting={t`There you are. Ready to pick up where you left off?`}
      form={form}
      submitLabel={t`Sign in`}
      links={[
        { label: t`I forgot my PIN`, href: '/learner-recovery' },
        { label: t`New here? Sign up`, href: '/learner-sign-up' },
      ]}
    >
      <NicknameField
        control={form.control}
        name="nickname"
        onSubmitEditing={() => form.setFocus('pin')}
      />
      <PinField control={form.control} name="pin" onSubmitEditing={form.submitForm} />
    </AuthScreen>
  );
}
