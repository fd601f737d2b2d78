import { useLingui } from '@lingui/react/macro';
import type { BucketPlan } from '@money-quests/rules/budget';
import { useMemo, type ReactNode } from 'react';
import { Chart, type ChartOption } from '@/platform/chart';
import { useColors, useIsWideLayout } from '@/ui/theme';
import { BORDER_WIDTH, ENAMELS, SPACING, TEXT_VARIANTS } from '@/ui/tokens';
import { BUCKET_APPEARANCES } from '../bucket-appearances';

const HEIGHTS = { narrow: 76, wide: 180 };
const LABEL_HEIGHT = TEXT_VARIANTS.caption.lineHeight + SPACING.xs;

export function PlanChart({ plan }: { plan: BucketPlan[] }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const isWide = useIsWideLayout();
  const targetLabel = t`Plan`;
  const actualLabel = t`You`;

  const option = useMemo((): ChartOption => {
    const barStyle = {
      borderColor: colors.border,
      borderWidth: BORDER_WIDTH,
      borderRadius: [4, 4, 0, 0],
    };
    const label = { show: true, position: 'top', color: colors.textMuted, fontSize: 12 } as const;
    return {
      grid: { left: 0, right: 0, top: LABEL_HEIGHT, bottom: BORDER_WIDTH },
      xAxis: {
        type: 'category',
        data: plan.map(({ bucket }) => bucket),
        axisLabel: { show: false },
        axisLine: { lineStyle: { color: colors.border, width: BORDER_WIDTH } },
      },
      yAxis: { show: false, max: 'dataMax' },
      series: [
        {
          type: 'bar',
          barGap: '15%',
          label: { ...label, formatter: targetLabel },
          itemStyle: { ...barStyle, borderType: 'dashed', color: colors.background },
          data: plan.map(({ targetPercent }) => targetPercent),
        },
        {
          type: 'bar',
          label: { ...label, formatter: actualLabel },
          data: plan.map(({ bucket, actualPercent }) => ({
            value: actualPercent,
            itemStyle: { ...barStyle, color: ENAMELS[BUCKET_APPEARANCES[bucket].enamel].base },
          })),
        },
      ],
    };
  }, [plan, colors, targetLabel, actualLabel]);

  return (
    <Chart
      label={t`Bar chart of planned and actual needs, wants and savings`}
      option={option}
      height={isWide ? HEIGHTS.wide : HEIGHTS.narrow}
    />
  );
}
