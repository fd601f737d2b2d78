import { getItemById } from '../../collections/index.ts';
import {
  getPriorityDebt,
  getRequiredReserveCents,
  getTotalBalanceCents,
  getTotalDueCents,
  isRefinanceWorthwhile,
  PAYMENT_INCREMENT_CENTS,
} from './debts.ts';
import { sumCharges } from './months.ts';
import type { ChargeType, HydraMove, HydraObservation, HydraState } from './state.ts';

/** This share of a balance left at the end counts as interest still to come. */
const FUTURE_INTEREST_PERCENT = 10;

/** How many moves must show a misconception before it is reported. Fewer count as slips. */
const EVIDENCE_THRESHOLDS = {
  'all-debts-are-equal': 4,
  'minimum-is-enough': 2,
  'ignoring-debt-helps': 2,
  'new-loan-fixes-debt': 1,
};
type MoveMisconceptionId = keyof typeof EVIDENCE_THRESHOLDS;

export function getOutcome(ending: HydraObservation): number {
  const futureInterestCents = Math.floor(
    (getTotalBalanceCents(ending) * FUTURE_INTEREST_PERCENT) / 100,
  );
  return -sumCharges(ending.charges).totalCents - futureInterestCents;
}

export function findMisconceptionId(
  observation: HydraObservation,
  move: HydraMove,
): MoveMisconceptionId | undefined {
  if (move.type === 'acceptRefinance' && !isRefinanceWorthwhile(observation))
    return 'new-loan-fixes-debt';
  if (move.type === 'pay') {
    const { dueCents, deadline, aprBasisPoints } = getItemById(observation.debts, move.debtId);
    const isOptional = dueCents === 0 && deadline === null;
    if (isOptional && aprBasisPoints < getPriorityDebt(observation).aprBasisPoints)
      return 'all-debts-are-equal';
  }
  if (move.type === 'endMonth') {
    if (getTotalDueCents(observation) > 0) return 'ignoring-debt-helps';
    const surplusCents = observation.cashCents - getRequiredReserveCents(observation);
    if (surplusCents > PAYMENT_INCREMENT_CENTS) return 'minimum-is-enough';
  }
  return undefined;
}

function hasCharge({ charges }: HydraObservation, type: ChargeType): boolean {
  return charges.some((charge) => charge.type === type);
}

export function listMisconceptionIds(finalState: HydraState): string[] {
  const ids: string[] = [];
  for (const [id, threshold] of Object.entries(EVIDENCE_THRESHOLDS)) {
    const evidenceCount = finalState.misconceptionEvidence.filter((entry) => entry === id).length;
    if (evidenceCount >= threshold) ids.push(id);
  }
  if (hasCharge(finalState, 'deadlineFee')) ids.push('pay-later-is-not-debt');
  if (hasCharge(finalState, 'quickLoanFee')) ids.push('balance-is-spendable');
  return ids;
}

export function listAchievementIds(ending: HydraObservation): string[] {
  const isDebtFree = getTotalBalanceCents(ending) === 0;
  return isDebtFree && !hasCharge(ending, 'lateFee') ? ['debt-hydra-debt-free'] : [];
}
