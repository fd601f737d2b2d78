import { useLingui } from '@lingui/react/macro';
import { createRange } from '@money-quests/rules/collections';
import {
  PAYMENT_INCREMENT_CENTS,
  type HydraObservation,
} from '@money-quests/rules/games/debt-hydra';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedView } from '@/ui/animated-view';
import { Appear } from '@/ui/appear';
import { Coin } from '@/ui/coin';
import { Illustration } from '@/ui/drawing/illustration';
import { Column, Row } from '@/ui/layout';
import { useTransitionStyle } from '@/ui/motion';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { BORDER_WIDTH, DURATION_MS, PAINT, RADIUS, SPACING } from '@/ui/tokens';
import { LearnerPortrait } from '../learner-portrait';
import { CANNON_ART, CANNON_VIEW_BOX, CHEST_ART, CHEST_VIEW_BOX } from './art/harbour';
import { FlyingCoin, type Offset } from './flying-coin';

const MAX_DRAWN_COINS = 10;

function CashDisplay({ cashCents }: { cashCents: number }): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWideLayout();
  const cash = formatDollars(cashCents);
  const coinCount = Math.min(MAX_DRAWN_COINS, Math.ceil(cashCents / PAYMENT_INCREMENT_CENTS));
  const coinSize = isWide ? 28 : 20;
  return (
    <Column gap="none" fill>
      <Text
        variant={isWide ? 'heading' : 'smallStrong'}
        color={PAINT.cream}
      >{t`Chest: ${cash}`}</Text>
      <Row gap="none" style={{ height: coinSize }}>
        {createRange(coinCount).map((index) => (
          <Appear
            key={index}
            effect="pop"
            delayMs={30 * index}
            style={!isWide && styles.overlappedCoin}
          >
            <Coin size={coinSize} />
          </Appear>
        ))}
      </Row>
    </Column>
  );
}

interface PierProps {
  observation: HydraObservation;
  /** From the cannon to each head that the last move paid. */
  shotOffsets: Offset[];
}

export function Pier({ observation, shotOffsets }: PierProps): ReactNode {
  const { t } = useLingui();
  const transitionStyle = useTransitionStyle('transform', DURATION_MS.fast);
  const { cashCents, nextBill } = observation;
  const isWide = useIsWideLayout();
  const aimOffset = shotOffsets.at(-1);
  const angleRadians = aimOffset ? Math.atan2(aimOffset.x, -aimOffset.y) : 0;
  return (
    <Row gap="xs" style={styles.pier}>
      <Row fill>
        {isWide && (
          <Illustration drawing={CHEST_ART} viewBox={CHEST_VIEW_BOX} style={styles.chest} />
        )}
        <CashDisplay cashCents={cashCents} />
      </Row>
      <View>
        {shotOffsets.map((offset, index) => (
          <FlyingCoin key={`${cashCents}-${index}`} {...offset} />
        ))}
        <AnimatedView style={[{ transform: [{ rotate: `${angleRadians}rad` }] }, transitionStyle]}>
          <Illustration drawing={CANNON_ART} viewBox={CANNON_VIEW_BOX} style={styles.cannon} />
        </AnimatedView>
      </View>
      <Row fill>
        {nextBill ? (
          <Appear effect="shake" style={styles.bill}>
            <Text variant="caption" color={PAINT.ink}>{t`Next month`}</Text>
            <Text
              variant="caption"
              color={PAINT.ink}
            >{`${nextBill.title} ${formatDollars(nextBill.costCents)}`}</Text>
          </Appear>
        ) : (
          <LearnerPortrait expression={aimOffset ? 'excited' : 'thinking'} size={40} />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  pier: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderTopWidth: 4,
    borderColor: PAINT.wood,
    backgroundColor: PAINT.woodShade,
  },
  overlappedCoin: { marginRight: -10 },
  chest: { width: 84, height: 72, marginTop: -22 },
  cannon: { width: 48, height: 56, marginTop: -10 },
  bill: {
    flexShrink: 1,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.small,
    borderWidth: BORDER_WIDTH,
    borderColor: PAINT.ink,
    backgroundColor: PAINT.gold,
  },
});
