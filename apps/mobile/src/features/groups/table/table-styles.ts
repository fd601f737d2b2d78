import { StyleSheet } from 'react-native';
import { createThemedStyles } from '@/ui/theme';
import { ENAMELS, PAINT, SPACING, TEXT_VARIANTS } from '@/ui/tokens';

/** 20% opacity, as the last two digits of a #RRGGBBAA colour. */
const TINT_ALPHA_HEX = '33';

const ROW = { borderBottomWidth: 1, outlineOffset: -2 };
const NICKNAME_CELL = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  columnGap: SPACING.sm,
  paddingHorizontal: SPACING.xs,
} as const;
const NUMBER_CELL = { marginHorizontal: 1, borderRadius: 3, textAlign: 'center' } as const;

const WIDE_STYLES = StyleSheet.create({
  row: {
    ...ROW,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.sm,
  },
  nicknameCell: { ...NICKNAME_CELL, width: '18%' },
  numberCell: { ...NUMBER_CELL, ...TEXT_VARIANTS.small, flex: 1, paddingVertical: 10 },
  dateCell: { ...TEXT_VARIANTS.small, width: '11%', textAlign: 'center' },
});

const COMPACT_STYLES = StyleSheet.create({
  row: { ...ROW, gap: 2, paddingVertical: 6, paddingHorizontal: SPACING.xs },
  nicknameCell: NICKNAME_CELL,
  numberCell: { ...NUMBER_CELL, ...TEXT_VARIANTS.caption, paddingVertical: SPACING.xs },
  dateCell: { ...TEXT_VARIANTS.small, marginLeft: 'auto' },
});

const STACKED_STYLES = StyleSheet.create({
  ...COMPACT_STYLES,
  numberCell: { ...COMPACT_STYLES.numberCell, paddingHorizontal: SPACING.xs, textAlign: 'left' },
});

/** By TableLayout. The header and the rows share this geometry, so that their columns line up. */
export const TABLE_STYLES = { wide: WIDE_STYLES, compact: COMPACT_STYLES, stacked: STACKED_STYLES };

/** Includes one style per ScoreLevel. `low` also differs in lightness, so it needs no hue. */
export const useTableColorStyles = createThemedStyles((colors) => ({
  row: { borderColor: colors.divider, backgroundColor: colors.surface },
  text: { color: colors.text },
  link: { color: colors.link },
  startedQuest: { color: colors.text, backgroundColor: colors.link + TINT_ALPHA_HEX },
  completedQuest: { color: colors.surface, backgroundColor: colors.link },
  none: { color: colors.textMuted },
  low: { color: PAINT.cream, backgroundColor: ENAMELS.red.base },
  medium: { color: colors.warning, backgroundColor: colors.warningSurface },
  high: { color: colors.positive, backgroundColor: colors.positiveSurface },
}));
