import { useLingui } from '@lingui/react/macro';
import type { Quest } from '@money-quests/rules/content';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useAccount } from '@/features/account';
import { AvatarImage } from '@/features/avatar/avatar-image';
import { getRealTaskHref } from '@/features/budget';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';

interface RealTaskCardProps {
  realTask: Quest['realTask'];
  isUnlocked: boolean;
}

export function RealTaskCard({ realTask, isUnlocked }: RealTaskCardProps): ReactNode {
  const { t } = useLingui();
  const { avatar } = useAccount();
  if (!isUnlocked) {
    return (
      <Sign enamel="slate">
        <Row gap="md">
          <Icon icon={Flag} size={28} />
          <Text variant="bodyStrong">{t`Get here to win a badge and one thing to try in real life.`}</Text>
        </Row>
      </Sign>
    );
  }
  return (
    <Sign gap="md">
      <Row gap="md">
        <AvatarImage avatar={avatar} size={64} expression="excited" />
        <Column gap="none" fill>
          <Text variant="smallStrong">{t`Quest complete!`}</Text>
          <Text variant="title" headingLevel={2}>{t`Try it for real`}</Text>
        </Column>
      </Row>
      <Text>{realTask.text}</Text>
      <Button
        variant="secondary"
        label={realTask.actionLabel}
        onPress={() => router.navigate(getRealTaskHref(realTask.destination))}
      />
    </Sign>
  );
}
