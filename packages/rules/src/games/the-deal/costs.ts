import { findMaxBy, getItemById } from '../../collections/index.ts';
import { loanPayment } from '../../money/index.ts';
import type { Purchase, SellerId } from './level.ts';
import type {
  DealObservation,
  Financing,
  LenderId,
  Offer,
  PaymentPlan,
  PrivateOffer,
} from './state.ts';

export const TERMS_MONTHS = [6, 12, 18, 36];
/** Financed offers are compared over this term, whichever term is signed later. */
export const COMPARISON_MONTHS = 12;

export function isFinanced(purchase: Purchase): boolean {
  return purchase.monthlyLimitCents !== null;
}

export function getFeeCents({ fee }: Offer): number {
  return fee && fee.status !== 'waived' ? fee.amountCents : 0;
}

export function getPrincipalCents(offer: Offer): number {
  return offer.priceCents + getFeeCents(offer);
}

function getPaymentCents(offer: Offer, months: number): number {
  const { aprBasisPoints } = offer;
  return loanPayment({ principalCents: getPrincipalCents(offer), aprBasisPoints, months });
}

/** The amount shown before inspection: the price, or the monthly payment if the purchase is financed. */
export function getAdvertisedCents(purchase: Purchase, offer: Offer): number {
  return isFinanced(purchase) ? getPaymentCents(offer, offer.advertisedMonths) : offer.priceCents;
}

function getRepaidCents(offer: Offer, months: number): number {
  // Without interest, the last payment absorbs the rounding of the others.
  if (offer.aprBasisPoints === 0) return getPrincipalCents(offer);
  return getPaymentCents(offer, months) * months;
}

/** The price and the known fee, with interest over COMPARISON_MONTHS if the offer has a rate. */
export function getQuoteCents(offer: Offer): number {
  return getRepaidCents(offer, COMPARISON_MONTHS);
}

/** The quote at the seller's floor, without any waivable fee. */
export function getLowestQuoteCents(offer: PrivateOffer): number {
  const fee = offer.hiddenFee?.isWaivable ? null : offer.hiddenFee;
  return getQuoteCents({ ...offer, priceCents: offer.floorCents, fee });
}

export function findCheapestOffer(offers: readonly Offer[]): Offer | undefined {
  return offers.length > 0 ? findMaxBy(offers, (offer) => -getQuoteCents(offer)) : undefined;
}

/** One plan per term. Every payment above the purchase's monthly limit incurs a late fee. */
export function listLenderPlans(
  purchase: Purchase,
  offer: Offer,
  lenderId: LenderId,
  aprBasisPoints: number,
): PaymentPlan[] {
  const financedOffer = { ...offer, aprBasisPoints };
  return TERMS_MONTHS.map((months) => {
    const paymentCents = getPaymentCents(financedOffer, months);
    const repaidCents = getRepaidCents(financedOffer, months);
    const isAffordable = paymentCents <= (purchase.monthlyLimitCents ?? Infinity);
    const lateFeesCents = isAffordable ? 0 : months * purchase.incrementCents;
    return {
      lenderId,
      months,
      aprBasisPoints,
      paymentCents,
      interestCents: repaidCents - getPrincipalCents(offer),
      lateFeesCents,
      totalCents: repaidCents + lateFeesCents,
    };
  });
}

/** Null when the level has no credit union loan or the player has used it. */
export function getAvailableLoanApr({ level, receipts }: DealObservation): number | null {
  const isUsed = receipts.some(({ plan }) => plan?.lenderId === 'credit-union');
  return isUsed ? null : level.creditUnionAprBasisPoints;
}

export function getCheckoutOffer<Item extends Offer>(state: {
  offers: Item[];
  checkoutSellerId: SellerId | null;
}): Item {
  if (state.checkoutSellerId === null)
    throw new RangeError('checkoutSellerId is null outside the checkout phase');
  return getItemById(state.offers, state.checkoutSellerId);
}

export function listPaymentPlans(observation: DealObservation): PaymentPlan[] {
  const { purchase } = observation;
  const offer = getCheckoutOffer(observation);
  const sellerPlans = listLenderPlans(purchase, offer, 'seller', offer.aprBasisPoints);
  const loanApr = getAvailableLoanApr(observation);
  if (loanApr === null) return sellerPlans;
  return [...sellerPlans, ...listLenderPlans(purchase, offer, 'credit-union', loanApr)];
}

export function getPaymentPlan(
  observation: DealObservation,
  { lenderId, months }: Financing,
): PaymentPlan {
  const plan = listPaymentPlans(observation).find(
    (candidate) => candidate.lenderId === lenderId && candidate.months === months,
  );
  if (!plan) throw new RangeError(`lender "${lenderId}" has no plan of ${months} months`);
  return plan;
}
