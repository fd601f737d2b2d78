import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { BORDER_WIDTH, ENAMELS, PAINT, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

interface ToggleRowProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  role?: 'switch' | 'checkbox';
}

export function ToggleRow({
  label,
  description,
  isChecked,
  onChange,
  role = 'switch',
}: ToggleRowProps): ReactNode {
  const styles = useStyles();
  const checkMark = isChecked && <Icon icon={Check} size={16} color={PAINT.ink} />;
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      {role === 'checkbox' && (
        <View style={[styles.box, isChecked && styles.checked]}>{checkMark}</View>
      )}
      <Column gap="none" fill>
        <Text variant="bodyStrong">{label}</Text>
        {description ? (
          <Text variant="small" tone="textMuted">
            {description}
          </Text>
        ) : null}
      </Column>
      {role === 'switch' && (
        <View style={[styles.track, isChecked && styles.checkedTrack]}>
          <View style={[styles.box, styles.thumb, isChecked && styles.checked]}>{checkMark}</View>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checked: { backgroundColor: PAINT.gold, borderColor: PAINT.ink },
  thumb: { borderRadius: RADIUS.round },
  track: {
    width: 54,
    padding: 1,
    borderRadius: RADIUS.round,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSunken,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: ENAMELS.green.base },
}));
