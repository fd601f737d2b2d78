import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, type StackProps } from './layout';
import { ForegroundContext } from './text';
import { useEnamel } from './theme';
import { BORDER_WIDTH, PAINT, RADIUS, RAISED_EDGE_WIDTH, SPACING, type EnamelName } from './tokens';

interface EnamelProps {
  /** Defaults to the enamel of the surrounding Quest. */
  enamel?: EnamelName;
}

/** Gives the text and icons inside it the colours for an enamel background. */
export function EnamelForeground({ enamel, children }: PropsWithChildren<EnamelProps>): ReactNode {
  const { shade } = useEnamel(enamel);
  const foreground = useMemo(() => ({ color: PAINT.cream, shadowColor: shade }), [shade]);
  return <ForegroundContext value={foreground}>{children}</ForegroundContext>;
}

/** An enamel board with a pinstripe. */
export function Sign({ enamel, style, children, ...props }: StackProps & EnamelProps): ReactNode {
  const { base, shade } = useEnamel(enamel);
  return (
    <Column
      gap="xs"
      {...props}
      style={[styles.sign, { backgroundColor: base, borderColor: shade }, style]}
    >
      <View style={styles.pinstripe} />
      <EnamelForeground enamel={enamel}>{children}</EnamelForeground>
    </Column>
  );
}

const styles = StyleSheet.create({
  sign: {
    padding: SPACING.lg,
    borderRadius: RADIUS.large,
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: RAISED_EDGE_WIDTH,
  },
  pinstripe: {
    position: 'absolute',
    inset: SPACING.xs,
    borderRadius: RADIUS.small,
    borderWidth: 1.5,
    borderColor: PAINT.gold,
    pointerEvents: 'none',
  },
});
