import { findMaxBy, getItemAt } from '../../collections/index.ts';
import { sumBy } from '../../math/index.ts';
import type { Job } from './level.ts';
import { isJobAvailable, listLegalMoves, toggleInsurance } from './moves.ts';
import {
  countLoanScenarios,
  getShiftPayCents,
  getShortfallCents,
  listScenarios,
} from './scenarios.ts';
import type {
  Protection,
  RecoveryMove,
  Scenario,
  StormSeasonMove,
  StormSeasonObservation,
} from './state.ts';

const REINFORCEMENT_MIN_VALUE_CENTS = 12_000;
const REINFORCEMENT_MIN_WEEK_COUNT = 3;

/** Takes decreasing help first, then rebuilds what a job requires, then takes the other help. */
function chooseSensibleRecovery(observation: StormSeasonObservation): RecoveryMove {
  const { level, assets, offers, fundCents } = observation;
  const freeOffers = offers.filter((offer) => !offer.isLoan);
  const urgentOffer = freeOffers.find((offer) => offer.weeklyDecreaseCents > 0);
  if (urgentOffer) return { type: 'acceptOffer', offerId: urgentOffer.id };
  const jobAsset = assets.find(
    (asset) =>
      asset.isBroken &&
      asset.rebuildCents <= fundCents &&
      level.jobs.some((job) => job.requiredAssetId === asset.id),
  );
  if (jobAsset) return { type: 'rebuild', assetId: jobAsset.id };
  const [offer] = freeOffers;
  return offer ? { type: 'acceptOffer', offerId: offer.id } : { type: 'skipRecovery' };
}

/** Gives each available job `minShiftCount` shifts, and the rest to the highest mean pay. */
function distributeShifts(
  observation: StormSeasonObservation,
  minShiftCount: number,
): StormSeasonMove {
  const { level, forecast } = observation;
  const availableJobs = level.jobs.filter((job) => isJobAvailable(observation, job));
  const bestJob = findMaxBy(availableJobs, (job) =>
    sumBy(forecast, (weatherId) => getShiftPayCents(job, weatherId)),
  );
  function getShiftCount(job: Job): number {
    if (job === bestJob) return level.shiftCount - minShiftCount * (availableJobs.length - 1);
    return availableJobs.includes(job) ? minShiftCount : 0;
  }
  return { type: 'work', shiftCounts: level.jobs.map(getShiftCount) };
}

function isSafer(candidate: readonly Scenario[], baseline: readonly Scenario[]): boolean {
  return (
    countLoanScenarios(candidate) <= countLoanScenarios(baseline) &&
    sumBy(candidate, getShortfallCents) < sumBy(baseline, getShortfallCents)
  );
}

/**
 * Reinforces the most valuable asset early in the season. Then insures assets, in descending order
 * of value, where that reduces the amount that might have to be borrowed.
 */
function chooseSensibleProtection(observation: StormSeasonObservation): Protection {
  const assets = observation.assets
    .filter((asset) => !asset.isBroken)
    .sort((left, right) => right.valueCents - left.valueCents);
  const remainingWeekCount = observation.level.weeks.length - observation.weekIndex;
  const assetToReinforce = assets.find(
    (asset) =>
      !asset.isReinforced &&
      asset.valueCents >= REINFORCEMENT_MIN_VALUE_CENTS &&
      remainingWeekCount >= REINFORCEMENT_MIN_WEEK_COUNT,
  );

  let protection: Protection = {
    insuredAssetIds: [],
    reinforcedAssetId: assetToReinforce?.id ?? null,
  };
  let scenarios = listScenarios(observation, protection);
  for (const asset of assets) {
    if (countLoanScenarios(scenarios) === 0) break;
    const candidate = toggleInsurance(observation, protection, asset.id);
    const candidateScenarios = listScenarios(observation, candidate);
    if (isSafer(candidateScenarios, scenarios)) {
      protection = candidate;
      scenarios = candidateScenarios;
    }
  }
  return protection;
}

export function chooseSensibleMove(observation: StormSeasonObservation): StormSeasonMove {
  if (observation.phase === 'recovery') return chooseSensibleRecovery(observation);
  if (observation.phase === 'work') return distributeShifts(observation, 1);
  return { type: 'protect', ...chooseSensibleProtection(observation) };
}

export function chooseIdleMove(observation: StormSeasonObservation): StormSeasonMove {
  return getItemAt(listLegalMoves(observation), 0);
}

/** Assumes good weather: works only the best-paid job and protects nothing. */
export function chooseBadHabitMove(observation: StormSeasonObservation): StormSeasonMove {
  return observation.phase === 'work'
    ? distributeShifts(observation, 0)
    : chooseIdleMove(observation);
}
