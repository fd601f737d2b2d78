import { memo, type ReactNode } from 'react';
import { G, Path, Svg } from '@/platform/svg-elements';
import type { Drawing } from './shapes';

const LAYER_STYLE = { position: 'absolute', top: 0, left: 0 } as const;

/** Memoized, so that a changed drawing renders only its changed groups again. */
const DrawingItems = memo(({ drawing }: { drawing: Drawing }): ReactNode => {
  return drawing.map((item, index) =>
    'children' in item ? (
      <G key={index} transform={item.transform}>
        <DrawingItems drawing={item.children} />
      </G>
    ) : (
      <Path key={index} {...item} />
    ),
  );
});

export interface DrawingLayerProps {
  drawing: Drawing;
  viewBox: string;
  preserveAspectRatio?: string;
}

/** Covers its parent View with `drawing`. */
export function DrawingLayer({ drawing, ...svgProps }: DrawingLayerProps): ReactNode {
  return (
    <Svg
      {...svgProps}
      width="100%"
      height="100%"
      strokeLinecap="round"
      strokeLinejoin="round"
      style={LAYER_STYLE}
    >
      <DrawingItems drawing={drawing} />
    </Svg>
  );
}
