import { t } from '@lingui/core/macro';
import { getItemAt } from '@money-quests/rules/collections';
import {
  countLateBills,
  countSpoiledStock,
  getFinalWorthCents,
  sumPayments,
  type MarketStallMove,
  type MarketStallObservation,
} from '@money-quests/rules/games/market-stall';
import { formatDollars } from '@money-quests/rules/money';
import type { GameStat, GameView } from '../game-view';
import { MarketStallBoard } from './market-stall-board';
import { describeMoment, describeMove } from './market-text';

function listStats(ending: MarketStallObservation): GameStat[] {
  const stats = [
    { label: t`Cash after bills`, value: formatDollars(getFinalWorthCents(ending)) },
    { label: t`Late bills`, value: String(countLateBills(ending)) },
    { label: t`Rotten mangoes`, value: String(countSpoiledStock(ending)) },
  ];
  if (ending.level.orders.length === 0) return stats;
  return [
    ...stats,
    { label: t`Unpaid IOUs`, value: formatDollars(sumPayments(ending.receivables)) },
  ];
}

function listDailyCashCents(run: readonly MarketStallObservation[]): number[] {
  const { level, reports } = getItemAt(run, -1);
  return [level.initialCashCents, ...reports.map((report) => report.closingCashCents)];
}

export const marketStallView: GameView<MarketStallObservation, MarketStallMove> = {
  Board: MarketStallBoard,
  describeMoment,
  describeMove,
  listStats,
  chart: {
    getTitle: () => t`Your cash each night`,
    listValues: listDailyCashCents,
    formatValue: formatDollars,
  },
};
