import { useLingui } from '@lingui/react/macro';
import { getItemAt } from '@money-quests/rules/collections';
import type { WeekReport } from '@money-quests/rules/games/storm-season';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { SpeakerTile } from '@/features/player/speech-panel';
import { Appear } from '@/ui/appear';
import { FocusTarget } from '@/ui/focus-target';
import { Column, Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import { formatSignedChange } from '../format';
import { describeWeekResult } from './storm-season-text';
import { getWeatherName } from './weather';
import { DRAW_DURATION_MS } from './weather-layers';

export function WeekResult({ report }: { report: WeekReport }): ReactNode {
  const { t } = useLingui();
  const scenario = getItemAt(report.scenarios, report.drawnIndex);
  const isLoan = scenario.balanceCents < 0;
  useAnnouncement(getWeatherName(scenario.weatherId));
  const changes = [
    { label: t`Pay`, cents: scenario.payCents },
    { label: t`Bills`, cents: -scenario.billsCents },
    { label: t`Safety`, cents: -report.protectionCents },
    { label: t`Repairs`, cents: -scenario.repairCents },
  ].filter(({ cents }) => cents !== 0);
  const figures = [
    { label: t`Had`, value: formatDollars(report.openingFundCents) },
    ...changes.map(({ label, cents }) => ({
      label,
      value: formatSignedChange(cents, formatDollars),
    })),
    { label: t`Left`, value: formatDollars(scenario.balanceCents) },
  ];
  return (
    <FocusTarget>
      <Appear delayMs={DRAW_DURATION_MS}>
        <Panel gap="xs" style={{ padding: SPACING.sm }}>
          <Row>
            <SpeakerTile
              speaker={isLoan ? 'vic' : 'lin'}
              expression={isLoan ? 'sly' : 'happy'}
              size={36}
            />
            <Text variant="smallStrong">{describeWeekResult(report)}</Text>
          </Row>
          <Row gap="xs" justify="space-around" wrap>
            {figures.map(({ label, value }) => (
              <Column key={label} gap="none" align="center">
                <Text variant="caption" tone="textMuted">
                  {label}
                </Text>
                <Text variant="smallStrong">{value}</Text>
              </Column>
            ))}
          </Row>
        </Panel>
      </Appear>
    </FocusTarget>
  );
}
