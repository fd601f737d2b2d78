import { t } from '@lingui/core/macro';
import {
  MAX_MOOD,
  type PaydayMove,
  type PaydayObservation,
} from '@money-quests/rules/games/payday';
import { sumBy } from '@money-quests/rules/math';
import { formatDollars } from '@money-quests/rules/money';
import type { GameStat, GameView } from '../game-view';
import { PaydayBoard } from './payday-board';
import { describeMoment, describeMove } from './payday-text';

function listStats({ jarsCents, weekSummaries, skippedNeedCount }: PaydayObservation): GameStat[] {
  const averageMood = sumBy(weekSummaries, (week) => week.mood) / weekSummaries.length;
  return [
    { label: t`Savings`, value: formatDollars(jarsCents.savings) },
    { label: t`Average mood`, value: `${averageMood.toFixed(1)} / ${MAX_MOOD}` },
    { label: t`Needs skipped`, value: String(skippedNeedCount) },
  ];
}

export const paydayView: GameView<PaydayObservation, PaydayMove> = {
  Board: PaydayBoard,
  describeMoment,
  describeMove,
  listStats,
  chart: {
    getTitle: () => t`Your savings jar`,
    listValues: (run) => run.map((observation) => observation.jarsCents.savings),
    formatValue: formatDollars,
  },
};
