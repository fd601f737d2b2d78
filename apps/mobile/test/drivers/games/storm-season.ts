import { getItemById } from '@money-quests/rules/collections';
import {
  getRenewedProtection,
  type Protection,
  type StormSeasonMove,
  type StormSeasonObservation,
} from '@money-quests/rules/games/storm-season';
import { createButton, listStepperPresses, matchPrefix, type Control } from '../control.ts';

function listToolPresses(toolName: string, assetTitles: string[]): Control[] {
  if (assetTitles.length === 0) return [];
  return [
    { role: 'radio', name: matchPrefix(toolName) },
    ...assetTitles.map((title): Control => ({ role: 'checkbox', name: matchPrefix(`${title},`) })),
  ];
}

function listProtectionPresses(
  observation: StormSeasonObservation,
  protection: Protection,
): Control[] {
  const renewedIds = getRenewedProtection(observation).insuredAssetIds;
  const reinforcedAssets = observation.assets.filter(
    ({ id }) => id === protection.reinforcedAssetId,
  );
  const toggledAssets = observation.assets.filter(
    ({ id }) => renewedIds.includes(id) !== protection.insuredAssetIds.includes(id),
  );
  return [
    ...listToolPresses(
      'Sandbags',
      reinforcedAssets.map((asset) => asset.title),
    ),
    ...listToolPresses(
      'Cover',
      toggledAssets.map((asset) => asset.title),
    ),
    createButton(/^Face the week/),
  ];
}

function listPhasePresses(observation: StormSeasonObservation, move: StormSeasonMove): Control[] {
  switch (move.type) {
    case 'skipRecovery':
      return [createButton(/^No errand/)];
    case 'rebuild':
      return [createButton(matchPrefix(`${getItemById(observation.assets, move.assetId).title},`))];
    case 'acceptOffer':
      return [createButton(matchPrefix(getItemById(observation.offers, move.offerId).title))];
    case 'work':
      return [
        ...observation.level.jobs.flatMap((job, index) =>
          listStepperPresses(job.title, move.shiftCounts[index]!),
        ),
        createButton('Book the shifts'),
      ];
    case 'protect':
      return listProtectionPresses(observation, move);
  }
}

export function listStormSeasonPresses(
  observation: StormSeasonObservation,
  move: StormSeasonMove,
): Control[] {
  const presses = listPhasePresses(observation, move);
  return observation.hasNewReport ? [createButton('Next week'), ...presses] : presses;
}
