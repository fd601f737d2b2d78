import { t } from '@lingui/core/macro';
import {
  getUnpaidCents,
  RELATIVE_IDS,
  type KitchenTableMove,
  type KitchenTableObservation,
} from '@money-quests/rules/games/kitchen-table';
import { sumBy } from '@money-quests/rules/math';
import { formatDollars } from '@money-quests/rules/money';
import type { GameStat, GameView } from '../game-view';
import { KitchenTableBoard } from './kitchen-table-board';
import { describeMoment, describeMove } from './kitchen-table-text';

function listStats(ending: KitchenTableObservation): GameStat[] {
  const totalTrust = sumBy(RELATIVE_IDS, (relativeId) => ending.relatives[relativeId].trust);
  return [
    { label: t`Still owed`, value: formatDollars(getUnpaidCents(ending)) },
    { label: t`Family hearts`, value: String(totalTrust) },
    { label: t`Your jar`, value: formatDollars(ending.savingsCents) },
    { label: t`Worries heard`, value: String(ending.counts.heardWorries) },
  ];
}

export const kitchenTableView: GameView<KitchenTableObservation, KitchenTableMove> = {
  Board: KitchenTableBoard,
  describeMoment,
  describeMove,
  listStats,
  chart: {
    getTitle: () => t`What the family owed`,
    listValues: (run) => run.map(getUnpaidCents),
    formatValue: formatDollars,
  },
};
