import type { ReactNode } from 'react';
import { useTextWidth } from './font-scale';
import { useStatusColors, type Status } from './status';
import { ForegroundContext } from './text';
import { createThemedStyles } from './theme';
import { BORDER_WIDTH, MIN_TARGET_SIZE, RADIUS, RAISED_EDGE_WIDTH, SPACING } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface OptionCardProps extends TouchableProps {
  /** Tints the card. Pair it with an icon or text, so that colour is not the only signal. */
  status?: Status;
  /** The minimum width at the default text size. Larger text makes a wrapping Row wrap sooner. */
  minWidth?: number;
}

/** A raised, pressable surface for an answer, a move or a list item. */
export function OptionCard({
  status,
  minWidth = MIN_TARGET_SIZE,
  style,
  ...props
}: OptionCardProps): ReactNode {
  const styles = useStyles();
  const scaledMinWidth = useTextWidth(minWidth);
  const { color, backgroundColor } = useStatusColors(status ?? 'neutral');
  return (
    <ForegroundContext value={null}>
      <Touchable
        {...props}
        style={[
          styles.card,
          { minWidth: scaledMinWidth },
          props.disabled && styles.disabled,
          status && { backgroundColor, borderColor: color },
          style,
        ]}
      />
    </ForegroundContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.large,
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: RAISED_EDGE_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  disabled: { borderColor: colors.divider },
}));
