import { useLingui } from '@lingui/react/macro';
import { leaderSignInSchema } from '@money-quests/api';
import type { ReactNode } from 'react';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useServices } from '@/services';
import { EmailField, PasswordField } from '../credential-fields';
import { AuthScreen } from './auth-screen';

export function LeaderSignInScreen(): ReactNode {
  const { t } = useLingui();
  const { sharedStore, sessionManager } = useServices();
  const form = useSchemaForm({
    schema: leaderSignInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: async (body) => sessionManager.startSession(await sharedStore.signInLeader({ body })),
  });
  return (
    <AuthScreen
      title={t`Sign in to lead`}
      speaker="samira"
      greeting={t`Welcome back. Let's see how your group is doing.`}
      form={form}
      submitLabel={t`Sign in`}
      links={[
        { label: t`I forgot my password`, href: '/leader-recovery' },
        { label: t`New here? Sign up`, href: '/leader-sign-up' },
      ]}
    >
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" onSubmitEditing={form.submitForm} />
    </AuthScreen>
  );
}
