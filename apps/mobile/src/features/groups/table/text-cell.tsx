import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import { scaleTextStyle } from '@/platform/font-scale';
import { useFontScale } from '@/ui/font-scale';
import { formatCellLabel } from '../format';

interface TextCellProps {
  text: string;
  /** Goes before `text` in the accessible name. */
  columnLabel?: string;
  isLabelVisible?: boolean;
  style: TextStyle;
  colorStyle: TextStyle;
  flex?: number;
}

/**
 * A sort updates hundreds of cells, so each is one memoized element. Pass styles from a style
 * sheet, because a new object or array would render it again.
 */
export const TextCell = memo(function TextCell({
  text,
  columnLabel,
  isLabelVisible,
  style,
  colorStyle,
  flex,
}: TextCellProps): ReactNode {
  const fontScale = useFontScale();
  return (
    <Text
      aria-label={columnLabel && formatCellLabel(columnLabel, text)}
      style={scaleTextStyle(
        [styles.cell, style, colorStyle, flex !== undefined && { flex }],
        fontScale,
      )}
    >
      {isLabelVisible ? `${columnLabel}: ${text}` : text}
    </Text>
  );
});

// A browser gives each positioned element a paint layer of its own.
const styles = StyleSheet.create({ cell: { position: 'static', maxWidth: '100%' } });
