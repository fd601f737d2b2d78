import type { ReactNode } from 'react';
import { Column, type StackProps } from './layout';
import { ForegroundContext } from './text';
import { createThemedStyles } from './theme';
import { BORDER_WIDTH, RADIUS, SPACING } from './tokens';

/** A plain surface for reading text and controls. */
export function Panel({ style, ...props }: StackProps): ReactNode {
  const styles = useStyles();
  return (
    <ForegroundContext value={null}>
      <Column gap="sm" {...props} style={[styles.panel, style]} />
    </ForegroundContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    padding: SPACING.md,
    borderRadius: RADIUS.large,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
