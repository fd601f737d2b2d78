import type { BarSeriesOption, PieSeriesOption } from 'echarts/charts';
import type { GridComponentOption } from 'echarts/components';
import { init, use as registerParts, type ComposeOption, type ECharts } from 'echarts/core';
// Metro does not tree-shake `echarts/charts`. Each of these entry points registers one part.
import 'echarts/lib/chart/bar';
import 'echarts/lib/chart/pie';
import 'echarts/lib/component/gridSimple';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsMotionReduced } from '@/ui/motion';
import { DURATION_MS } from '@/ui/tokens';
import { SvgChart, SVGRenderer } from './chart-surface';
import { FONT_FAMILIES } from './fonts';

registerParts([SVGRenderer]);

export type ChartOption = ComposeOption<BarSeriesOption | PieSeriesOption | GridComponentOption>;

export interface ChartProps {
  /** The accessible name. Show the same figures as text next to the chart. */
  label: string;
  /** Memoize it: each new object redraws the chart. */
  option: ChartOption;
  height: number;
}

export default function ChartView({ label, option, height }: ChartProps): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const surfaceRef = useRef<HTMLElement>(null);
  const chartRef = useRef<ECharts>(null);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    if (width === 0) return;
    const chart = init(surfaceRef.current, null, { renderer: 'svg', width, height });
    chartRef.current = chart;
    return () => {
      chartRef.current = null;
      chart.dispose();
    };
  }, [width, height]);

  useEffect(() => {
    chartRef.current?.setOption({
      animation: !isMotionReduced,
      animationDuration: DURATION_MS.slow,
      textStyle: { fontFamily: FONT_FAMILIES.regular },
      ...option,
    });
  }, [option, isMotionReduced, width, height]);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(Math.floor(event.nativeEvent.layout.width))}
      style={{ height, overflow: 'hidden', pointerEvents: 'none' }}
    >
      <SvgChart ref={surfaceRef} handleGesture={false} />
    </View>
  );
}
