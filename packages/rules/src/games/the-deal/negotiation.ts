import { findCheapestOffer, getQuoteCents } from './costs.ts';
import type {
  DealObservation,
  Margin,
  Offer,
  PrivateOffer,
  RequestMove,
  ResponseType,
} from './state.ts';

/** A seller closes after refusing this many requests. */
const REFUSAL_LIMIT = 2;
/** The discounts that the player can request, in increments. */
export const DISCOUNT_INCREMENTS = { small: 1, medium: 3, large: 5 };
const LARGE_MARGIN_INCREMENTS = 4;

interface RequestResult {
  offer: PrivateOffer;
  responseType: ResponseType;
}

export function classifyMargin(marginIncrements: number): Margin {
  if (marginIncrements === 0) return 'none';
  return marginIncrements < LARGE_MARGIN_INCREMENTS ? 'small' : 'large';
}

export function isOfferOpen(offer: Offer): boolean {
  return offer.refusalCount < REFUSAL_LIMIT;
}

/** The cheapest inspected, open offer that undercuts `offer`, once `offer` is inspected too. */
export function findRivalQuote(offers: readonly Offer[], offer: Offer): Offer | undefined {
  if (!offer.isInspected) return undefined;
  const cheapest = findCheapestOffer(
    offers.filter((rival) => rival.isInspected && isOfferOpen(rival)),
  );
  return cheapest && getQuoteCents(cheapest) < getQuoteCents(offer) ? cheapest : undefined;
}

export function listRequests(observation: DealObservation, offer: Offer): RequestMove[] {
  if (observation.remainingTurnCount === 0 || !isOfferOpen(offer)) return [];
  const sellerId = offer.id;
  const requests: RequestMove[] = Object.values(DISCOUNT_INCREMENTS).map((incrementCount) => ({
    type: 'counter',
    sellerId,
    discountCents: incrementCount * observation.purchase.incrementCents,
  }));
  if (!offer.isInspected) requests.push({ type: 'inspect', sellerId });
  if (offer.fee?.status === 'undisputed') requests.push({ type: 'disputeFee', sellerId });
  if (findRivalQuote(observation.offers, offer)) requests.push({ type: 'showQuote', sellerId });
  return requests;
}

export function inspectOffer(offer: PrivateOffer): PrivateOffer {
  return offer.isInspected ? offer : { ...offer, isInspected: true, fee: offer.hiddenFee };
}

function reducePrice(
  offer: PrivateOffer,
  discountCents: number,
  incrementCents: number,
): PrivateOffer {
  const priceCents = offer.priceCents - discountCents;
  return {
    ...offer,
    priceCents,
    margin: classifyMargin((priceCents - offer.floorCents) / incrementCents),
  };
}

function refuseRequest(offer: PrivateOffer, responseType: ResponseType): RequestResult {
  const nextOffer = { ...offer, refusalCount: offer.refusalCount + 1 };
  return { offer: nextOffer, responseType: isOfferOpen(nextOffer) ? responseType : 'closed' };
}

function resolveFeeDispute(offer: PrivateOffer): RequestResult {
  const { fee } = offer;
  if (!fee) throw new RangeError(`offer "${offer.id}" has no disclosed fee`);
  if (!fee.isWaivable)
    return refuseRequest({ ...offer, fee: { ...fee, status: 'upheld' } }, 'feeUpheld');
  return { offer: { ...offer, fee: { ...fee, status: 'waived' } }, responseType: 'feeWaived' };
}

/** Lowers the price until the quote undercuts the rival's or the price reaches the floor. */
function resolveQuote({ offers, purchase }: DealObservation, offer: PrivateOffer): RequestResult {
  const rival = findRivalQuote(offers, offer);
  if (!rival) throw new RangeError(`offer "${offer.id}" has no cheaper inspected rival`);
  if (offer.margin === 'none') return refuseRequest(offer, 'refused');
  const rivalCents = getQuoteCents(rival);
  let nextOffer = offer;
  while (nextOffer.margin !== 'none') {
    nextOffer = reducePrice(nextOffer, purchase.incrementCents, purchase.incrementCents);
    if (getQuoteCents(nextOffer) < rivalCents)
      return { offer: nextOffer, responseType: 'quoteBeaten' };
  }
  return { offer: nextOffer, responseType: 'floorReached' };
}

export function resolveRequest(
  observation: DealObservation,
  offer: PrivateOffer,
  request: RequestMove,
): RequestResult {
  switch (request.type) {
    case 'inspect':
      return {
        offer: inspectOffer(offer),
        responseType: offer.hiddenFee ? 'feeFound' : 'noFeeFound',
      };
    case 'disputeFee':
      return resolveFeeDispute(offer);
    case 'showQuote':
      return resolveQuote(observation, offer);
    case 'counter':
      if (offer.priceCents - request.discountCents < offer.floorCents)
        return refuseRequest(offer, 'refused');
      return {
        offer: reducePrice(offer, request.discountCents, observation.purchase.incrementCents),
        responseType: 'counterAccepted',
      };
  }
}
