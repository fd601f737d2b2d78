import { getItemAt } from '../../collections/index.ts';
import { sumBy } from '../../math/index.ts';
import { RELATIVE_IDS } from './level.ts';
import { getSpareCents } from './moves.ts';
import type { VisibleState } from './state.ts';

/**
 * The value, in cents, of ending with each trust level from 0 to MAX_TRUST. The curve is concave,
 * so that sharing the cost among relatives beats charging it all to one.
 */
const TRUST_VALUES_CENTS = [0, 1600, 2900, 3900, 4700, 5300];
export const SHORTFALL_WEIGHT = 2;

export function getUnpaidCents({ gapCents, deferredCents }: VisibleState): number {
  return gapCents + deferredCents;
}

export function getGoalShortfallCents({ level, savingsCents }: VisibleState): number {
  return Math.max(0, level.goalCents - savingsCents);
}

/** Unpaid bills and spent goal money weigh the same, so giving up the goal is never required. */
export function getOutcome(ending: VisibleState): number {
  return (
    sumBy(RELATIVE_IDS, (id) => getItemAt(TRUST_VALUES_CENTS, ending.relatives[id].trust)) +
    Math.floor(getSpareCents(ending) / 2) -
    SHORTFALL_WEIGHT * (getUnpaidCents(ending) + getGoalShortfallCents(ending))
  );
}

export function listMisconceptionIds(ending: VisibleState): string[] {
  const { counts } = ending;
  const misconceptionIds: string[] = [];
  if (counts.blames > 0) misconceptionIds.push('blame-solves-it');
  else if (counts.missedWorries > counts.heardWorries) misconceptionIds.push('money-talk-is-rude');
  if (counts.loans > 0) misconceptionIds.push('new-loan-fixes-debt');
  if (counts.failedCommitments > 0 || getGoalShortfallCents(ending) > 0) {
    misconceptionIds.push('saying-no-is-selfish');
  }
  return misconceptionIds;
}

export function listAchievementIds({ counts }: VisibleState): string[] {
  const isEarned =
    counts.missedWorries === 0 && counts.keptCommitments > 0 && counts.failedCommitments === 0;
  return isEarned ? ['kitchen-table-all-heard'] : [];
}
