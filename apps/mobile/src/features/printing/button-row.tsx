import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/ui/layout';

/** Its children share the width, and wrap where they do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <Row align="flex-start" wrap>
      {Children.map(children, (child) => (
        <View style={styles.item}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ item: { flexGrow: 1, maxWidth: '100%' } });
