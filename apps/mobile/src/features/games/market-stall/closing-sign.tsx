import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  countLateBills,
  getFinalWorthCents,
  sumBills,
  type MarketStallObservation,
} from '@money-quests/rules/games/market-stall';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { Appear } from '@/ui/appear';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { useAnnouncement } from '@/ui/use-announcement';

export function ClosingSign({ ending }: { ending: MarketStallObservation }): ReactNode {
  const { t } = useLingui();
  const worth = formatDollars(getFinalWorthCents(ending));
  const title = t`You close on ${worth}`;
  const lateBillCount = countLateBills(ending);
  const paidCents = sumBills(ending.reports.flatMap((report) => report.paidBills));
  const paid = formatDollars(paidCents);
  const profit = formatDollars(ending.cashCents + paidCents - ending.level.initialCashCents);
  useAnnouncement(title);
  return (
    <Appear effect="pop">
      <Sign enamel="green" gap="none" align="center">
        <Text variant="title" headingLevel={2} align="center">
          {title}
        </Text>
        <Text
          variant="small"
          align="center"
        >{t`You made ${profit} and paid ${paid} in bills.`}</Text>
        <Text variant="small" align="center">
          {plural(lateBillCount, {
            0: 'Every bill was on time.',
            one: '# bill was late.',
            other: '# bills were late.',
          })}
        </Text>
      </Sign>
    </Appear>
  );
}
