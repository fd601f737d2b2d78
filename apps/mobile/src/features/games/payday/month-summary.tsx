import { useLingui } from '@lingui/react/macro';
import type { PaydayObservation } from '@money-quests/rules/games/payday';
import { sumBy } from '@money-quests/rules/math';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { Appear } from '@/ui/appear';
import { Column, Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { LearnerPortrait } from '../learner-portrait';
import { getMoodExpression } from './mood-bar';

const STAGGER_MS = 120;

export function MonthSummary({ observation }: { observation: PaydayObservation }): ReactNode {
  const { t } = useLingui();
  const { jarsCents, weekSummaries } = observation;
  const savings = formatDollars(jarsCents.savings);
  const bonus = formatDollars(sumBy(weekSummaries, (week) => week.savingsBonusCents));
  return (
    <>
      <Appear effect="pop">
        <Sign enamel="green" align="center">
          <Text variant="title" headingLevel={2} align="center">{t`${savings} saved`}</Text>
          <Text
            variant="small"
            align="center"
          >{t`The month is over. Nana's bonus came to ${bonus}.`}</Text>
        </Sign>
      </Appear>
      <Panel>
        <Row justify="space-around" wrap>
          {weekSummaries.map(({ mood }, index) => {
            const weekNumber = index + 1;
            return (
              <Appear key={weekNumber} effect="pop" delayMs={weekNumber * STAGGER_MS}>
                <Column accessible gap="none" align="center">
                  <LearnerPortrait expression={getMoodExpression(mood)} size={56} />
                  <Text variant="caption" tone="textMuted">{t`Week ${weekNumber}`}</Text>
                  <Text variant="caption">{t`Mood ${mood}`}</Text>
                </Column>
              </Appear>
            );
          })}
        </Row>
      </Panel>
    </>
  );
}
