import { t } from '@lingui/core/macro';
import { createRange, getItemAt } from '@money-quests/rules/collections';
import {
  getTotalBalanceCents,
  sumCharges,
  type HydraMove,
  type HydraObservation,
} from '@money-quests/rules/games/debt-hydra';
import { formatDollars } from '@money-quests/rules/money';
import type { GameStat, GameView } from '../game-view';
import { DebtHydraBoard } from './debt-hydra-board';
import { describeMoment, describeMove } from './hydra-text';

function listStats(ending: HydraObservation): GameStat[] {
  const { interestCents, feeCents } = sumCharges(ending.charges);
  return [
    { label: t`Interest`, value: formatDollars(interestCents) },
    { label: t`Fees`, value: formatDollars(feeCents) },
    { label: t`Still owed`, value: formatDollars(getTotalBalanceCents(ending)) },
  ];
}

/** The balance at the start of each month and at the end, so that runs of any length align. */
function listMonthlyBalances(run: readonly HydraObservation[]): number[] {
  const ending = getItemAt(run, -1);
  return createRange(ending.level.monthCount + 1).map((index) =>
    getTotalBalanceCents(run.find(({ monthNumber }) => monthNumber === index + 1) ?? ending),
  );
}

export const debtHydraView: GameView<HydraObservation, HydraMove> = {
  Board: DebtHydraBoard,
  describeMoment,
  describeMove,
  listStats,
  chart: {
    getTitle: () => t`What you owed`,
    listValues: listMonthlyBalances,
    formatValue: formatDollars,
  },
};
