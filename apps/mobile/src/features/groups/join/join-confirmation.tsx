import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useUpdateAccount } from '@/features/account';
import { getCodeMessage } from '@/forms/error-messages';
import { ErrorText } from '@/forms/error-text';
import { useServices } from '@/services';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { FocusTarget } from '@/ui/focus-target';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { goBack } from '@/ui/screen-header';
import { Section } from '@/ui/section';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { FieldError } from '@/ui/text-field';
import type { PreviewedGroup } from './join-code-form';

/** Must cover every field of memberDetailSchema. */
const SHARED_DATA_MESSAGES = [
  msg`Your nickname, avatar, points and badges`,
  msg`Your progress: best score, first score and number of tries in each activity`,
  msg`Where you are stuck, and ideas you found tricky`,
  msg`Your check-up results, once you have taken both`,
  msg`When you joined and were last active`,
];

export function JoinConfirmation({ code, name, isFull }: PreviewedGroup): ReactNode {
  const { t } = useLingui();
  const { sharedStore } = useServices();
  const updateAccount = useUpdateAccount();
  const joinMutation = useMutation({
    async mutationFn() {
      await updateAccount({ group: await sharedStore.joinGroup({ body: { code } }) });
    },
  });
  return (
    <>
      <FocusTarget>
        <Sign>
          <Text variant="title" headingLevel={2} align="center">
            {name}
          </Text>
        </Sign>
      </FocusTarget>
      <Section title={t`Its leader will see`}>
        {SHARED_DATA_MESSAGES.map((message) => (
          <Row key={message.id} align="flex-start">
            <Icon icon={Eye} size={18} tone="link" />
            <Text variant="small">{t(message)}</Text>
          </Row>
        ))}
      </Section>
      <Banner
        status="positive"
        icon={EyeOff}
        title={t`Never your budget or PIN`}
        message={t`Other members see only your nickname, avatar and points. You can leave at any time.`}
      />
      {isFull && <FieldError message={t(getCodeMessage('group_full'))} />}
      <ErrorText error={joinMutation.error} />
      <Button
        label={t`Join this group`}
        isDisabled={isFull}
        isLoading={joinMutation.isPending}
        onPress={() => joinMutation.mutate()}
      />
      <Button variant="plain" label={t`Not now`} onPress={() => goBack('/home')} />
    </>
  );
}
