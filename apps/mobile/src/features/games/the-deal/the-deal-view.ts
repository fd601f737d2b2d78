import { t } from '@lingui/core/macro';
import {
  getFeeCents,
  getSavedCents,
  type DealMove,
  type DealObservation,
  type Receipt,
} from '@money-quests/rules/games/the-deal';
import { sumBy } from '@money-quests/rules/math';
import { formatDollars } from '@money-quests/rules/money';
import type { GameStat, GameView } from '../game-view';
import { describeMove } from './deal-text';
import { TheDealBoard } from './the-deal-board';

function getAvoidableFeesCents({ acceptedOffer, plan }: Receipt): number {
  return (
    (acceptedOffer?.fee?.isWaivable ? getFeeCents(acceptedOffer) : 0) + (plan?.lateFeesCents ?? 0)
  );
}

function listStats({ receipts }: DealObservation): GameStat[] {
  return [
    {
      label: t`Total paid`,
      value: formatDollars(sumBy(receipts, (receipt) => receipt.totalCents)),
    },
    { label: t`Needless fees`, value: formatDollars(sumBy(receipts, getAvoidableFeesCents)) },
    {
      label: t`Interest`,
      value: formatDollars(sumBy(receipts, ({ plan }) => plan?.interestCents ?? 0)),
    },
  ];
}

function listCumulativeSavings(run: readonly DealObservation[]): number[] {
  const completedPurchases = run.filter(({ phase }) => phase === 'receipt' || phase === 'finished');
  return [0, ...completedPurchases.map(({ receipts }) => sumBy(receipts, getSavedCents))];
}

export const theDealView: GameView<DealObservation, DealMove> = {
  Board: TheDealBoard,
  describeMoment: ({ purchase }) => purchase.title,
  describeMove,
  listStats,
  chart: {
    getTitle: () => t`Saved against plan B`,
    listValues: listCumulativeSavings,
    formatValue: formatDollars,
  },
};
