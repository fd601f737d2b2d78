import type { ReactNode } from 'react';
import { useStatusColors, type Status } from './status';
import { ForegroundContext } from './text';
import { createThemedStyles } from './theme';
import { BORDER_WIDTH, RADIUS, RAISED_EDGE_WIDTH, SPACING } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface OptionCardProps extends TouchableProps {
  /** Tints the card. Pair it with an icon or text, so that colour is not the only signal. */
  status?: Status;
}

/** A raised, pressable surface for an answer, a move or a list item. */
export function OptionCard({ status, style, ...props }: OptionCardProps): ReactNode {
  const styles = useStyles();
  const { color, backgroundColor } = useStatusColors(status ?? 'neutral');
  return (
    <ForegroundContext value={null}>
      <Touchable
        {...props}
        style={[
          styles.card,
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
