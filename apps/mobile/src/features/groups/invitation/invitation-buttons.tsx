import { useLingui } from '@lingui/react/macro';
import type { Group } from '@money-quests/api';
import { router } from 'expo-router';
import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactNode } from 'react';
import { ButtonRow } from '@/features/printing/button-row';
import { Button } from '@/ui/button';
import { useIsWideLayout } from '@/ui/theme';
import { getProjectorHref } from '../routes';
import { CopyLinkButton } from './copy-link-button';

export function InvitationButtons({ group }: { group: Group }): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWideLayout();
  return (
    <ButtonRow>
      <Button
        // Without the icon, both buttons fit on one line of a phone.
        icon={isWide ? Presentation : undefined}
        label={t`Projector view`}
        onPress={() => router.navigate(getProjectorHref(group.id))}
      />
      <CopyLinkButton joinCode={group.joinCode} />
    </ButtonRow>
  );
}
