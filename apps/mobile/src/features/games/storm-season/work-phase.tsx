import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { getItemAt } from '@money-quests/rules/collections';
import {
  countLowPayScenarios,
  isJobAvailable,
  listScenarios,
  NO_PROTECTION,
  SCENARIO_COUNT,
  type Job,
} from '@money-quests/rules/games/storm-season';
import { sumBy } from '@money-quests/rules/math';
import { formatDollars } from '@money-quests/rules/money';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { ENAMELS } from '@/ui/tokens';
import { CoachTip } from '../coach-tip';
import { SceneLayout } from '../scene-layout';
import { ForecastChart } from './forecast-chart';
import { JobStall } from './job-stall';
import type { PhaseProps } from './phase-props';
import { SeasonStatus } from './season-status';
import { formatRoundedDollars } from './storm-season-text';

const JOB_ENAMELS = [ENAMELS.red, ENAMELS.green, ENAMELS.plum];

export function WorkPhase({ observation, onMove }: PhaseProps): ReactNode {
  const { t } = useLingui();
  const { level, weekIndex, forecast } = observation;
  const [draftShiftCounts, setDraftShiftCounts] = useState<number[] | null>(null);
  const shiftCounts = draftShiftCounts ?? observation.shiftCounts;
  const unassignedCount = level.shiftCount - sumBy(shiftCounts, (count) => count);
  const scenarios = listScenarios({ ...observation, shiftCounts }, NO_PROTECTION);
  const lowPayCount = countLowPayScenarios(scenarios);
  const bills = formatDollars(getItemAt(level.weeks, weekIndex).billsCents);

  function changeShiftCount(jobIndex: number, nextCount: number): void {
    setDraftShiftCounts(
      shiftCounts.map((count, index) => (index === jobIndex ? nextCount : count)),
    );
  }

  function getTip(): string {
    if (unassignedCount > 0) {
      return t`${plural(unassignedCount, { one: '# shift', other: '# shifts' })} to place. Can you pay the ${bills} of bills in any weather?`;
    }
    const meanPayCents = sumBy(scenarios, (scenario) => scenario.payCents) / SCENARIO_COUNT;
    const meanPay = formatRoundedDollars(meanPayCents);
    return t`I did the sum. On average, this mix pays about ${meanPay}.`;
  }

  function renderJob(job: Job, jobIndex: number): ReactNode {
    const shiftCount = getItemAt(shiftCounts, jobIndex);
    const isAvailable = isJobAvailable(observation, job);
    const assetTitle = level.assets.find((asset) => asset.id === job.requiredAssetId)?.title ?? '';
    return (
      <JobStall
        key={job.title}
        job={job}
        enamel={isAvailable ? getItemAt(JOB_ENAMELS, jobIndex) : ENAMELS.slate}
        shiftCount={shiftCount}
        isAvailable={isAvailable}
      >
        <Text variant="caption" align="center">
          {isAvailable
            ? t`${plural(shiftCount, { one: '# shift', other: '# shifts' })}`
            : t`${assetTitle} is broken`}
        </Text>
        {isAvailable && (
          <Stepper
            label={job.title}
            value={shiftCount}
            maximum={shiftCount + unassignedCount}
            onChange={(nextCount) => changeShiftCount(jobIndex, nextCount)}
          />
        )}
      </JobStall>
    );
  }

  return (
    <SceneLayout
      scene={
        <>
          <SeasonStatus observation={observation} />
          <Row gap="none" align="stretch" wrap style={{ gap: 2 }}>
            {level.jobs.map(renderJob)}
          </Row>
        </>
      }
      controls={
        <>
          <CoachTip speaker="theo" text={getTip()} />
          <ForecastChart
            title={t`Your pay (bills are ${bills})`}
            forecast={forecast}
            results={scenarios.map(({ payCents, billsCents }) => ({
              amountCents: payCents,
              status: payCents < billsCents ? 'negative' : 'positive',
            }))}
            verdict={
              lowPayCount > 0
                ? { label: t`Short: ${lowPayCount} in ${SCENARIO_COUNT}`, status: 'negative' }
                : { label: t`Enough in all ${SCENARIO_COUNT}`, status: 'positive' }
            }
          />
          <Button
            label={t`Book the shifts`}
            isDisabled={unassignedCount > 0}
            onPress={() => onMove({ type: 'work', shiftCounts })}
          />
        </>
      }
    />
  );
}
