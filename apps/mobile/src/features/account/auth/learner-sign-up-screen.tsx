import { useLingui } from '@lingui/react/macro';
import { learnerSignUpSchema } from '@money-quests/api';
import { suggestNickname } from '@money-quests/rules/accounts';
import Dices from 'lucide-react-native/icons/dices';
import type { ReactNode } from 'react';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useServices } from '@/services';
import { IconButton } from '@/ui/button';
import { NicknameField, PinField } from '../credential-fields';
import { AuthScreen } from './auth-screen';

export function LearnerSignUpScreen(): ReactNode {
  const { t } = useLingui();
  const { sharedStore, sessionManager, createSeed } = useServices();
  const form = useSchemaForm({
    schema: learnerSignUpSchema,
    defaultValues: { nickname: '', pin: '' },
    errorFields: { nickname_taken: 'nickname', nickname_blocked: 'nickname' },
    onSubmit: async (body) =>
      sessionManager.startSession(await sharedStore.signUpLearner({ body })),
  });

  function fillSuggestedNickname(): void {
    form.setValue('nickname', suggestNickname(createSeed()), { shouldValidate: true });
  }

  return (
    <AuthScreen
      title={t`Sign up`}
      speaker="nia"
      greeting={t`New in Tamarind Bay? What shall we call you?`}
      form={form}
      submitLabel={t`Create account`}
      links={[{ label: t`Already playing? Sign in`, href: '/learner-sign-in' }]}
    >
      <NicknameField
        control={form.control}
        name="nickname"
        hint={t`Others see it. Don't use your real name.`}
        onSubmitEditing={() => form.setFocus('pin')}
        accessory={
          <IconButton
            variant="secondary"
            icon={Dices}
            label={t`Suggest a name`}
            onPress={fillSuggestedNickname}
            style={{ alignSelf: 'stretch' }}
          />
        }
      />
      <PinField
        control={form.control}
        name="pin"
        hint={t`Six secret digits. Not your birthday.`}
        onSubmitEditing={form.submitForm}
      />
    </AuthScreen>
  );
}
