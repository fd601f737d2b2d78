import { createRange } from '../../collections/index.ts';
import type { AssetId, Job } from './level.ts';
import type { Protection, RecoveryMove, StormSeasonMove, StormSeasonObservation } from './state.ts';

export function isJobAvailable({ assets }: StormSeasonObservation, job: Job): boolean {
  if (job.requiredAssetId === undefined) return true;
  return assets.some((asset) => asset.id === job.requiredAssetId && !asset.isBroken);
}

function listRecoveryMoves({ assets, offers, fundCents }: StormSeasonObservation): RecoveryMove[] {
  return [
    { type: 'skipRecovery' },
    ...offers.map((offer): RecoveryMove => ({ type: 'acceptOffer', offerId: offer.id })),
    ...assets
      .filter((asset) => asset.isBroken && asset.rebuildCents <= fundCents)
      .map((asset): RecoveryMove => ({ type: 'rebuild', assetId: asset.id })),
  ];
}

/** Lists every way to distribute exactly `shiftCount` shifts among the available `jobs`. */
export function listShiftDistributions(
  observation: StormSeasonObservation,
  jobs: readonly Job[] = observation.level.jobs,
  shiftCount: number = observation.level.shiftCount,
): number[][] {
  const [job, ...laterJobs] = jobs;
  if (!job) return shiftCount === 0 ? [[]] : [];
  const maxCount = isJobAvailable(observation, job) ? shiftCount : 0;
  return createRange(maxCount + 1).flatMap((count) =>
    listShiftDistributions(observation, laterJobs, shiftCount - count).map((laterCounts) => [
      count,
      ...laterCounts,
    ]),
  );
}

/** Last week's insurance, which is the starting point of this week's decision. */
export function getRenewedProtection({ reports }: StormSeasonObservation): Protection {
  return {
    insuredAssetIds: reports.at(-1)?.protection.insuredAssetIds ?? [],
    reinforcedAssetId: null,
  };
}

export function toggleInsurance(
  { assets }: StormSeasonObservation,
  protection: Protection,
  assetId: AssetId,
): Protection {
  const insuredAssetIds = assets
    .map((asset) => asset.id)
    .filter((id) => {
      const isInsured = protection.insuredAssetIds.includes(id);
      return id === assetId ? !isInsured : isInsured;
    });
  return { ...protection, insuredAssetIds };
}

function listProtectionMoves({ assets }: StormSeasonObservation): StormSeasonMove[] {
  const intactAssets = assets.filter((asset) => !asset.isBroken);
  const reinforceableIds = intactAssets.filter((asset) => !asset.isReinforced).map(({ id }) => id);
  const subsets: AssetId[][] = [[]];
  for (const { id } of intactAssets) subsets.push(...subsets.map((subset) => [...subset, id]));
  return [null, ...reinforceableIds].flatMap((reinforcedAssetId) =>
    subsets.map((insuredAssetIds) => ({ type: 'protect', insuredAssetIds, reinforcedAssetId })),
  );
}

export function listLegalMoves(observation: StormSeasonObservation): StormSeasonMove[] {
  switch (observation.phase) {
    case 'recovery':
      return listRecoveryMoves(observation);
    case 'work':
      return listShiftDistributions(observation).map((shiftCounts) => ({
        type: 'work',
        shiftCounts,
      }));
    case 'protect':
      return listProtectionMoves(observation);
    case 'finished':
      return [];
  }
}
