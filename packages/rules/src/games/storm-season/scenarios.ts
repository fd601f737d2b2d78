import { getItemAt, removeDuplicates } from '../../collections/index.ts';
import { roundUpToMultiple, sumBy } from '../../math/index.ts';
import { calculatePeriodInterest } from '../../money/index.ts';
import { SCENARIO_COUNT, type Job, type WeatherId, type Zone } from './level.ts';
import type { Asset, Protection, Scenario, StormSeasonObservation } from './state.ts';

const DOLLAR_CENTS = 100;
const LOAN_FEE_BASIS_POINTS = 5000;
/** A premium is this percentage of the mean claim, plus PREMIUM_FIXED_CENTS. */
const PREMIUM_PERCENT = 125;
const PREMIUM_FIXED_CENTS = 300;

const DAMAGE_PERCENTS: Record<WeatherId, Record<Zone, number>> = {
  sun: { quay: 0, cliff: 0 },
  rain: { quay: 0, cliff: 0 },
  tide: { quay: 10, cliff: 0 },
  gale: { quay: 0, cliff: 10 },
  flood: { quay: 100, cliff: 0 },
  twister: { quay: 0, cliff: 100 },
};

export const NO_PROTECTION: Protection = { insuredAssetIds: [], reinforcedAssetId: null };

export function getMaxDamageCents({ valueCents, isBroken, isReinforced }: Asset): number {
  if (isBroken) return 0;
  return isReinforced ? valueCents / 2 : valueCents;
}

export function getDamageCents(asset: Asset, weatherId: WeatherId): number {
  return (getMaxDamageCents(asset) * DAMAGE_PERCENTS[weatherId][asset.zone]) / 100;
}

export function getPremiumCents(asset: Asset, forecast: readonly WeatherId[]): number {
  const totalDamageCents = sumBy(forecast, (weatherId) => getDamageCents(asset, weatherId));
  const variableCents = (totalDamageCents * PREMIUM_PERCENT) / (100 * SCENARIO_COUNT);
  return roundUpToMultiple(variableCents, DOLLAR_CENTS) + PREMIUM_FIXED_CENTS;
}

export function getLoanFeeCents(principalCents: number): number {
  const feeCents = calculatePeriodInterest(principalCents, LOAN_FEE_BASIS_POINTS);
  return roundUpToMultiple(feeCents, DOLLAR_CENTS);
}

export function getShortfallCents({ balanceCents }: Scenario): number {
  return Math.max(0, -balanceCents);
}

export function getShiftPayCents({ payCents }: Job, weatherId: WeatherId): number {
  return weatherId === 'sun' || weatherId === 'rain' ? payCents[weatherId] : payCents.storm;
}

export function applyReinforcement(assets: readonly Asset[], protection: Protection): Asset[] {
  return assets.map((asset) =>
    asset.id === protection.reinforcedAssetId ? { ...asset, isReinforced: true } : asset,
  );
}

export function getProtectionCents(
  { level, assets, forecast }: StormSeasonObservation,
  protection: Protection,
): number {
  const premiumsCents = sumBy(applyReinforcement(assets, protection), (asset) =>
    protection.insuredAssetIds.includes(asset.id) ? getPremiumCents(asset, forecast) : 0,
  );
  return premiumsCents + (protection.reinforcedAssetId ? level.reinforcementCents : 0);
}

/** Returns one scenario per entry of the forecast, in which equal weathers are adjacent. */
export function listScenarios(
  observation: StormSeasonObservation,
  protection: Protection,
): Scenario[] {
  const { level, weekIndex, fundCents, shiftCounts, forecast } = observation;
  const assets = applyReinforcement(observation.assets, protection);
  const insuredAssets = assets.filter((asset) => protection.insuredAssetIds.includes(asset.id));
  const { billsCents } = getItemAt(level.weeks, weekIndex);
  const fixedCostsCents = billsCents + getProtectionCents(observation, protection);

  return removeDuplicates(forecast).flatMap((weatherId) => {
    const payCents = sumBy(
      [...level.jobs.entries()],
      ([index, job]) => getItemAt(shiftCounts, index) * getShiftPayCents(job, weatherId),
    );
    const claimCents = sumBy(insuredAssets, (asset) => getDamageCents(asset, weatherId));
    const repairCents = sumBy(assets, (asset) => getDamageCents(asset, weatherId)) - claimCents;
    const balanceCents = fundCents + payCents - fixedCostsCents - repairCents;
    const scenario = { weatherId, payCents, billsCents, repairCents, claimCents, balanceCents };
    return forecast.filter((id) => id === weatherId).map(() => scenario);
  });
}

export function countLoanScenarios(scenarios: readonly Scenario[]): number {
  return scenarios.filter((scenario) => scenario.balanceCents < 0).length;
}

export function countLowPayScenarios(scenarios: readonly Scenario[]): number {
  return scenarios.filter((scenario) => scenario.payCents < scenario.billsCents).length;
}

/** The mean closing balance, after the fees of any loans. */
export function getMeanBalanceCents(scenarios: readonly Scenario[]): number {
  const totalCents = sumBy(scenarios, ({ balanceCents }) =>
    balanceCents < 0 ? balanceCents - getLoanFeeCents(-balanceCents) : balanceCents,
  );
  return Math.round(totalCents / scenarios.length);
}
