import { useLingui } from '@lingui/react/macro';
import { JAR_IDS, type JarAmounts, type PaydayObservation } from '@money-quests/rules/games/payday';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '@/ui/drawing/illustration';
import { Column, Row } from '@/ui/layout';
import { RollingNumber } from '@/ui/rolling-number';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { PAINT, SCENE_FRAME_STYLE, SPACING } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import { Jar } from './jar';
import { MoodBar } from './mood-bar';
import { getJarName } from './payday-text';
import { drawRoom, ROOM_VIEW_BOX } from './room-art';

interface JarShelfProps {
  observation: PaydayObservation;
  previous: PaydayObservation;
  /** The unconfirmed split, shown as if it were already in the jars. */
  splitCents: JarAmounts;
  moveCount: number;
}

export function JarShelf({
  observation,
  previous,
  splitCents,
  moveCount,
}: JarShelfProps): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWideLayout();
  const { jarsCents, mood } = observation;
  const jarSummary = JAR_IDS.map(
    (jarId) => `${getJarName(jarId)} ${formatDollars(jarsCents[jarId])}`,
  ).join(', ');
  useAnnouncement(t`${jarSummary}. Mood ${mood}.`);
  return (
    <View style={styles.frame}>
      <MoodBar observation={observation} moodChange={mood - previous.mood} moveCount={moveCount} />
      <Row gap="none" align="flex-end" justify="space-around" style={{ height: isWide ? 372 : 84 }}>
        <Illustration
          drawing={drawRoom(observation.weekSummaries.length)}
          viewBox={ROOM_VIEW_BOX}
          preserveAspectRatio="xMidYMax slice"
          style={StyleSheet.absoluteFill}
        />
        {JAR_IDS.map((jarId) => (
          <Jar
            key={jarId}
            jarId={jarId}
            cents={jarsCents[jarId] + splitCents[jarId]}
            changeCents={jarsCents[jarId] - previous.jarsCents[jarId]}
            moveCount={moveCount}
            size={isWide ? 160 : 80}
          />
        ))}
      </Row>
      <Row gap="none" style={styles.shelf}>
        {JAR_IDS.map((jarId) => (
          <Column key={jarId} accessible gap="none" align="center" fill>
            <RollingNumber
              variant={isWide ? 'title' : 'heading'}
              color={PAINT.cream}
              value={jarsCents[jarId] + splitCents[jarId]}
              increment={100}
              format={formatDollars}
            />
            <Text variant={isWide ? 'bodyStrong' : 'caption'} color={PAINT.cream}>
              {getJarName(jarId)}
            </Text>
          </Column>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: SCENE_FRAME_STYLE,
  shelf: {
    paddingBottom: SPACING.xs,
    borderTopWidth: 5,
    borderColor: PAINT.wood,
    backgroundColor: PAINT.woodShade,
  },
});
