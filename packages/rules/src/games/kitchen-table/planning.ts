import { findMaxBy } from '../../collections/index.ts';
import { sumBy } from '../../math/index.ts';
import { RELATIVE_IDS } from './level.ts';
import { getSpareCents, getUncommittedAfternoonCount } from './moves.ts';
import { SHORTFALL_WEIGHT } from './outcome.ts';
import { LATE_FEE_CENTS } from './rounds.ts';
import type { Idea, VisibleState } from './state.ts';

const TRUST_PRICE_CENTS = 1100;

function listSubsets(ideas: readonly Idea[]): Idea[][] {
  let subsets: Idea[][] = [[]];
  for (const idea of ideas) subsets = [...subsets, ...subsets.map((subset) => [...subset, idea])];
  return subsets;
}

function sumTrustCosts(ideas: readonly Idea[]): number {
  return sumBy(ideas, (idea) => idea.trustCost);
}

function isPlanFeasible(state: VisibleState, plan: readonly Idea[]): boolean {
  const afternoonCount = sumBy(plan, (idea) => idea.commitment?.afternoonCount ?? 0);
  const hasEnoughTrust = RELATIVE_IDS.every(
    (id) =>
      sumTrustCosts(plan.filter((idea) => idea.relativeId === id)) <= state.relatives[id].trust,
  );
  return hasEnoughTrust && afternoonCount <= Math.max(0, getUncommittedAfternoonCount(state));
}

/** Estimates the loss of outcome from the trust that `plan` spends and the gap that it leaves. */
export function getPlanCostCents(state: VisibleState, plan: readonly Idea[]): number {
  const missingCents =
    state.gapCents - getSpareCents(state) - sumBy(plan, (idea) => idea.savingCents);
  const unpaidCents = missingCents > 0 ? missingCents + LATE_FEE_CENTS : 0;
  return SHORTFALL_WEIGHT * unpaidCents + TRUST_PRICE_CENTS * sumTrustCosts(plan);
}

/** Returns the cheapest feasible subset of `ideas` with no loan and at most `turnCount` items. */
export function findBestPlan(
  state: VisibleState,
  ideas: readonly Idea[],
  turnCount: number,
): Idea[] {
  // findMaxBy returns the first maximum, so the sort makes the shorter plan win a tie.
  const plans = listSubsets(ideas.filter((idea) => idea.feeBasisPoints === 0))
    .filter((plan) => plan.length <= turnCount && isPlanFeasible(state, plan))
    .sort((left, right) => left.length - right.length);
  return findMaxBy(plans, (plan) => -getPlanCostCents(state, plan));
}
