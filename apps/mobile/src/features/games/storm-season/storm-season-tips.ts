import { t } from '@lingui/core/macro';
import {
  countLoanScenarios,
  isJobAvailable,
  listScenarios,
  type Protection,
  type StormSeasonObservation,
} from '@money-quests/rules/games/storm-season';

function getFirstWeekTip(observation: StormSeasonObservation, protection: Protection): string {
  const isSafe = countLoanScenarios(listScenarios(observation, protection)) === 0;
  if (protection.reinforcedAssetId === null) {
    return isSafe
      ? t`Safe! Sandbags would make that cover cheaper every week.`
      : t`Each square is a week that could come. Red means a loan. Press the bike.`;
  }
  return isSafe
    ? t`No red left. Now let us see which week we get.`
    : t`Half the risk, but still red. Pick Cover, then press the bike.`;
}

export function getProtectionTip(
  observation: StormSeasonObservation,
  protection: Protection,
): string | null {
  const { level } = observation;
  if (level.number > 1) {
    const jobCount = level.jobs.filter((job) => isJobAvailable(observation, job)).length;
    return jobCount === 1
      ? t`For now, mending with me is your only job. It pays best in storms.`
      : null;
  }
  const tipsByWeek = [
    getFirstWeekTip(observation, protection),
    t`Yellow is a loss that your fund can take. That needs no cover.`,
    t`Cover renews itself. Try taking it off. Any red?`,
    t`Water hits the dock and wind hits the cliff. You can sandbag one thing a week.`,
  ];
  return tipsByWeek[observation.weekIndex] ?? null;
}

export function getRecoveryTip(observation: StormSeasonObservation): string {
  return observation.level.jobs.every((job) => isJobAvailable(observation, job))
    ? t`All three jobs are open again. Is any other errand worth it?`
    : t`One errand: fix a thing or ask for help. The bike and cart each open a job.`;
}
