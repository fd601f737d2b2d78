import { useLingui } from '@lingui/react/macro';
import {
  getTotalBalanceCents,
  sumCharges,
  type HydraObservation,
} from '@money-quests/rules/games/debt-hydra';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { Appear } from '@/ui/appear';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';

export function FinalSummary({ observation }: { observation: HydraObservation }): ReactNode {
  const { t } = useLingui();
  const balanceCents = getTotalBalanceCents(observation);
  const { interestCents, feeCents } = sumCharges(observation.charges);
  const balance = formatDollars(balanceCents);
  const interest = formatDollars(interestCents);
  const fees = formatDollars(feeCents);
  return (
    <Appear effect="pop">
      <Sign enamel={balanceCents === 0 ? 'green' : 'plum'} align="center">
        <Text variant="title" align="center">
          {balanceCents === 0 ? t`Debt free!` : t`${balance} to go`}
        </Text>
        <Text
          variant="small"
          align="center"
        >{t`The Hydra ate ${interest} in interest and ${fees} in fees.`}</Text>
      </Sign>
    </Appear>
  );
}
