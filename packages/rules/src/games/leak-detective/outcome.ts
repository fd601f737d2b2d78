import type { LeakDetectiveObservation } from './state.ts';

/** A stopped charge is valued at this many months of it. */
const STOPPED_MONTH_COUNT = 2;
const STAR_VALUE_CENTS = 400;
const WRONG_GUESS_PENALTY_CENTS = 100;
const FORGOTTEN_PURCHASE_PENALTY_CENTS = 1200;

export function getOutcome(ending: LeakDetectiveObservation): number {
  return (
    ending.explainedCents +
    STOPPED_MONTH_COUNT * ending.stoppedCents +
    STAR_VALUE_CENTS * ending.starCount -
    FORGOTTEN_PURCHASE_PENALTY_CENTS * ending.forgottenPurchaseCount -
    ending.lostCents -
    WRONG_GUESS_PENALTY_CENTS * ending.wrongGuessCount
  );
}

/** Lists what the case that has just ended shows about the player's beliefs. */
export function listCaseMisconceptionIds(observation: LeakDetectiveObservation): string[] {
  const { suspects, charges } = observation;
  const falseChargeCount = charges.length - suspects.length;
  const refundCount = charges.filter((charge) => charge.status === 'refunded').length;
  const misconceptionIds: string[] = [];
  for (const { finding, verdict } of suspects) {
    if (finding?.kind === 'unused' && verdict === 'keep')
      misconceptionIds.push('free-trial-is-free');
    if (finding?.kind === 'used' && verdict === 'cancel') misconceptionIds.push('need-is-a-want');
  }
  if (observation.forgottenPurchaseCount > 0) misconceptionIds.push('memory-is-enough');
  if (refundCount < falseChargeCount) misconceptionIds.push('statement-is-always-right');
  return misconceptionIds;
}

export function listAchievementIds(ending: LeakDetectiveObservation): string[] {
  return ending.explainedCents === ending.spentCents ? ['leak-detective-all-explained'] : [];
}
