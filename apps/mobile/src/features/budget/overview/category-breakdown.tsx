import { useLingui } from '@lingui/react/macro';
import { useMemo, type ReactNode } from 'react';
import { Chart, type ChartOption } from '@/platform/chart';
import { useTextWidth } from '@/ui/font-scale';
import { Column, Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { BORDER_WIDTH, PAINT } from '@/ui/tokens';
import { useCategoryLabel } from '../category-appearances';
import { formatMoney } from '../format';
import type { MonthReport } from '../queries';
import { CategoryTile } from './category-tile';
import { TabMessage } from './tab-message';

const CHART_HEIGHT = 150;
// Not enamels, because blue, red and green stand for the buckets.
const RANK_COLORS = [PAINT.orange, PAINT.sea, PAINT.lilac, PAINT.gold, PAINT.pink, PAINT.mint];

function getRankColor(index: number): string {
  return RANK_COLORS[index] ?? PAINT.stone;
}

export function CategoryBreakdown({ report }: { report: MonthReport }): ReactNode {
  const { t } = useLingui();
  const nameWidth = useTextWidth(100);
  const getCategoryLabel = useCategoryLabel();
  const { categoryTotals, currency } = report;
  const option = useMemo(
    (): ChartOption => ({
      series: {
        type: 'pie',
        radius: ['50%', '94%'],
        label: { show: false },
        itemStyle: { borderColor: PAINT.ink, borderWidth: BORDER_WIDTH },
        data: categoryTotals.map(({ amountCents }, index) => ({
          value: amountCents,
          itemStyle: { color: getRankColor(index) },
        })),
      },
    }),
    [categoryTotals],
  );

  if (categoryTotals.length === 0) {
    return <TabMessage message={t`Log an expense to see where this month's money went.`} />;
  }
  return (
    <Section title={t`Where it went`}>
      <Chart
        label={t`Ring chart of the categories listed next`}
        option={option}
        height={CHART_HEIGHT}
      />
      {categoryTotals.map(({ category, amountCents, percent }, index) => {
        const name = getCategoryLabel(category);
        const amount = formatMoney(amountCents, currency);
        return (
          <Row
            key={category}
            accessible
            role="group"
            aria-label={`${name}: ${amount}, ${percent}%`}
            gap="md"
            justify="flex-end"
            wrap
          >
            <CategoryTile
              category={category}
              color={PAINT.ink}
              backgroundColor={getRankColor(index)}
            />
            <Text variant="bodyStrong" style={{ flex: 1, minWidth: nameWidth }}>
              {name}
            </Text>
            <Column gap="none" align="flex-end">
              <Text variant="bodyStrong">{amount}</Text>
              <Text variant="small" tone="textMuted">{`${percent}%`}</Text>
            </Column>
          </Row>
        );
      })}
    </Section>
  );
}
