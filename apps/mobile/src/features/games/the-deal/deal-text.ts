import { t } from '@lingui/core/macro';
import { getItemById } from '@money-quests/rules/collections';
import {
  getCheckoutOffer,
  getQuoteCents,
  type DealMove,
  type DealObservation,
  type Margin,
  type SellerId,
} from '@money-quests/rules/games/the-deal';
import { formatDollars } from '@money-quests/rules/money';
import { getCharacterName } from '@/features/cast/character-names';

export function getMarginLabel(margin: Margin): string {
  return { large: t`Grinning`, small: t`Thinking`, none: t`Sweating` }[margin];
}

function describeSellerMove(
  observation: DealObservation,
  move: Extract<DealMove, { sellerId: SellerId }>,
): string {
  const seller = getCharacterName(move.sellerId);
  switch (move.type) {
    case 'inspect':
      return t`Read ${seller}'s small print`;
    case 'disputeFee':
      return t`Challenge ${seller}'s fee`;
    case 'showQuote':
      return t`Show ${seller} a cheaper quote`;
    case 'counter': {
      const discount = formatDollars(move.discountCents);
      return t`Ask ${seller} for ${discount} off`;
    }
    case 'accept': {
      const offer = getItemById(observation.offers, move.sellerId);
      const total = formatDollars(getQuoteCents(offer));
      return offer.isInspected
        ? t`Take ${seller}'s deal at ${total}`
        : t`Take ${seller}'s deal without reading it`;
    }
  }
}

export function describeMove(observation: DealObservation, move: DealMove): string {
  switch (move.type) {
    case 'sign': {
      const { months } = move;
      return move.lenderId === 'seller'
        ? t`Sign the shop's plan for ${months} months`
        : t`Use Samira's loan for ${months} months`;
    }
    case 'payCash': {
      const cost = formatDollars(getQuoteCents(getCheckoutOffer(observation)));
      return t`Pay ${cost}`;
    }
    case 'declineAll': {
      const cost = formatDollars(observation.purchase.fallback.costCents);
      return t`Walk away and pay ${cost} for plan B`;
    }
    case 'cancelCheckout':
      return t`Go back to the shops`;
    case 'nextPurchase':
      return t`Next on the list`;
    default:
      return describeSellerMove(observation, move);
  }
}
