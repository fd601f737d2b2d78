import { useLingui } from '@lingui/react/macro';
import { createRandomAvatar } from '@money-quests/rules/avatars';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount, useSaveAvatar } from '@/features/account';
import { getLearnerStartHref } from '@/features/groups/join/pending-join-code';
import { useServices } from '@/services';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { SplitLayout } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { goBack } from '@/ui/screen-header';
import { SegmentedControl } from '@/ui/segmented-control';
import { useIsWideLayout } from '@/ui/theme';
import { AvatarOptionGrid } from './avatar-option-grid';
import { AVATAR_PARTS, PART_LABELS, type AvatarPart } from './avatar-options';
import { AvatarPreview } from './avatar-preview';

export function AvatarBuilderScreen(): ReactNode {
  const { t } = useLingui();
  const { createSeed } = useServices();
  const account = useAccount();
  const isWide = useIsWideLayout();
  // Fixed on mount, because saving the first avatar updates `account` before the navigation.
  const [isEditing] = useState(account.avatar !== null);
  const [avatar, setAvatar] = useState(() => account.avatar ?? createRandomAvatar(createSeed()));
  const [part, setPart] = useState<AvatarPart>('hair');
  const saveMutation = useMutation({
    mutationFn: useSaveAvatar(),
    onSuccess: () => (isEditing ? goBack('/profile') : router.replace(getLearnerStartHref())),
  });

  return (
    <Screen
      title={t`Your avatar`}
      backHref={isEditing ? '/profile' : undefined}
      width={isWide ? 'medium' : 'narrow'}
      footer={
        <>
          {saveMutation.isError && (
            <Banner status="negative" message={t`Your avatar was not saved. Try again.`} />
          )}
          <Button
            label={t`Save`}
            isLoading={saveMutation.isPending}
            onPress={() => saveMutation.mutate(avatar)}
          />
        </>
      }
    >
      <SplitLayout
        start={
          <AvatarPreview
            avatar={avatar}
            part={part}
            onShuffle={() => setAvatar(createRandomAvatar(createSeed()))}
          />
        }
        end={
          <>
            <SegmentedControl
              role="tab"
              label={t`Avatar parts`}
              options={AVATAR_PARTS.map((value) => ({ value, label: t(PART_LABELS[value]) }))}
              value={part}
              onChange={setPart}
            />
            <AvatarOptionGrid avatar={avatar} part={part} onChange={setAvatar} />
          </>
        }
      />
    </Screen>
  );
}
