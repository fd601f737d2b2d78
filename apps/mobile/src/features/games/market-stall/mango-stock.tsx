import { createRange } from '@money-quests/rules/collections';
import { CRATE_SIZE, SALES_DURATION_MS } from '@money-quests/rules/games/market-stall';
import { memo, useMemo, type ReactNode } from 'react';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import type { Drawing } from '@/ui/drawing/shapes';
import { useKeyframeStyle } from '@/ui/motion';
import { DURATION_MS } from '@/ui/tokens';
import { Sprite, useSceneScale, type SceneRect } from '../scaled-scene';
import { getBuyerPosition } from './buyer-queue';
import { CRATE, FLIES, MANGOES } from './market-art';

const CRATES_PER_ROW = 3;
const AGEING_DELAY_MS = SALES_DURATION_MS - DURATION_MS.slow;
const LAST_SALE_DELAY_MS = AGEING_DELAY_MS - DURATION_MS.slow;

const DROP_KEYFRAMES: CSSAnimationKeyframes = {
  from: { opacity: 0, transform: [{ translateY: -22 }] },
};
const FADE_KEYFRAMES: CSSAnimationKeyframes = { from: { opacity: 0 } };

function getCrateRect(crateIndex: number): SceneRect {
  const x = 10 + (crateIndex % CRATES_PER_ROW) * 54.5;
  return { x, y: 111 + Math.floor(crateIndex / CRATES_PER_ROW) * 28, width: 53, height: 12 };
}

function getMangoRect(index: number): SceneRect {
  const { x, y } = getCrateRect(Math.floor(index / CRATE_SIZE));
  return { x: x + (index % CRATE_SIZE) * 9.7, y: y - 14.5, width: 14, height: 18 };
}

interface MangoProps {
  index: number;
  drawing: Drawing;
}

const StockedMango = memo(function StockedMango({ index, drawing }: MangoProps): ReactNode {
  const style = useKeyframeStyle(DROP_KEYFRAMES, { delayMs: (index % CRATE_SIZE) * 30 });
  return <Sprite {...getMangoRect(index)} drawing={drawing} style={style} />;
});

/** Rests with the buyer of the same index, and animates there from its crate. */
function SoldMango({ index, drawing, delayMs }: MangoProps & { delayMs: number }): ReactNode {
  const scale = useSceneScale();
  const crateRect = getMangoRect(index);
  const buyer = getBuyerPosition(index);
  const rect = { ...crateRect, x: buyer.x - 1, y: buyer.y + 16 };
  const offsetX = (crateRect.x - rect.x) * scale;
  const offsetY = (crateRect.y - rect.y) * scale;
  const keyframes = useMemo(
    (): CSSAnimationKeyframes => ({
      from: { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale: 1 }] },
      '50%': {
        transform: [{ translateX: offsetX / 2 }, { translateY: -55 * scale }, { scale: 1.4 }],
      },
    }),
    [offsetX, offsetY, scale],
  );
  const animationStyle = useKeyframeStyle(keyframes, { durationMs: DURATION_MS.slow, delayMs });
  const transform = [{ translateX: 0 }, { translateY: 0 }, { scale: 0.65 }];
  return <Sprite {...rect} drawing={drawing} style={[{ transform }, animationStyle]} />;
}

interface MangoStockProps {
  stockCount: number;
  ripeCount: number;
  /** Null until the stall has opened. */
  soldCount: number | null;
}

/** Ripe mangoes have the lowest indexes, because they sell first. */
export function MangoStock({ stockCount, ripeCount, soldCount }: MangoStockProps): ReactNode {
  const ageingStyle = useKeyframeStyle(FADE_KEYFRAMES, {
    durationMs: DURATION_MS.slow,
    delayMs: AGEING_DELAY_MS,
  });
  const soldIndexes = createRange(soldCount ?? 0);
  const unsoldIndexes = createRange(stockCount).slice(soldIndexes.length);
  const getDrawing = (index: number): Drawing => (index < ripeCount ? MANGOES.ripe : MANGOES.fresh);
  return (
    <>
      {unsoldIndexes.map((index) => (
        <StockedMango key={index} index={index} drawing={getDrawing(index)} />
      ))}
      {soldCount !== null &&
        unsoldIndexes.map((index) => (
          <Sprite
            key={index}
            {...getMangoRect(index)}
            drawing={index < ripeCount ? MANGOES.spoiled : MANGOES.ripe}
            style={ageingStyle}
          />
        ))}
      {createRange(Math.ceil(stockCount / CRATE_SIZE)).map((crateIndex) => (
        <Sprite key={crateIndex} {...getCrateRect(crateIndex)} drawing={CRATE} />
      ))}
      {soldCount !== null && soldCount < ripeCount && (
        <Sprite {...getMangoRect(soldCount)} width={44} drawing={FLIES} style={ageingStyle} />
      )}
      {soldIndexes.map((index) => (
        <SoldMango
          key={index}
          index={index}
          drawing={getDrawing(index)}
          delayMs={(index * LAST_SALE_DELAY_MS) / soldIndexes.length}
        />
      ))}
    </>
  );
}
