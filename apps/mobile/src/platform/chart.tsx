import { lazy, Suspense, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ChartProps } from './chart-view';

export type { ChartOption } from './chart-view';

type ChartModule = { default: (props: ChartProps) => ReactNode };

/** Resolves to an empty component if ECharts cannot be fetched, so that the screen still works. */
function loadChart(): Promise<ChartModule> {
  return import('./chart-view').catch(() => ({ default: () => null }));
}

// In browsers, the service worker fetches this chunk in the background.
const LazyChart = lazy(loadChart);

export function Chart(props: ChartProps): ReactNode {
  return (
    <Suspense fallback={<View style={{ height: props.height }} />}>
      <LazyChart {...props} />
    </Suspense>
  );
}
