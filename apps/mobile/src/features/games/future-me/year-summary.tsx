import { useLingui } from '@lingui/react/macro';
import {
  countFutureSmiles,
  getSavingsCents,
  LEFTOVER_CENTS_PER_SMILE,
  listMetGoals,
  type FutureMeObservation,
} from '@money-quests/rules/games/future-me';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { Appear } from '@/ui/appear';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { formatSmileCount, formatWholeDollars } from './future-me-text';

export function YearSummary({ ending }: { ending: FutureMeObservation }): ReactNode {
  const { t } = useLingui();
  const smiles = formatSmileCount(ending.presentSmileCount + countFutureSmiles(ending));
  const metGoalCount = listMetGoals(ending.goals).length;
  const goalCount = ending.goals.length;
  const interest = formatDollars(ending.interestCents);
  const leftover = formatWholeDollars(getSavingsCents(ending.balancesCents));
  const smilePrice = formatDollars(LEFTOVER_CENTS_PER_SMILE);
  return (
    <Appear effect="pop">
      <Sign enamel="green" align="center">
        <Text variant="title" headingLevel={2} align="center">{t`${smiles} in all`}</Text>
        <Text variant="small" align="center">
          {t`You met ${metGoalCount} of ${goalCount} goals and earned ${interest} in interest. ${leftover} is left, and each ${smilePrice} of it adds a smile.`}
        </Text>
      </Sign>
    </Appear>
  );
}
