import { t } from '@lingui/core/macro';
import {
  COMPARISON_MONTHS,
  findRivalQuote,
  isFinanced,
  isOfferOpen,
  type DealObservation,
  type Offer,
} from '@money-quests/rules/games/the-deal';

function getFirstPurchaseTip(offer: Offer): string {
  if (!offer.isInspected) return t`Each thing you try takes a turn. Start with the small print.`;
  if (offer.fee?.status === 'undisputed')
    return t`Challenge a silly fee and it goes. Real costs stay.`;
  return {
    large: t`A grin means lots of room. A push is safe. Bold is a gamble.`,
    small: t`Thinking means a little room. Only a nudge is safe.`,
    none: t`Sweating means no room left. Does it beat plan B?`,
  }[offer.margin];
}

function getFirstLevelTip({ purchaseIndex, offers }: DealObservation, offer: Offer): string | null {
  if (purchaseIndex === 0) return getFirstPurchaseTip(offer);
  if (purchaseIndex === 2) return t`Some days every shop costs too much. Keep an eye on plan B.`;
  if (purchaseIndex > 2) return null;
  if (offers.some(({ isInspected }) => !isInspected))
    return t`Read the small print in both shops. Each gives you a quote.`;
  if (!findRivalQuote(offers, offer))
    return t`The best quote so far. Is the other seller still grinning?`;
  return offer.margin === 'large'
    ? t`Show the cheaper quote. It can do the work of many nudges.`
    : null;
}

function getFinancingTip({ offers }: DealObservation, offer: Offer): string {
  if (!offer.isInspected) return t`So little a month! But for how many months?`;
  const { advertisedMonths } = offer;
  return offers.every(({ isInspected }) => isInspected)
    ? t`APR is the yearly interest. Cut the price, and the interest falls too.`
    : t`That ad was for ${advertisedMonths} months. To compare, tags show a ${COMPARISON_MONTHS}-month total.`;
}

export function getTip(observation: DealObservation, offer: Offer): string | null {
  const { level, purchase, purchaseIndex, remainingTurnCount } = observation;
  if (!isOfferOpen(offer)) return t`Two refusals and the shop closes. There is always plan B.`;
  if (remainingTurnCount === 0)
    return t`Closing time. Take the best deal on the street, or walk away.`;
  if (level.number === 1) return getFirstLevelTip(observation, offer);
  if (purchaseIndex > 0) return null;
  if (!isFinanced(purchase))
    return level.keepsUnusedTurns ? t`A turn saved here is worth more on a bigger buy.` : null;
  return getFinancingTip(observation, offer);
}
