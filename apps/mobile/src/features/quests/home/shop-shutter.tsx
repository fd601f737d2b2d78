import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '@/ui/drawing/illustration';
import { getRectPath, repeatPath } from '@/ui/drawing/paths';
import { drawFill, drawLine, drawOutlinedLine, drawShape, type Drawing } from '@/ui/drawing/shapes';
import { Text } from '@/ui/text';
import { BORDER_WIDTH, ENAMELS, PAINT, RADIUS, SPACING } from '@/ui/tokens';

const SHUTTER: Drawing = [
  drawFill(getRectPath(0, 0, 160, 100), PAINT.ink, 0.3),
  drawFill(getRectPath(0, 0, 160, 52), ENAMELS.slate.base),
  drawLine(
    repeatPath(6, (index) => `M0 ${8 * index + 4}H160`),
    ENAMELS.slate.shade,
    1.5,
  ),
  drawShape(getRectPath(-2, 51, 164, 5), PAINT.stone, 1.5),
  ...drawOutlinedLine('M74 66V60a6 6 0 0 1 12 0V66', PAINT.cream, 2),
  drawShape(getRectPath(69, 65, 22, 18), PAINT.gold),
  drawLine('M80 71V77', PAINT.ink, 3.5),
];

/** A half-closed roller shutter that covers the scene of a locked Quest. */
export function ShopShutter({ message }: { message: string }): ReactNode {
  return (
    <View style={styles.overlay}>
      <Illustration
        drawing={SHUTTER}
        viewBox="0 0 160 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.notice}>
        <Text variant="caption" color={PAINT.ink} align="center">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center' },
  notice: {
    top: '20%',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.small,
    borderWidth: BORDER_WIDTH,
    borderColor: PAINT.ink,
    backgroundColor: PAINT.cream,
    transform: [{ rotate: '-3deg' }],
  },
});
