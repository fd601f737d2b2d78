import { useLingui } from '@lingui/react/macro';
import type { BucketPlan } from '@money-quests/rules/budget';
import type { CurrencyCode } from '@money-quests/rules/money';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useFontScale } from '@/ui/font-scale';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { LinkRow } from '@/ui/link-row';
import { Panel } from '@/ui/panel';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { BUCKET_APPEARANCES } from '../bucket-appearances';
import { formatMoney } from '../format';
import type { MonthReport } from '../queries';
import { getEntryHref } from '../routes';
import { PlanChart } from './plan-chart';

const MIN_COLUMN_WIDTH = 80;

/** Lets a long amount wrap between the currency code and the number. */
function allowLineBreak(amount: string): string {
  return amount.replace(/(?<!\d)\s|\s(?!\d)/g, ' ');
}

function BucketFigures({
  plan,
  currency,
}: {
  plan: BucketPlan;
  currency: CurrencyCode;
}): ReactNode {
  const { t } = useLingui();
  const fontScale = useFontScale();
  const { actualPercent, targetPercent } = plan;
  const { icon, pluralLabel } = BUCKET_APPEARANCES[plan.bucket];
  const bucketName = t(pluralLabel);
  const actualAmount = formatMoney(plan.actualCents, currency);
  const targetAmount = formatMoney(plan.targetCents, currency);
  return (
    <Column
      accessible
      role="group"
      aria-label={t`${bucketName}: ${actualPercent}% of income, target ${targetPercent}%. ${actualAmount} of ${targetAmount}.`}
      gap="none"
      align="center"
      style={{ flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale }}
    >
      <Row gap="xs">
        <Icon icon={icon} size={14} />
        <Text variant="smallStrong">{bucketName}</Text>
      </Row>
      <Text variant="heading">{`${actualPercent}%`}</Text>
      <Text variant="caption" align="center">
        {allowLineBreak(actualAmount)}
      </Text>
      <Text
        variant="caption"
        tone="textMuted"
        align="center"
        style={{ marginTop: SPACING.xs }}
      >{t`Plan ${targetPercent}%`}</Text>
      <Text variant="caption" tone="textMuted" align="center">
        {allowLineBreak(targetAmount)}
      </Text>
    </Column>
  );
}

export function PlanPanel({ report: { plan, currency } }: { report: MonthReport }): ReactNode {
  const { t } = useLingui();
  if (plan === null) {
    return (
      <Panel>
        <LinkRow
          icon={ChartColumn}
          label={t`Add income to see your plan`}
          description={t`50% for needs, 30% for wants, 20% for savings.`}
          onPress={() => router.navigate(getEntryHref({ type: 'income' }))}
        />
      </Panel>
    );
  }

  const areNeedsOverTarget = plan.some(
    ({ bucket, actualPercent, targetPercent }) =>
      bucket === 'need' && actualPercent > targetPercent,
  );
  return (
    <Section title={t`Your 50-30-20`}>
      <PlanChart plan={plan} />
      <Row gap="xs" align="flex-start" wrap>
        {plan.map((bucketPlan) => (
          <BucketFigures key={bucketPlan.bucket} plan={bucketPlan} currency={currency} />
        ))}
      </Row>
      {areNeedsOverTarget && (
        <Text variant="small" tone="textMuted" align="center">
          {t`Needs come first, and often take more than half. 50-30-20 is only a starting point.`}
        </Text>
      )}
    </Section>
  );
}
