import { useLingui } from '@lingui/react/macro';
import type { StormSeasonObservation } from '@money-quests/rules/games/storm-season';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { FocusTarget } from '@/ui/focus-target';
import { Row } from '@/ui/layout';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

/** Takes focus when a phase mounts, because the control that ended the last phase is gone. */
export function SeasonStatus({ observation }: { observation: StormSeasonObservation }): ReactNode {
  const { t } = useLingui();
  const weekNumber = observation.weekIndex + 1;
  const weekCount = observation.level.weeks.length;
  const fund = formatDollars(observation.fundCents);
  const debt = formatDollars(observation.debtCents);
  return (
    <FocusTarget>
      <Sign style={{ paddingVertical: 6, paddingHorizontal: 10 }}>
        <Row gap="none" justify="space-between" wrap style={{ columnGap: SPACING.xxl }}>
          <Text variant="caption">{t`Week ${weekNumber} of ${weekCount}`}</Text>
          <Text variant="heading" headingLevel={2}>{t`Fund ${fund}`}</Text>
          {observation.debtCents > 0 && <Text variant="caption">{t`Owe Vic ${debt}`}</Text>}
        </Row>
      </Sign>
    </FocusTarget>
  );
}
