import { createThemedStyles } from '@/ui/theme';
import { ENAMELS, PAINT, SPACING } from '@/ui/tokens';

/** The geometry that the header and the rows share, so that their columns line up. */
export const useTableStyles = createThemedStyles((colors) => ({
  row: {
    gap: 2,
    paddingVertical: 6,
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  wideRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    paddingVertical: 0,
    paddingHorizontal: SPACING.sm,
  },
  nicknameCell: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  wideNicknameCell: { flex: 2 },
  numberCells: { flexDirection: 'row', alignItems: 'center' },
  wideNumberCells: { flex: 8.5 },
  stackedNumberCells: { flexWrap: 'wrap', gap: SPACING.xs },
  wideDateCell: { flex: 1.2 },
}));

/** One style per ScoreLevel. `low` also differs in lightness, so it stands out without hue. */
export const useScoreLevelStyles = createThemedStyles((colors) => ({
  none: { color: colors.textMuted },
  low: { color: PAINT.cream, backgroundColor: ENAMELS.red.base },
  medium: { color: colors.warning, backgroundColor: colors.warningSurface },
  high: { color: colors.positive, backgroundColor: colors.positiveSurface },
}));
