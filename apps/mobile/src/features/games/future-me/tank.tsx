import { createRange } from '@money-quests/rules/collections';
import type { AccountId } from '@money-quests/rules/games/future-me';
import { memo, type ReactNode } from 'react';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { AnimatedView } from '@/ui/animated-view';
import { Coin } from '@/ui/coin';
import { useKeyframeStyle, useTransitionStyle } from '@/ui/motion';
import { DURATION_MS, PAINT } from '@/ui/tokens';
import { Sprite, useSceneScale } from '../scaled-scene';
import { ACCOUNT_ENAMELS, TANK_FRONTS, TANK_SIZE, TANK_TOP, VALVE_WHEEL } from './machine-art';

const CAPACITIES_CENTS: Record<AccountId, number> = { pocket: 8000, easy: 18_000, locked: 44_000 };
const VALVE_DEGREES_PER_PERCENT = 4.5;
const PERCENT_PER_COIN = 10;

function getFillRatio(accountId: AccountId, cents: number): number {
  return Math.min(1, cents / CAPACITIES_CENTS[accountId]);
}

/** Returns the scene y coordinate of the liquid's surface at a balance of `cents`. */
export function getSurfaceY(accountId: AccountId, cents: number): number {
  return TANK_TOP + TANK_SIZE.height * (1 - getFillRatio(accountId, cents));
}

function FallingCoin({ centerX, index }: { centerX: number; index: number }): ReactNode {
  const scale = useSceneScale();
  const keyframes: CSSAnimationKeyframes = {
    from: { opacity: 1 },
    '80%': { opacity: 1 },
    to: { transform: [{ translateX: ((index % 3) - 1) * 12 * scale }, { translateY: 58 * scale }] },
  };
  const style = useKeyframeStyle(keyframes, { durationMs: 380, delayMs: index * 45 });
  return (
    <Sprite x={centerX - 6} y={84} width={12} height={12} style={[{ opacity: 0 }, style]}>
      <Coin size={12 * scale} />
    </Sprite>
  );
}

interface TankProps {
  accountId: AccountId;
  centerX: number;
  balanceCents: number;
  sharePercent: number;
  isReceivingPay: boolean;
}

export const Tank = memo(function Tank({
  accountId,
  centerX,
  balanceCents,
  sharePercent,
  isReceivingPay,
}: TankProps): ReactNode {
  const scale = useSceneScale();
  const liquidTransition = useTransitionStyle('height');
  const valveTransition = useTransitionStyle('transform', DURATION_MS.medium);
  const rect = { x: centerX - TANK_SIZE.width / 2, y: TANK_TOP, ...TANK_SIZE };
  const glassStyle = {
    overflow: 'hidden',
    justifyContent: 'flex-end',
    backgroundColor: ACCOUNT_ENAMELS[accountId].tint,
    borderBottomLeftRadius: 8 * scale,
    borderBottomRightRadius: 8 * scale,
  } as const;
  const liquidStyle = {
    width: '100%',
    height: `${100 * getFillRatio(accountId, balanceCents)}%`,
    borderTopWidth: 2 * scale,
    borderColor: PAINT.goldShade,
    backgroundColor: PAINT.gold,
  } as const;
  return (
    <>
      <Sprite {...rect} style={glassStyle}>
        <AnimatedView style={[liquidStyle, liquidTransition]} />
      </Sprite>
      {isReceivingPay &&
        createRange(sharePercent / PERCENT_PER_COIN).map((index) => (
          <FallingCoin key={index} centerX={centerX} index={index} />
        ))}
      <Sprite {...rect} drawing={TANK_FRONTS[accountId]} />
      {accountId !== 'pocket' && (
        <Sprite
          x={centerX - 13}
          y={60}
          width={26}
          height={26}
          drawing={VALVE_WHEEL}
          style={[
            { transform: [{ rotate: `${sharePercent * VALVE_DEGREES_PER_PERCENT}deg` }] },
            valveTransition,
          ]}
        />
      )}
    </>
  );
});
