import type { DealLevel, Purchase, SellerId } from './level.ts';

export interface Fee {
  title: string;
  amountCents: number;
  isWaivable: boolean;
  status: 'undisputed' | 'waived' | 'upheld';
}

/** How far the price is above the seller's floor. The board shows it as a facial expression. */
export type Margin = 'none' | 'small' | 'large';

export interface Offer {
  id: SellerId;
  pitch: string;
  initialPriceCents: number;
  priceCents: number;
  aprBasisPoints: number;
  /** The term behind the monthly payment that is shown before inspection. */
  advertisedMonths: number;
  margin: Margin;
  isInspected: boolean;
  /** Null before inspection, and when there is no fee. */
  fee: Fee | null;
  refusalCount: number;
  /** The player can cancel the checkout of each offer once. */
  wasCancelled: boolean;
}

export interface PrivateOffer extends Offer {
  floorCents: number;
  hiddenFee: Fee | null;
}

export type LenderId = 'seller' | 'credit-union';

export interface Financing {
  lenderId: LenderId;
  months: number;
}

export interface PaymentPlan extends Financing {
  aprBasisPoints: number;
  paymentCents: number;
  interestCents: number;
  lateFeesCents: number;
  /** Principal, interest and late fees. */
  totalCents: number;
}

export type RequestMove =
  | { type: 'inspect' | 'disputeFee' | 'showQuote'; sellerId: SellerId }
  | { type: 'counter'; sellerId: SellerId; discountCents: number };

export type DealMove =
  | RequestMove
  | { type: 'accept'; sellerId: SellerId }
  | ({ type: 'sign' } & Financing)
  | { type: 'payCash' | 'cancelCheckout' | 'declineAll' | 'nextPurchase' };

export type ResponseType =
  | 'feeFound'
  | 'noFeeFound'
  | 'feeWaived'
  | 'feeUpheld'
  | 'counterAccepted'
  | 'quoteBeaten'
  | 'floorReached'
  | 'refused'
  | 'closed';

export interface Receipt {
  purchase: Purchase;
  /** Null when the player took the fallback. */
  acceptedOffer: Offer | null;
  plan: PaymentPlan | null;
  totalCents: number;
  /** Every offer as it ended, with its floor and fee disclosed. */
  finalOffers: PrivateOffer[];
}

export interface DealObservation {
  level: DealLevel;
  phase: 'negotiation' | 'checkout' | 'receipt' | 'finished';
  purchaseIndex: number;
  purchase: Purchase;
  remainingTurnCount: number;
  offers: Offer[];
  /** Null outside the `checkout` phase. */
  checkoutSellerId: SellerId | null;
  lastResponse: { sellerId: SellerId; type: ResponseType } | null;
  receipts: Receipt[];
}

export interface DealState extends DealObservation {
  offers: PrivateOffer[];
  initialOffersByPurchase: PrivateOffer[][];
}
