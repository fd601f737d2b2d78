import { createRange } from '../../collections/index.ts';
import { sumBy } from '../../math/index.ts';
import { createRandom } from '../../random/index.ts';
import {
  countLoanScenarios,
  countLowPayScenarios,
  getLoanFeeCents,
  getMeanBalanceCents,
} from './scenarios.ts';
import type { StormSeasonObservation, WeekReport } from './state.ts';

/**
 * A week's penalty by the number of its scenarios that need a loan. It exceeds the markup of any
 * premium, so that insuring an unaffordable loss raises the outcome. Both penalties are capped, so
 * that a single bad week does not decide the game.
 */
const LOAN_PENALTIES_CENTS = [0, 5000, 6000];
const MAX_LOAN_PENALTY_CENTS = 7000;
const LOW_PAY_PENALTY_CENTS = 800;
const MAX_LOW_PAY_PENALTY_CENTS = 7000;
const UNDIVERSIFIED_MIN_SCENARIO_COUNT = 7;
const HABIT_MIN_WEEK_COUNT = 2;
export const SIMULATED_SEASON_COUNT = 100;
const SIMULATION_SEED = 1;

/** The gain over the season when each week yields the mean of its scenarios. */
export function getMeanGainCents({ reports, acceptedOffers }: StormSeasonObservation): number {
  return (
    sumBy(reports, (report) => getMeanBalanceCents(report.scenarios) - report.openingFundCents) +
    sumBy(acceptedOffers, ({ isLoan, amountCents }) =>
      isLoan ? -getLoanFeeCents(amountCents) : amountCents,
    )
  );
}

function getRiskPenaltyCents({ scenarios }: WeekReport): number {
  return (
    (LOAN_PENALTIES_CENTS[countLoanScenarios(scenarios)] ?? MAX_LOAN_PENALTY_CENTS) +
    Math.min(MAX_LOW_PAY_PENALTY_CENTS, countLowPayScenarios(scenarios) * LOW_PAY_PENALTY_CENTS)
  );
}

/**
 * Rates each week over all of its scenarios, not only the drawn one. Rebuilding converts cash into
 * an asset, so it affects the outcome only through later pay and risk.
 */
export function getOutcome(ending: StormSeasonObservation): number {
  const loanOfferCount = ending.acceptedOffers.filter((offer) => offer.isLoan).length;
  return (
    getMeanGainCents(ending) -
    sumBy(ending.reports, getRiskPenaltyCents) -
    loanOfferCount * MAX_LOAN_PENALTY_CENTS
  );
}

/** Redraws every week of the season. Returns, per simulated season, whether it needed a loan. */
export function simulateSeasons({ reports, acceptedOffers }: StormSeasonObservation): boolean[] {
  const random = createRandom(SIMULATION_SEED);
  const hasAcceptedLoan = acceptedOffers.some((offer) => offer.isLoan);
  return createRange(SIMULATED_SEASON_COUNT).map(() => {
    const scenarios = reports.map((report) => random.pickItem(report.scenarios));
    return hasAcceptedLoan || countLoanScenarios(scenarios) > 0;
  });
}

export function countLoanFreeSeasons(ending: StormSeasonObservation): number {
  return simulateSeasons(ending).filter((hasLoan) => !hasLoan).length;
}

function isUnderinsured({ scenarios }: WeekReport): boolean {
  return scenarios.some(({ balanceCents, repairCents }) => balanceCents < 0 && repairCents > 0);
}

function isOverinsured({ protection, scenarios }: WeekReport): boolean {
  return (
    protection.insuredAssetIds.length > 0 &&
    scenarios.every(({ balanceCents, claimCents }) => balanceCents >= claimCents)
  );
}

function isUndiversified({ scenarios }: WeekReport): boolean {
  return countLowPayScenarios(scenarios) >= UNDIVERSIFIED_MIN_SCENARIO_COUNT;
}

export function listMisconceptionIds(ending: StormSeasonObservation): string[] {
  const isHabit = (predicate: (report: WeekReport) => boolean): boolean =>
    ending.reports.filter(predicate).length >= HABIT_MIN_WEEK_COUNT;
  const misconceptionIds: string[] = [];
  if (isHabit(isUnderinsured)) misconceptionIds.push('it-will-not-happen');
  if (isHabit(isOverinsured)) misconceptionIds.push('insure-everything');
  if (isHabit(isUndiversified)) misconceptionIds.push('one-basket-is-fine');
  if (ending.level.offers.length > 0 && ending.acceptedOffers.every((offer) => offer.isLoan)) {
    misconceptionIds.push('help-is-shameful');
  }
  return misconceptionIds;
}

export function listAchievementIds({ debtCents }: StormSeasonObservation): string[] {
  return debtCents === 0 ? ['storm-season-no-loan'] : [];
}
