import type { LeaderboardEntry } from '@money-quests/api';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Appear } from '@/ui/appear';
import { Illustration } from '@/ui/drawing/illustration';
import { getRaysPath, getSparklePath } from '@/ui/drawing/paths';
import { drawFill, type Drawing } from '@/ui/drawing/shapes';
import { Row } from '@/ui/layout';
import { EnamelForeground } from '@/ui/sign';
import { DURATION_MS, ENAMELS, PAINT, SCENE_FRAME_STYLE, SPACING } from '@/ui/tokens';
import { PodiumStep } from './podium-step';

/** From left to right. */
const RANKS = [2, 1, 3] as const;

export const PODIUM_SIZE = RANKS.length;

const BACKGROUND: Drawing = [
  drawFill(getRaysPath(160, 70, 320, 14), ENAMELS.teal.base),
  drawFill(getSparklePath(30, 28, 10) + getSparklePath(284, 48, 11), PAINT.gold),
  drawFill(getSparklePath(88, 20, 6) + getSparklePath(232, 24, 7), PAINT.cream),
];

export function Podium({ entries }: { entries: readonly LeaderboardEntry[] }): ReactNode {
  return (
    <Row gap="xs" align="flex-end" style={styles.frame}>
      <Illustration
        drawing={BACKGROUND}
        viewBox="0 0 320 240"
        preserveAspectRatio="xMidYMin slice"
        style={StyleSheet.absoluteFill}
      />
      <EnamelForeground enamel="teal">
        {RANKS.map((rank) => (
          <Appear key={rank} delayMs={(rank - 1) * DURATION_MS.fast} style={styles.step}>
            <PodiumStep rank={rank} entry={entries[rank - 1]} />
          </Appear>
        ))}
      </EnamelForeground>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...SCENE_FRAME_STYLE,
    marginBottom: SPACING.xs,
    padding: SPACING.xs,
    backgroundColor: ENAMELS.teal.shade,
  },
  step: { flex: 1 },
});
