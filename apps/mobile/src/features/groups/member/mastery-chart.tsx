import { useLingui } from '@lingui/react/macro';
import { CONCEPT_IDS } from '@money-quests/rules/curriculum';
import type { GroupMember } from '@money-quests/rules/groups';
import { useMemo, type ReactNode } from 'react';
import { CONCEPT_NAMES } from '@/features/quests/concept-names';
import { Chart, type ChartOption } from '@/platform/chart';
import { useColors } from '@/ui/theme';
import { BORDER_WIDTH } from '@/ui/tokens';

const CONCEPT_LABEL_WIDTH = 130;
const SCALE_HEIGHT = 22;
/** Half the width of the label "100", which is centred on the right edge. */
const SCALE_OVERHANG = 12;
const BAR_WIDTH = 10;

interface MasteryChartProps extends Pick<GroupMember, 'conceptMastery'> {
  rowHeight: number;
  hasConceptLabels: boolean;
}

/** One pair of horizontal bars per concept: solid for the best score, outlined for the first try. */
export function MasteryChart({
  conceptMastery,
  rowHeight,
  hasConceptLabels,
}: MasteryChartProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();

  const option = useMemo((): ChartOption => {
    const scores = CONCEPT_IDS.map((conceptId) => conceptMastery[conceptId]);
    const outline = { borderColor: colors.link, borderWidth: 1.5 };
    return {
      grid: {
        left: hasConceptLabels ? CONCEPT_LABEL_WIDTH : BORDER_WIDTH,
        right: SCALE_OVERHANG,
        top: SCALE_HEIGHT,
        bottom: 0,
      },
      xAxis: {
        min: 0,
        max: 100,
        interval: 50,
        position: 'top',
        axisLabel: { color: colors.textMuted, showMinLabel: false },
        splitLine: { lineStyle: { color: colors.divider } },
      },
      yAxis: {
        type: 'category',
        inverse: true,
        data: CONCEPT_IDS.map((conceptId) => t(CONCEPT_NAMES[conceptId])),
        axisLabel: { show: hasConceptLabels, color: colors.text },
        axisLine: { lineStyle: { color: colors.border, width: BORDER_WIDTH } },
      },
      series: [
        {
          type: 'bar',
          barWidth: BAR_WIDTH,
          barGap: '40%',
          itemStyle: { ...outline, color: colors.link },
          data: scores.map((score) => score?.bestScore ?? null),
        },
        {
          type: 'bar',
          barWidth: BAR_WIDTH,
          itemStyle: { ...outline, color: colors.surface },
          data: scores.map((score) => score?.firstTryScore ?? null),
        },
      ],
    };
  }, [conceptMastery, hasConceptLabels, colors, t]);

  return (
    <Chart
      label={t`Bar chart of best and first-try scores by concept`}
      option={option}
      height={SCALE_HEIGHT + rowHeight * CONCEPT_IDS.length}
    />
  );
}
