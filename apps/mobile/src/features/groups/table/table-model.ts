import { useFontScale } from '@/ui/font-scale';
import { useWindowWidth } from '@/ui/window-width';
import {
  getLastActiveColumn,
  getNicknameColumn,
  listConceptColumns,
  listProgressColumns,
  type MemberColumn,
  type NumberColumn,
  type ScoreKind,
} from '../columns';

/** At a font scale of 1. */
const MIN_WIDTHS = { wide: 1100, compact: 320 };

/**
 * `wide` has one line per member. `compact` puts the numbers on a second line. `stacked` wraps
 * labelled values, for text too large for columns. No layout scrolls horizontally.
 */
export type TableLayout = 'wide' | 'compact' | 'stacked';

export interface TableModel {
  layout: TableLayout;
  isHeatMap: boolean;
  nicknameColumn: MemberColumn;
  numberColumns: NumberColumn[];
  lastActiveColumn: MemberColumn | null;
}

export function useTableLayout(): TableLayout {
  const width = useWindowWidth();
  const fontScale = useFontScale();
  const scaledWidth = width / fontScale;
  if (scaledWidth >= MIN_WIDTHS.wide) return 'wide';
  return scaledWidth >= MIN_WIDTHS.compact ? 'compact' : 'stacked';
}

export function createProgressModel(layout: TableLayout): TableModel {
  return {
    layout,
    isHeatMap: false,
    nicknameColumn: getNicknameColumn(),
    numberColumns: listProgressColumns(),
    lastActiveColumn: getLastActiveColumn(),
  };
}

export function createHeatMapModel(layout: TableLayout, scoreKind: ScoreKind): TableModel {
  return {
    layout,
    isHeatMap: true,
    nicknameColumn: getNicknameColumn(),
    numberColumns: listConceptColumns(scoreKind),
    lastActiveColumn: null,
  };
}
