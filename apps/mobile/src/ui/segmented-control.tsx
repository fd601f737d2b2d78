import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { createThemedStyles, useColors, useEnamel } from './theme';
import { BORDER_WIDTH, PAINT, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `tab` switches between views. `radio` sets a value in a form. */
  role?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const enamel = useEnamel();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: enamel.base, borderColor: PAINT.gold },
            ]}
          >
            <Text
              variant={isSelected ? 'smallStrong' : 'small'}
              align="center"
              color={isSelected ? PAINT.cream : colors.text}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 2,
    padding: 2,
    borderRadius: RADIUS.large,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.small,
    borderBottomWidth: 3,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
