import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useIsLargeText } from './font-scale';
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
        gapStyles[gap],
        align && { alignItems: align },
        justify && { justifyContent: justify },
        fill && { flex: 1 },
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
    <Column gap={isWide ? 'xl' : 'md'} style={isWide && { flexDirection: 'row' }}>
      <Column fill={isWide}>{start}</Column>
      <Column fill={isWide}>{end}</Column>
    </Column>
  );
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries({ ...SPACING, none: 0 }).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
