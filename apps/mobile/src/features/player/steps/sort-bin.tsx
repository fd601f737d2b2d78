import { useLingui } from '@lingui/react/macro';
import { createRange } from '@money-quests/rules/collections';
import type { ComponentRef, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Appear } from '@/ui/appear';
import { useTextWidth } from '@/ui/font-scale';
import { Text } from '@/ui/text';
import { useEnamel } from '@/ui/theme';
import { BORDER_WIDTH, PAINT, RADIUS, RAISED_EDGE_WIDTH, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const MIN_BIN_WIDTH = 88;

interface SortBinProps {
  name: string;
  itemCount: number;
  columnCount: 2 | 3;
  onPress: () => void;
  ref: Ref<ComponentRef<typeof View>>;
}

export function SortBin({ name, itemCount, columnCount, onPress, ref }: SortBinProps): ReactNode {
  const { t } = useLingui();
  const enamel = useEnamel();
  const minWidth = useTextWidth(MIN_BIN_WIDTH);
  return (
    <View
      ref={ref}
      collapsable={false}
      style={{ flexGrow: 1, flexBasis: columnCount === 3 ? '30%' : '45%', minWidth }}
    >
      <Touchable aria-label={t`Put in ${name}`} onPress={onPress} style={styles.bin}>
        <View style={styles.cards}>
          {createRange(itemCount).map((index) => (
            <Appear
              key={index}
              effect="pop"
              style={[styles.card, { backgroundColor: enamel.base }]}
            />
          ))}
        </View>
        <View style={styles.crate}>
          <View style={styles.slat} />
          <Text variant="smallStrong" align="center" color={PAINT.ink} style={styles.label}>
            {name}
          </Text>
          <View style={styles.slat} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bin: { flexGrow: 1 },
  cards: { height: 14, flexDirection: 'row', justifyContent: 'center' },
  card: {
    width: 22,
    height: 20,
    marginHorizontal: -4,
    borderRadius: 3,
    borderWidth: BORDER_WIDTH,
    borderColor: PAINT.ink,
  },
  crate: {
    flexGrow: 1,
    minHeight: 72,
    justifyContent: 'space-evenly',
    borderRadius: RADIUS.small,
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: RAISED_EDGE_WIDTH,
    borderColor: PAINT.woodShade,
    backgroundColor: PAINT.wood,
  },
  slat: { height: BORDER_WIDTH, marginVertical: SPACING.xs, backgroundColor: PAINT.woodShade },
  label: {
    marginHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: 3,
    backgroundColor: PAINT.cream,
  },
});
