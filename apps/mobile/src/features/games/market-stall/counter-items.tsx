import { createRange } from '@money-quests/rules/collections';
import type { Order } from '@money-quests/rules/games/market-stall';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { useKeyframeStyle } from '@/ui/motion';
import { SceneText, Sprite } from '../scaled-scene';
import { CASH_TIN, COIN, IOU_SPIKE, NOTE, OVERDUE_NOTE } from './market-art';

const CENTS_PER_COIN = 1500;
const COINS_PER_ROW = 5;
const MAX_COIN_COUNT = 10;
const MAX_NOTE_COUNT = 4;

const DROP_KEYFRAMES: CSSAnimationKeyframes = {
  from: { opacity: 0, transform: [{ translateY: -30 }] },
};

export function CashTin({ cashCents }: { cashCents: number }): ReactNode {
  const style = useKeyframeStyle(DROP_KEYFRAMES);
  const coinCount = Math.min(MAX_COIN_COUNT, Math.ceil(cashCents / CENTS_PER_COIN));
  return (
    <>
      {createRange(coinCount).map((index) => {
        const rowIndex = Math.floor(index / COINS_PER_ROW);
        const x = 80 + (index % COINS_PER_ROW) * 6.5 + rowIndex * 2;
        return (
          <Sprite
            key={index}
            x={x}
            y={73 - rowIndex * 4}
            width={10}
            height={10}
            drawing={COIN}
            style={style}
          />
        );
      })}
      <Sprite x={79} y={78} width={40} height={12} drawing={CASH_TIN} />
    </>
  );
}

export function IouSpike({
  receivables,
  dayIndex,
}: {
  receivables: Order[];
  dayIndex: number;
}): ReactNode {
  const style = useKeyframeStyle(DROP_KEYFRAMES);
  return (
    <>
      <Sprite x={136} y={33} width={20} height={56} drawing={IOU_SPIKE} />
      {receivables.slice(-MAX_NOTE_COUNT).map(({ id, paymentCents, dueDayIndex }, index) => (
        <Sprite
          key={id}
          x={127}
          y={68 - index * 13}
          width={38}
          height={17}
          drawing={dueDayIndex <= dayIndex ? OVERDUE_NOTE : NOTE}
          style={style}
        >
          <SceneText fontSize={10}>{formatDollars(paymentCents)}</SceneText>
        </Sprite>
      ))}
    </>
  );
}
