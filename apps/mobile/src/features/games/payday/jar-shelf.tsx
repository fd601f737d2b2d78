import { useLingui } from '@lingui/react/macro';
import { createRange } from '@money-quests/rules/collections';
import { JAR_IDS, type JarAmounts, type PaydayObservation } from '@money-quests/rules/games/payday';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from '@/platform/svg-elements';
import { Column, Row } from '@/ui/layout';
import { RollingNumber } from '@/ui/rolling-number';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { PAINT, SCENE_FRAME_STYLE, SPACING } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import { Jar } from './jar';
import { MoodBar } from './mood-bar';
import { getJarName } from './payday-text';

const TILE_SIZE = 26;
const WALL_SIZE = 22 * TILE_SIZE;
const WALL_TILES_PATH = createRange(WALL_SIZE / TILE_SIZE)
  .map((index) => `M${index * TILE_SIZE} 0v${WALL_SIZE}M0 ${index * TILE_SIZE}h${WALL_SIZE}`)
  .join('');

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
  const jarSize = useIsWideLayout() ? 140 : 80;
  const { jarsCents, mood } = observation;
  const jarSummary = JAR_IDS.map(
    (jarId) => `${getJarName(jarId)} ${formatDollars(jarsCents[jarId])}`,
  ).join(', ');
  useAnnouncement(t`${jarSummary}. Mood ${mood}.`);
  return (
    <View style={styles.frame}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Path d={WALL_TILES_PATH} stroke={PAINT.gold} strokeWidth={1} opacity={0.5} />
        </Svg>
      </View>
      <MoodBar observation={observation} moodChange={mood - previous.mood} moveCount={moveCount} />
      <Row justify="space-around" style={styles.jars}>
        {JAR_IDS.map((jarId) => (
          <Jar
            key={jarId}
            jarId={jarId}
            cents={jarsCents[jarId] + splitCents[jarId]}
            changeCents={jarsCents[jarId] - previous.jarsCents[jarId]}
            moveCount={moveCount}
            size={jarSize}
          />
        ))}
      </Row>
      <Row gap="none" style={styles.shelf}>
        {JAR_IDS.map((jarId) => (
          <Column key={jarId} accessible gap="none" align="center" fill>
            <RollingNumber
              variant="heading"
              color={PAINT.cream}
              value={jarsCents[jarId] + splitCents[jarId]}
              increment={100}
              format={formatDollars}
            />
            <Text variant="caption" color={PAINT.cream}>
              {getJarName(jarId)}
            </Text>
          </Column>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...SCENE_FRAME_STYLE, backgroundColor: PAINT.cream },
  jars: { paddingTop: SPACING.xs },
  shelf: {
    paddingBottom: SPACING.xs,
    borderTopWidth: 5,
    borderColor: PAINT.wood,
    backgroundColor: PAINT.woodShade,
  },
});
