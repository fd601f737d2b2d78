import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { ForegroundContext, Text, useForegroundColor } from './text';
import { createThemedStyles, useColors } from './theme';
import { BORDER_WIDTH, ENAMELS, PAINT, RADIUS, RAISED_EDGE_WIDTH, SPACING } from './tokens';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

function useLabelColor(variant: ButtonVariant, isDisabled: boolean): string {
  const colors = useColors();
  const linkColor = useForegroundColor('link');
  if (isDisabled) return colors.textMuted;
  return { primary: PAINT.ink, secondary: colors.text, danger: PAINT.cream, plain: linkColor }[
    variant
  ];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = useLabelColor(variant, isDisabled);
  return (
    <Touchable
      // Disabling the button while it loads would drop the keyboard focus.
      onPress={() => !isLoading && onPress()}
      disabled={isDisabled}
      aria-busy={isLoading}
      style={[styles.base, styles.labelled, styles[variant], isDisabled && styles.disabled, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isLoading && <Icon icon={icon} color={color} />}
      {/* Removes the text shadow of a surrounding Sign. */}
      <ForegroundContext value={null}>
        <Text
          variant={variant === 'primary' ? 'heading' : 'bodyStrong'}
          color={color}
          align="center"
        >
          {label}
        </Text>
      </ForegroundContext>
    </Touchable>
  );
}

/** Shows only the icon. `label` is its accessible name. */
export function IconButton({
  label,
  onPress,
  variant = 'plain',
  icon,
  isDisabled = false,
  style,
}: Omit<ButtonProps, 'isLoading'> & { icon: LucideIcon }): ReactNode {
  const styles = useStyles();
  const color = useLabelColor(variant, isDisabled);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.base, styles[variant], isDisabled && styles.disabled, style]}
    >
      <Icon icon={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.large,
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: RAISED_EDGE_WIDTH,
  },
  labelled: {
    maxWidth: '100%',
    gap: SPACING.sm,
    minHeight: 50,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  primary: { backgroundColor: PAINT.gold, borderColor: PAINT.woodShade },
  secondary: { backgroundColor: colors.surface, borderColor: colors.border },
  danger: { backgroundColor: ENAMELS.red.base, borderColor: ENAMELS.red.shade },
  plain: { borderWidth: 0, borderBottomWidth: 0 },
  disabled: { backgroundColor: colors.surfaceSunken, borderColor: colors.divider },
}));
