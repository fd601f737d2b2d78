import { t } from '@lingui/core/macro';
import type {
  LeakDetectiveMove,
  LeakDetectiveObservation,
} from '@money-quests/rules/games/leak-detective';
import { formatDollars } from '@money-quests/rules/money';
import type { GameStat, GameView } from '../game-view';
import { LeakDetectiveBoard } from './leak-detective-board';
import { describeMoment, describeMove, formatYearlyAmount } from './leak-detective-text';

function listStats(ending: LeakDetectiveObservation): GameStat[] {
  return [
    { label: t`Still missing`, value: formatDollars(ending.spentCents - ending.explainedCents) },
    { label: t`Money lost`, value: formatDollars(ending.lostCents) },
    { label: t`Saved a year`, value: formatYearlyAmount(ending.stoppedCents) },
    { label: t`Stars`, value: String(ending.starCount) },
  ];
}

export const leakDetectiveView: GameView<LeakDetectiveObservation, LeakDetectiveMove> = {
  Board: LeakDetectiveBoard,
  describeMoment,
  describeMove,
  listStats,
  chart: {
    getTitle: () => t`Money down the drain`,
    listValues: (run) => run.map((observation) => observation.lostCents),
    formatValue: formatDollars,
  },
};
