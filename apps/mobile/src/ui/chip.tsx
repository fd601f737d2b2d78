import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Text } from './text';
import { createThemedStyles, useEnamel } from './theme';
import { BORDER_WIDTH, PAINT, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  /** With this, the chip is a radio and belongs in a radiogroup. Without it, it is a button. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, isSelected, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  const enamel = useEnamel();
  const isButton = isSelected === undefined;
  const tone = isButton ? 'link' : 'text';
  const color = isSelected ? PAINT.cream : undefined;
  return (
    <Touchable
      role={isButton ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        isButton && styles.button,
        isSelected && { backgroundColor: enamel.base },
      ]}
    >
      {icon && <Icon icon={isSelected ? Check : icon} size={16} tone={tone} color={color} />}
      <Text variant="smallStrong" tone={tone} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.small,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: { borderStyle: 'dashed', borderColor: colors.link, backgroundColor: 'transparent' },
}));
