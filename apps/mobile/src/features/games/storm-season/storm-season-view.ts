import { t } from '@lingui/core/macro';
import {
  countLoanFreeSeasons,
  countLowPayScenarios,
  getMeanGainCents,
  SIMULATED_SEASON_COUNT,
  type StormSeasonMove,
  type StormSeasonObservation,
} from '@money-quests/rules/games/storm-season';
import { formatDollars } from '@money-quests/rules/money';
import type { GameStat, GameView } from '../game-view';
import { StormSeasonBoard } from './storm-season-board';
import { describeMoment, describeMove, formatRoundedDollars } from './storm-season-text';

function getNetFundCents({ fundCents, debtCents }: StormSeasonObservation): number {
  return fundCents - debtCents;
}

function listStats(ending: StormSeasonObservation): GameStat[] {
  const stats = [
    {
      label: t`Seasons with no loan`,
      value: `${countLoanFreeSeasons(ending)} / ${SIMULATED_SEASON_COUNT}`,
    },
    { label: t`Gain with average luck`, value: formatRoundedDollars(getMeanGainCents(ending)) },
    { label: t`Money left, with this luck`, value: formatDollars(getNetFundCents(ending)) },
  ];
  if (ending.level.jobs.length === 1) return stats;
  const scenarios = ending.reports.flatMap((report) => report.scenarios);
  const lowPayPercent = Math.round((100 * countLowPayScenarios(scenarios)) / scenarios.length);
  return [...stats, { label: t`Chance of a short week`, value: `${lowPayPercent}%` }];
}

export const stormSeasonView: GameView<StormSeasonObservation, StormSeasonMove> = {
  Board: StormSeasonBoard,
  describeMoment,
  describeMove,
  listStats,
  chart: {
    getTitle: () => t`Your fund, less loans`,
    listValues: (run) =>
      run
        .filter((observation, index) => index === 0 || observation.hasNewReport)
        .map(getNetFundCents),
    formatValue: formatDollars,
  },
};
