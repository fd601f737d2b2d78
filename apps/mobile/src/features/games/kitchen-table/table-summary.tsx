import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  getGoalShortfallCents,
  getUnpaidCents,
  type KitchenTableObservation,
} from '@money-quests/rules/games/kitchen-table';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { Appear } from '@/ui/appear';
import { FocusTarget } from '@/ui/focus-target';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';

export function TableSummary({ observation }: { observation: KitchenTableObservation }): ReactNode {
  const { t } = useLingui();
  const { heardWorries } = observation.counts;
  const unpaidCents = getUnpaidCents(observation);
  const shortfallCents = getGoalShortfallCents(observation);
  const unpaid = formatDollars(unpaidCents);
  const shortfall = formatDollars(shortfallCents);
  return (
    <Appear effect="pop">
      <FocusTarget>
        <Sign enamel={unpaidCents === 0 ? 'green' : 'slate'} align="center">
          <Text variant="title" headingLevel={2} align="center">
            {unpaidCents === 0 ? t`Every bill paid` : t`${unpaid} still to find`}
          </Text>
          <Text
            variant="small"
            align="center"
          >{t`You heard ${plural(heardWorries, { one: '# worry', other: '# worries' })}.`}</Text>
          <Text variant="small" align="center">
            {shortfallCents === 0
              ? t`Your own goal is safe.`
              : t`Your own goal is ${shortfall} behind.`}
          </Text>
          {unpaidCents > 0 && (
            <Text
              variant="small"
              align="center"
            >{t`Nana will take the rest to Samira. It is not yours to carry.`}</Text>
          )}
        </Sign>
      </FocusTarget>
    </Appear>
  );
}
