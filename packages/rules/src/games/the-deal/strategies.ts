import { findMaxBy } from '../../collections/index.ts';
import {
  findCheapestOffer,
  getAdvertisedCents,
  getCheckoutOffer,
  getQuoteCents,
  isFinanced,
  listPaymentPlans,
  TERMS_MONTHS,
} from './costs.ts';
import { DISCOUNT_INCREMENTS, isOfferOpen } from './negotiation.ts';
import type { DealMove, DealObservation, Offer, RequestMove } from './state.ts';

function isCheapestWithoutFee(offer: Offer, cheapest: Offer): boolean {
  const canBeWaived = offer.fee?.status === 'undisputed' && offer.fee.isWaivable;
  return canBeWaived && getQuoteCents({ ...offer, fee: null }) < getQuoteCents(cheapest);
}

/**
 * In order: inspect every offer, dispute a waivable fee that hides the best price, show the best
 * quote to a seller with a large margin, then request only discounts that the margin guarantees.
 */
function chooseRequest(
  { offers, purchase }: DealObservation,
  cheapest: Offer,
): RequestMove | undefined {
  const openOffers = offers.filter(isOfferOpen);
  const uninspected = openOffers.find((offer) => !offer.isInspected);
  if (uninspected) return { type: 'inspect', sellerId: uninspected.id };

  const disputable = openOffers.find((offer) => isCheapestWithoutFee(offer, cheapest));
  if (disputable) return { type: 'disputeFee', sellerId: disputable.id };

  const flexibleRival = openOffers.find(
    (offer) => offer.margin === 'large' && getQuoteCents(offer) > getQuoteCents(cheapest),
  );
  if (flexibleRival) return { type: 'showQuote', sellerId: flexibleRival.id };

  if (cheapest.margin === 'none') return undefined;
  const incrementCount =
    cheapest.margin === 'large' ? DISCOUNT_INCREMENTS.medium : DISCOUNT_INCREMENTS.small;
  return {
    type: 'counter',
    sellerId: cheapest.id,
    discountCents: incrementCount * purchase.incrementCents,
  };
}

function chooseNegotiationMove(observation: DealObservation): DealMove {
  const cheapest = findCheapestOffer(observation.offers.filter(isOfferOpen));
  if (!cheapest) return { type: 'declineAll' };
  const request =
    observation.remainingTurnCount > 0 ? chooseRequest(observation, cheapest) : undefined;
  if (request) return request;
  if (getQuoteCents(cheapest) >= observation.purchase.fallback.costCents)
    return { type: 'declineAll' };
  return { type: 'accept', sellerId: cheapest.id };
}

/** Signs the cheapest plan, and reserves the credit union loan for the most expensive purchase. */
function chooseCheckoutMove(observation: DealObservation): DealMove {
  const { level, purchase, purchaseIndex } = observation;
  const offer = getCheckoutOffer(observation);
  const negotiationMove = chooseNegotiationMove(observation);
  const isNegotiationComplete =
    negotiationMove.type === 'accept' && negotiationMove.sellerId === offer.id;
  if (!isNegotiationComplete && !offer.wasCancelled) return { type: 'cancelCheckout' };
  if (!isFinanced(purchase)) return { type: 'payCash' };

  const isLoanReserved = level.purchases
    .slice(purchaseIndex)
    .some((later) => later.basePriceCents > purchase.basePriceCents);
  const plans = listPaymentPlans(observation).filter(
    (plan) => plan.lenderId === 'seller' || !isLoanReserved,
  );
  const { lenderId, months } = findMaxBy(plans, (plan) => -plan.totalCents);
  return { type: 'sign', lenderId, months };
}

export function chooseSensibleMove(observation: DealObservation): DealMove {
  if (observation.phase === 'receipt') return { type: 'nextPurchase' };
  return observation.phase === 'checkout'
    ? chooseCheckoutMove(observation)
    : chooseNegotiationMove(observation);
}

export function chooseIdleMove({ phase, purchase }: DealObservation): DealMove {
  if (phase === 'receipt') return { type: 'nextPurchase' };
  if (phase === 'negotiation') return { type: 'declineAll' };
  if (!isFinanced(purchase)) return { type: 'payCash' };
  return { type: 'sign', lenderId: 'seller', months: Math.max(...TERMS_MONTHS) };
}

/** Accepts the lowest advertised amount without inspection and signs the longest term. */
export function chooseBadHabitMove(observation: DealObservation): DealMove {
  const { phase, purchase } = observation;
  const openOffers = observation.offers.filter(isOfferOpen);
  if (phase !== 'negotiation' || openOffers.length === 0) return chooseIdleMove(observation);
  const { id } = findMaxBy(openOffers, (offer) => -getAdvertisedCents(purchase, offer));
  return { type: 'accept', sellerId: id };
}
