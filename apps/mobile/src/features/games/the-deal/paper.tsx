import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { AnimatedView } from '@/ui/animated-view';
import { Row } from '@/ui/layout';
import { useKeyframeStyle } from '@/ui/motion';
import { ForegroundContext, INK_FOREGROUND, Text } from '@/ui/text';
import { BORDER_WIDTH, PAINT, RADIUS, RAISED_EDGE_WIDTH, SPACING } from '@/ui/tokens';

const UNROLL_KEYFRAMES: CSSAnimationKeyframes = { from: { transform: [{ scaleY: 0.1 }] } };

/** A document that unrolls on mount. Its colours are the same in both themes. */
export function Paper({ children }: { children: ReactNode }): ReactNode {
  return (
    <AnimatedView style={[styles.paper, useKeyframeStyle(UNROLL_KEYFRAMES)]}>
      <ForegroundContext value={INK_FOREGROUND}>{children}</ForegroundContext>
    </AnimatedView>
  );
}

interface PaperLineProps {
  label: string;
  value: string;
  isStruck?: boolean;
}

export function PaperLine({ label, value, isStruck = false }: PaperLineProps): ReactNode {
  return (
    <Row accessible justify="space-between">
      <Text variant="small" style={isStruck && styles.struck}>
        {label}
      </Text>
      <Text variant="smallStrong" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  paper: {
    justifyContent: 'center',
    minHeight: 56,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderWidth: BORDER_WIDTH,
    borderTopWidth: RAISED_EDGE_WIDTH,
    borderRadius: RADIUS.small,
    borderColor: PAINT.wood,
    backgroundColor: PAINT.cream,
    transformOrigin: 'top',
  },
  struck: { textDecorationLine: 'line-through' },
  value: { flexShrink: 0 },
});
