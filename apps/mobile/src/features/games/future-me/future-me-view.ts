import { t } from '@lingui/core/macro';
import { getItemAt } from '@money-quests/rules/collections';
import {
  countFutureSmiles,
  getSavingsCents,
  listMetGoals,
  type FutureMeMove,
  type FutureMeObservation,
} from '@money-quests/rules/games/future-me';
import type { GameStat, GameView } from '../game-view';
import { FutureMeBoard } from './future-me-board';
import { describeMoment, describeMove, formatWholeDollars } from './future-me-text';

function listStats(ending: FutureMeObservation): GameStat[] {
  const stats = [
    { label: t`Goals met`, value: `${listMetGoals(ending.goals).length} / ${ending.goals.length}` },
    { label: t`Now Me smiles`, value: String(ending.presentSmileCount) },
    { label: t`Future Me smiles`, value: String(countFutureSmiles(ending)) },
  ];
  if (ending.level.lockedAprBasisPoints === null) return stats;
  return [
    ...stats,
    { label: t`Leaks and fees`, value: formatWholeDollars(ending.leakedCents + ending.feeCents) },
  ];
}

function listSavingsCents(run: readonly FutureMeObservation[]): number[] {
  const { snapshots } = getItemAt(run, -1);
  return [0, ...snapshots.map((snapshot) => getSavingsCents(snapshot.balancesCents))];
}

export const futureMeView: GameView<FutureMeObservation, FutureMeMove> = {
  Board: FutureMeBoard,
  describeMoment,
  describeMove,
  listStats,
  chart: {
    getTitle: () => t`Your savings over the year`,
    listValues: listSavingsCents,
    formatValue: formatWholeDollars,
  },
};
