import { useLingui } from '@lingui/react/macro';
import { leaderSignUpSchema } from '@money-quests/api';
import { MIN_PASSWORD_LENGTH } from '@money-quests/rules/accounts';
import type { ReactNode } from 'react';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useServices } from '@/services';
import { EmailField, PasswordField } from '../credential-fields';
import { AuthScreen } from './auth-screen';

export function LeaderSignUpScreen(): ReactNode {
  const { t } = useLingui();
  const { sharedStore, sessionManager } = useServices();
  const form = useSchemaForm({
    schema: leaderSignUpSchema,
    defaultValues: { email: '', password: '' },
    errorFields: { email_taken: 'email' },
    onSubmit: async (body) => sessionManager.startSession(await sharedStore.signUpLeader({ body })),
  });
  return (
    <AuthScreen
      title={t`Sign up to lead`}
      speaker="samira"
      greeting={t`Start a group and see who needs a hand. No finance training needed.`}
      form={form}
      submitLabel={t`Create account`}
      links={[{ label: t`Already leading? Sign in`, href: '/leader-sign-in' }]}
    >
      <EmailField
        control={form.control}
        name="email"
        hint={t`Only for signing in and resetting your password.`}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        autoComplete="new-password"
        hint={t`${MIN_PASSWORD_LENGTH} characters or more.`}
        onSubmitEditing={form.submitForm}
      />
    </AuthScreen>
  );
}
