import type { RelativeId } from '@money-quests/rules/games/kitchen-table';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, type StackProps } from '@/ui/layout';
import { ForegroundContext, INK_FOREGROUND } from '@/ui/text';
import { BORDER_WIDTH, ENAMELS, PAINT, RADIUS, SPACING } from '@/ui/tokens';

export const RELATIVE_COLORS: Record<RelativeId, string> = {
  nana: ENAMELS.plum.tint,
  pip: PAINT.cream,
  kofi: ENAMELS.green.tint,
};

/** A paper label that keeps its text legible on the illustration in both themes. */
export function TableLabel({
  isSelected = false,
  style,
  ...props
}: StackProps & { isSelected?: boolean }): ReactNode {
  return (
    <ForegroundContext value={INK_FOREGROUND}>
      <Row
        gap="none"
        justify="center"
        wrap
        {...props}
        style={[styles.label, style, isSelected && styles.selected]}
      />
    </ForegroundContext>
  );
}

const styles = StyleSheet.create({
  label: {
    maxWidth: '100%',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.small,
    borderWidth: BORDER_WIDTH,
    borderColor: PAINT.ink,
    backgroundColor: PAINT.cream,
  },
  selected: { backgroundColor: PAINT.gold, transform: [{ translateY: -3 }] },
});
