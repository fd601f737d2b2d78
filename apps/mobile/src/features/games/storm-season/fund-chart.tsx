import { useLingui } from '@lingui/react/macro';
import {
  countLoanScenarios,
  SCENARIO_COUNT,
  type Scenario,
} from '@money-quests/rules/games/storm-season';
import type { ReactNode } from 'react';
import { ForecastChart, type ScenarioResult } from './forecast-chart';

function getFundResult({ balanceCents, repairCents }: Scenario): ScenarioResult {
  if (balanceCents < 0) return { amountCents: balanceCents, status: 'negative' };
  return { amountCents: balanceCents, status: repairCents > 0 ? 'warning' : 'positive' };
}

interface FundChartProps {
  scenarios: readonly Scenario[];
  drawnIndex?: number;
}

export function FundChart({ scenarios, drawnIndex }: FundChartProps): ReactNode {
  const { t } = useLingui();
  const loanCount = countLoanScenarios(scenarios);
  return (
    <ForecastChart
      title={t`Your fund after pay and costs`}
      forecast={scenarios.map((scenario) => scenario.weatherId)}
      results={scenarios.map(getFundResult)}
      verdict={
        loanCount > 0
          ? { label: t`Loan: ${loanCount} in ${SCENARIO_COUNT}`, status: 'negative' }
          : { label: t`Safe in all ${SCENARIO_COUNT}`, status: 'positive' }
      }
      drawnIndex={drawnIndex}
    />
  );
}
