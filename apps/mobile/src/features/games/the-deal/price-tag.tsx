import { t } from '@lingui/core/macro';
import { getItemById } from '@money-quests/rules/collections';
import {
  getAdvertisedCents,
  getLowestQuoteCents,
  getQuoteCents,
  isFinanced,
  type DealObservation,
  type SellerId,
} from '@money-quests/rules/games/the-deal';
import { formatDollars } from '@money-quests/rules/money';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { AnimatedView } from '@/ui/animated-view';
import { useKeyframeStyle } from '@/ui/motion';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { BORDER_WIDTH, ENAMELS, PAINT, RADIUS } from '@/ui/tokens';

const FOUR_DIGIT_CENTS = 100_000;

const SWING_KEYFRAMES: CSSAnimationKeyframes = {
  from: { transform: [{ rotate: '16deg' }] },
  '35%': { transform: [{ rotate: '-11deg' }] },
  '70%': { transform: [{ rotate: '5deg' }] },
  to: { transform: [{ rotate: '0deg' }] },
};

export interface PriceTagContent {
  amountCents: number;
  caption: string;
}

export function getPriceTagContent(
  observation: DealObservation,
  sellerId: SellerId,
): PriceTagContent {
  const { purchase, purchaseIndex, offers, receipts } = observation;
  const receipt = receipts[purchaseIndex];
  if (receipt) {
    return {
      amountCents: getLowestQuoteCents(getItemById(receipt.finalOffers, sellerId)),
      caption: t`lowest`,
    };
  }
  const offer = getItemById(offers, sellerId);
  if (offer.isInspected) return { amountCents: getQuoteCents(offer), caption: t`in all` };
  return {
    amountCents: getAdvertisedCents(purchase, offer),
    caption: isFinanced(purchase) ? t`a month*` : t`today only*`,
  };
}

/** Swings when `amountCents` changes, and shows the previous amount struck through. */
export function PriceTag({
  amountCents,
  caption,
  isHighlighted,
}: PriceTagContent & { isHighlighted: boolean }): ReactNode {
  const isWide = useIsWideLayout();
  const swingStyle = useKeyframeStyle(SWING_KEYFRAMES, { durationMs: 600 });
  const [history, setHistory] = useState({ amountCents, previousText: '' });
  if (history.amountCents !== amountCents)
    setHistory({ amountCents, previousText: formatDollars(history.amountCents) });

  const narrowAmountStyle =
    amountCents < FOUR_DIGIT_CENTS ? styles.narrowAmount : styles.narrowLongAmount;
  return (
    <AnimatedView key={amountCents} style={[styles.container, swingStyle]}>
      <View style={styles.string} />
      <View style={[styles.tag, isWide && styles.wideTag, isHighlighted && styles.highlighted]}>
        {history.previousText ? (
          <Text aria-hidden variant="caption" color={ENAMELS.red.shade} style={styles.struck}>
            {history.previousText}
          </Text>
        ) : null}
        <Text
          variant="title"
          align="center"
          color={PAINT.ink}
          style={[styles.amount, !isWide && narrowAmountStyle]}
        >
          {formatDollars(amountCents)}
        </Text>
        <Text variant="caption" color={PAINT.ink} align="center">
          {caption}
        </Text>
      </View>
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', transformOrigin: 'top' },
  string: { width: BORDER_WIDTH, height: 4, backgroundColor: PAINT.ink },
  tag: {
    minWidth: 78,
    maxWidth: '100%',
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: BORDER_WIDTH,
    borderColor: PAINT.ink,
    borderRadius: RADIUS.small,
    borderTopLeftRadius: 18,
    borderTopRightRadius: 18,
    backgroundColor: PAINT.cream,
  },
  wideTag: { minWidth: 132, minHeight: 70 },
  highlighted: { backgroundColor: PAINT.gold },
  amount: { maxWidth: '100%' },
  narrowAmount: { fontSize: 16, lineHeight: 20 },
  narrowLongAmount: { fontSize: 13, lineHeight: 20 },
  struck: { textDecorationLine: 'line-through' },
});
