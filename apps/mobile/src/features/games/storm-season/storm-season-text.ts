import { t } from '@lingui/core/macro';
import { getItemAt, getItemById } from '@money-quests/rules/collections';
import {
  countLoanScenarios,
  getLoanFeeCents,
  getProtectionCents,
  getShortfallCents,
  listScenarios,
  SCENARIO_COUNT,
  type Offer,
  type Protection,
  type StormSeasonMove,
  type StormSeasonObservation,
  type WeekReport,
} from '@money-quests/rules/games/storm-season';
import { formatDollars } from '@money-quests/rules/money';

export function formatRoundedDollars(cents: number): string {
  return formatDollars(Math.round(cents / 100) * 100);
}

export function describeOfferTerms({ amountCents, weeklyDecreaseCents, isLoan }: Offer): string {
  const amount = formatDollars(amountCents);
  const repayment = formatDollars(amountCents + getLoanFeeCents(amountCents));
  const nextAmount = formatDollars(Math.max(0, amountCents - weeklyDecreaseCents));
  if (isLoan) return t`${amount} now, repay ${repayment}`;
  return weeklyDecreaseCents > 0
    ? t`${amount} now, or ${nextAmount} next week`
    : t`${amount}, any week`;
}

function describeProtection(observation: StormSeasonObservation, protection: Protection): string {
  const { assets } = observation;
  const { reinforcedAssetId, insuredAssetIds } = protection;
  const reinforced = reinforcedAssetId ? getItemById(assets, reinforcedAssetId).title : t`none`;
  const insured = insuredAssetIds.map((id) => getItemById(assets, id).title).join(', ') || t`none`;
  const cost = formatDollars(getProtectionCents(observation, protection));
  const loanCount = countLoanScenarios(listScenarios(observation, protection));
  return t`Spend ${cost}. Sandbags: ${reinforced}. Cover: ${insured}. Chance of a loan: ${loanCount} in ${SCENARIO_COUNT}.`;
}

export function describeMove(observation: StormSeasonObservation, move: StormSeasonMove): string {
  switch (move.type) {
    case 'skipRecovery':
      return t`Run no errand`;
    case 'rebuild': {
      const { title, rebuildCents } = getItemById(observation.assets, move.assetId);
      const price = formatDollars(rebuildCents);
      return t`${title}: fix it for ${price}`;
    }
    case 'acceptOffer': {
      const offer = getItemById(observation.offers, move.offerId);
      return `${offer.title}: ${describeOfferTerms(offer)}`;
    }
    case 'work': {
      const shifts = observation.level.jobs
        .map((job, index) => `${job.title} ${getItemAt(move.shiftCounts, index)}`)
        .join(', ');
      return t`Book shifts: ${shifts}`;
    }
    case 'protect':
      return describeProtection(observation, move);
  }
}

export function describeMoment({ weekIndex, fundCents }: StormSeasonObservation): string {
  const weekNumber = weekIndex + 1;
  const fund = formatDollars(fundCents);
  return t`Week ${weekNumber}, with ${fund} in the fund`;
}

export function describeWeekResult({ scenarios, drawnIndex }: WeekReport): string {
  const scenario = getItemAt(scenarios, drawnIndex);
  const borrowedCents = getShortfallCents(scenario);
  const loan = formatDollars(borrowedCents);
  const repayment = formatDollars(borrowedCents + getLoanFeeCents(borrowedCents));
  const claim = formatDollars(scenario.claimCents);
  const repairs = formatDollars(scenario.repairCents);
  if (borrowedCents > 0) return t`The fund ran dry. Vic lends ${loan} and wants ${repayment} back.`;
  if (scenario.claimCents > 0) return t`Your cover paid for ${claim} of damage.`;
  if (scenario.repairCents > 0) return t`Your fund paid for ${repairs} of damage. That is its job.`;
  return countLoanScenarios(scenarios) > 0
    ? t`No harm done. That was luck, though.`
    : t`No harm done, and you were ready for worse.`;
}
