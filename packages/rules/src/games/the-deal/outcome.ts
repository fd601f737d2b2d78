import { removeDuplicates } from '../../collections/index.ts';
import { sumBy } from '../../math/index.ts';
import { getLowestQuoteCents, listLenderPlans } from './costs.ts';
import { isOfferOpen } from './negotiation.ts';
import type { DealObservation, Receipt } from './state.ts';

/** Negative when the purchase cost more than its fallback. */
export function getSavedCents({ purchase, totalCents }: Receipt): number {
  return purchase.fallback.costCents - totalCents;
}

export function getOutcome({ receipts }: DealObservation): number {
  return sumBy(receipts, getSavedCents);
}

/** True when no seller could have undercut the fallback. */
export function wasFallbackCheapest({ purchase, finalOffers }: Receipt): boolean {
  return finalOffers.every((offer) => getLowestQuoteCents(offer) >= purchase.fallback.costCents);
}

function hasCheaperShorterTerm({ purchase, acceptedOffer, plan }: Receipt): boolean {
  if (!acceptedOffer || !plan) return false;
  return listLenderPlans(purchase, acceptedOffer, plan.lenderId, plan.aprBasisPoints).some(
    ({ months, totalCents }) => months < plan.months && totalCents < plan.totalCents,
  );
}

function listReceiptMisconceptionIds(receipt: Receipt): string[] {
  const { acceptedOffer, plan, finalOffers } = receipt;
  const ids: string[] = [];
  if (!finalOffers.every(isOfferOpen)) ids.push('pushy-wins');
  if (!acceptedOffer) return ids;
  const { fee, margin, priceCents, initialPriceCents } = acceptedOffer;
  if (priceCents === initialPriceCents && margin === 'large') ids.push('price-is-final');
  if (fee?.isWaivable && fee.status !== 'waived') ids.push('only-price-matters');
  if (getSavedCents(receipt) < 0) ids.push('cannot-walk-away');
  if (hasCheaperShorterTerm(receipt)) ids.push('low-payment-is-cheap');
  if (plan && plan.lateFeesCents > 0) ids.push('approved-means-affordable');
  return ids;
}

export function listMisconceptionIds({ receipts }: DealObservation): string[] {
  return removeDuplicates(receipts.flatMap(listReceiptMisconceptionIds));
}

function isInformedDecline(receipt: Receipt): boolean {
  const hasInspected = receipt.finalOffers.some((offer) => offer.isInspected);
  return receipt.acceptedOffer === null && hasInspected && wasFallbackCheapest(receipt);
}

export function listAchievementIds({ receipts }: DealObservation): string[] {
  const ids: string[] = [];
  const offers = receipts.flatMap((receipt) => receipt.finalOffers);
  if (receipts.some(isInformedDecline)) ids.push('the-deal-walked-away');
  if (offers.some((offer) => offer.fee?.status === 'waived')) ids.push('the-deal-fee-dropped');
  return ids;
}
