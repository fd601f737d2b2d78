import { use, type ReactNode } from 'react';
import { useFontScale } from '@/ui/font-scale';
import { DarkModeContext, useColors } from '@/ui/theme';
import { BORDER_WIDTH, MIN_TARGET_SIZE, RADIUS, SPACING, TEXT_VARIANTS } from '@/ui/tokens';
import type { DatePickerProps } from './date-picker-props';

export function DatePicker({
  label,
  value,
  minDate,
  maxDate,
  onChange,
}: DatePickerProps): ReactNode {
  const colors = useColors();
  const fontScale = useFontScale();
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      min={minDate}
      max={maxDate}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        minHeight: MIN_TARGET_SIZE,
        paddingInline: SPACING.sm,
        border: `${BORDER_WIDTH}px solid ${colors.border}`,
        borderRadius: RADIUS.small,
        backgroundColor: colors.surface,
        color: colors.text,
        colorScheme: use(DarkModeContext) ? 'dark' : 'light',
        fontFamily: TEXT_VARIANTS.body.fontFamily,
        fontSize: TEXT_VARIANTS.body.fontSize * fontScale,
      }}
    />
  );
}
