import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '@/ui/font-scale';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { ENAMELS } from '@/ui/tokens';
import type { TableModel } from './table-model';

const ROTATED_LABEL_LENGTH = 80;

function RotatedLabel({ label }: { label: string }): ReactNode {
  const length = ROTATED_LABEL_LENGTH * useFontScale();
  return (
    <View style={[styles.rotatedCell, { height: length }]}>
      <View style={[styles.rotatedBox, { width: length }]}>
        <Text variant="caption" style={styles.rotatedText}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** Hidden from screen readers, because each cell's accessible name includes its column. */
export function CompactColumnLabels({ table }: { table: TableModel }): ReactNode {
  return (
    <Row aria-hidden gap="none" align="flex-end">
      {table.numberColumns.map(({ id, label, shortLabel = label, flex = 1 }) =>
        table.isHeatMap ? (
          <RotatedLabel key={id} label={label} />
        ) : (
          <Text key={id} variant="caption" align="center" style={{ flex }}>
            {shortLabel}
          </Text>
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  rotatedCell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 1,
    borderRadius: 3,
    backgroundColor: ENAMELS.teal.base,
  },
  rotatedBox: { paddingLeft: 3, transform: [{ rotate: '-90deg' }] },
  rotatedText: { lineHeight: 13 },
});
