import { createRange, getItemAt } from '@money-quests/rules/collections';
import { memo, useMemo, type ReactNode } from 'react';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { SKINS } from '@/features/avatar/art/bodies';
import { getCirclePath } from '@/ui/drawing/paths';
import { drawFill, drawLine, drawShape, type Drawing } from '@/ui/drawing/shapes';
import { useKeyframeStyle } from '@/ui/motion';
import { ENAMELS, PAINT } from '@/ui/tokens';
import { Sprite } from '../scaled-scene';

const ROW_COUNT = 3;
const SKIN_COLORS = Object.values(SKINS).map((skin) => skin.base);
const SHIRT_COLORS = [
  PAINT.coral,
  PAINT.sea,
  PAINT.lilac,
  PAINT.leaf,
  ENAMELS.blue.base,
  PAINT.orange,
  PAINT.white,
];
const HEADWEAR = [
  drawShape('M4 11a7 7.5 0 0 1 14 0q-6-1-9-3q-1 2-5 3z', PAINT.ink, 1),
  drawShape('M1 9h20l-4-2q-1-5-6-5t-6 5z', PAINT.gold, 1),
  drawShape(`M4 10a7 6 0 0 1 14 1l-4-3z${getCirclePath(16, 4, 3)}`, PAINT.woodShade, 1),
  drawShape('M1 9h17a7 6.5 0 0 0-13.5-2z', ENAMELS.red.base, 1),
  drawShape('M4 10a7 6 0 0 1 14 0l1 8l-4-2V8z', PAINT.stone, 1),
];

const ARRIVAL_KEYFRAMES: CSSAnimationKeyframes = {
  from: { opacity: 0, transform: [{ translateX: 28 }, { translateY: 0 }] },
  '60%': { opacity: 1, transform: [{ translateX: 8 }, { translateY: -4 }] },
};

/** The queue fills column by column, starting at the stall. */
export function getBuyerPosition(index: number): { x: number; y: number } {
  const rowIndex = index % ROW_COUNT;
  return {
    x: 180 + Math.floor(index / ROW_COUNT) * 13 + (rowIndex % 2) * 6,
    y: 119 - rowIndex * 16,
  };
}

function drawBuyer(variant: number, isUnserved: boolean): Drawing {
  return [
    drawLine('M8 29v5h-2M14 29v5h-2'),
    drawShape(
      'M4 30v-6q0-7 7-7t7 7v6z',
      getItemAt(SHIRT_COLORS, variant % SHIRT_COLORS.length),
      1.3,
    ),
    drawShape(
      getCirclePath(11, 11.5, 7),
      getItemAt(SKIN_COLORS, variant % SKIN_COLORS.length),
      1.3,
    ),
    getItemAt(HEADWEAR, variant % HEADWEAR.length),
    drawFill(getCirclePath(7.5, 12, 1) + getCirclePath(12, 12, 1), PAINT.ink),
    drawLine(isUnserved ? 'M8 16q2-2.5 4 0' : 'M8 14.8q2 2 4 0', PAINT.ink, 1),
  ];
}

interface BuyerProps {
  index: number;
  variant: number;
  isUnserved: boolean;
}

const Buyer = memo(function Buyer({ index, variant, isUnserved }: BuyerProps): ReactNode {
  const drawing = useMemo(() => drawBuyer(variant, isUnserved), [variant, isUnserved]);
  const style = useKeyframeStyle(ARRIVAL_KEYFRAMES, { delayMs: index * 12 });
  return (
    <Sprite {...getBuyerPosition(index)} width={22} height={36} drawing={drawing} style={style} />
  );
});

interface BuyerQueueProps {
  dayIndex: number;
  buyerCount: number;
  /** The last buyers in the queue, who get no mango. */
  unservedCount: number;
}

export function BuyerQueue({ dayIndex, buyerCount, unservedCount }: BuyerQueueProps): ReactNode {
  const backToFrontIndexes = createRange(buyerCount).sort(
    (left, right) => getBuyerPosition(left).y - getBuyerPosition(right).y,
  );
  return backToFrontIndexes.map((index) => (
    <Buyer
      key={index}
      index={index}
      variant={index + dayIndex * 11}
      isUnserved={index >= buyerCount - unservedCount}
    />
  ));
}
