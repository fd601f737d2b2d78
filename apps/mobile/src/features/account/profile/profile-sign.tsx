import type { ReactNode } from 'react';
import { AvatarImage } from '@/features/avatar/avatar-image';
import { useLearnerProgress } from '@/sync';
import { formatPoints } from '@/ui/format';
import { Column, Row } from '@/ui/layout';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { useAccount } from '../use-account';

export function ProfileSign(): ReactNode {
  const { nickname, avatar } = useAccount();
  const { totalPoints } = useLearnerProgress();
  return (
    <Sign>
      <Row gap="md" wrap>
        <AvatarImage avatar={avatar} size={80} expression="happy" />
        <Column gap="none" style={{ maxWidth: '100%' }}>
          <Text variant="heading" headingLevel={2}>
            {nickname}
          </Text>
          <Text variant="bodyStrong">{formatPoints(totalPoints)}</Text>
        </Column>
      </Row>
    </Sign>
  );
}
