import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/features/account';
import { AvatarImage } from '@/features/avatar/avatar-image';
import { useLearnerProgress } from '@/sync';
import { useTextWidth } from '@/ui/font-scale';
import { formatPoints } from '@/ui/format';
import { Column, Row } from '@/ui/layout';
import { RollingNumber } from '@/ui/rolling-number';
import { Text } from '@/ui/text';
import { PAINT } from '@/ui/tokens';
import { SceneSign } from '../scene-sign';
import { TownScene } from '../town-scene';

const AVATAR_SIZE = 80;
const AVATAR_OVERLAP = 28;

export function LearnerBanner(): ReactNode {
  const minWidth = useTextWidth(150);
  const { avatar, nickname } = useAccount();
  const { totalPoints } = useLearnerProgress();
  return (
    <SceneSign scene={<TownScene />} sceneAspectRatio={2.4}>
      <Row gap="md" align="flex-end" wrap>
        <View style={styles.avatar}>
          <AvatarImage avatar={avatar} size={AVATAR_SIZE} />
        </View>
        <Column gap="none" fill style={{ minWidth }}>
          <Text variant="bodyStrong">{nickname}</Text>
          <RollingNumber
            testID="total-points"
            variant="title"
            color={PAINT.gold}
            value={totalPoints}
            format={formatPoints}
          />
        </Column>
      </Row>
    </SceneSign>
  );
}

const styles = StyleSheet.create({
  avatar: { marginTop: -AVATAR_OVERLAP },
});
