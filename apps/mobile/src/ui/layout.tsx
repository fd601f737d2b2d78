import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useIsLargeText } from './font-scale';
import { createStyleLookup } from './style-lookup';
import { useIsWideLayout } from './theme';
import { SPACING } from './tokens';

export interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  fill,
  style,
  ...props
}: StackProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        gap !== 'none' && getGapStyle(SPACING[gap]),
        getAlignStyle(align),
        getJustifyStyle(justify),
        fill && styles.fill,
        style,
      ]}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrapping, style]}
    />
  );
}

/** A Row that becomes a Column when large text leaves no room for its items side by side. */
export function AdaptiveRow({ align, justify, gap = 'sm', ...props }: StackProps): ReactNode {
  if (useIsLargeText()) return <Column {...props} gap={gap} />;
  return <Row {...props} gap={gap} align={align} justify={justify} />;
}

interface SplitLayoutProps {
  start: ReactNode;
  end: ReactNode;
}

/** Two equal columns on a wide screen, one column otherwise. */
export function SplitLayout({ start, end }: SplitLayoutProps): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <Column gap={isWide ? 'xl' : 'md'} style={isWide && styles.row}>
      <Column fill={isWide}>{start}</Column>
      <Column fill={isWide}>{end}</Column>
    </Column>
  );
}

const ALIGNMENTS = ['flex-start', 'center', 'flex-end'] as const;
const getGapStyle = createStyleLookup('gap', Object.values(SPACING));
const getAlignStyle = createStyleLookup('alignItems', [...ALIGNMENTS, 'stretch']);
const getJustifyStyle = createStyleLookup('justifyContent', [...ALIGNMENTS, 'space-between']);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
