import { getItemAt, getItemById } from '../../collections/index.ts';
import {
  getCheckoutOffer,
  getPaymentPlan,
  getPrincipalCents,
  isFinanced,
  listPaymentPlans,
} from './costs.ts';
import { generateOffers } from './generate-offers.ts';
import type { DealLevel, SellerId } from './level.ts';
import { inspectOffer, isOfferOpen, listRequests, resolveRequest } from './negotiation.ts';
import type {
  DealMove,
  DealObservation,
  DealState,
  Financing,
  Offer,
  PrivateOffer,
  Receipt,
  RequestMove,
} from './state.ts';

export function createInitialState(level: DealLevel, seed: number): DealState {
  const initialOffersByPurchase = generateOffers(level, seed);
  const purchase = getItemAt(level.purchases, 0);
  return {
    level,
    initialOffersByPurchase,
    phase: 'negotiation',
    purchaseIndex: 0,
    purchase,
    remainingTurnCount: purchase.turnCount,
    offers: getItemAt(initialOffersByPurchase, 0),
    checkoutSellerId: null,
    lastResponse: null,
    receipts: [],
  };
}

function omitPrivateFields({ floorCents, hiddenFee, ...offer }: PrivateOffer): Offer {
  return offer;
}

export function getObservation({ initialOffersByPurchase, ...state }: DealState): DealObservation {
  return { ...state, offers: state.offers.map(omitPrivateFields) };
}

function replaceOffer(state: DealState, nextOffer: PrivateOffer): DealState {
  return {
    ...state,
    offers: state.offers.map((offer) => (offer.id === nextOffer.id ? nextOffer : offer)),
  };
}

function startNextPurchase(state: DealState): DealState {
  const purchaseIndex = state.purchaseIndex + 1;
  const purchase = getItemAt(state.level.purchases, purchaseIndex);
  const keptTurnCount = state.level.keepsUnusedTurns ? state.remainingTurnCount : 0;
  return {
    ...state,
    phase: 'negotiation',
    purchaseIndex,
    purchase,
    remainingTurnCount: purchase.turnCount + keptTurnCount,
    offers: getItemAt(state.initialOffersByPurchase, purchaseIndex),
  };
}

function completePurchase(
  state: DealState,
  payment: Pick<Receipt, 'acceptedOffer' | 'plan' | 'totalCents'>,
): DealState {
  const receipts = [
    ...state.receipts,
    { ...payment, purchase: state.purchase, finalOffers: state.offers },
  ];
  const phase = receipts.length === state.level.purchases.length ? 'finished' : 'receipt';
  return { ...state, phase, receipts, checkoutSellerId: null, lastResponse: null };
}

function acceptOffer(state: DealState, sellerId: SellerId): DealState {
  const offer = inspectOffer(getItemById(state.offers, sellerId));
  return {
    ...replaceOffer(state, offer),
    phase: 'checkout',
    checkoutSellerId: sellerId,
    lastResponse: null,
  };
}

/** The checkout discloses the fee, so cancelling costs the same turn as an inspection. */
function cancelCheckout(state: DealState): DealState {
  return {
    ...replaceOffer(state, { ...getCheckoutOffer(state), wasCancelled: true }),
    phase: 'negotiation',
    checkoutSellerId: null,
    remainingTurnCount: Math.max(0, state.remainingTurnCount - 1),
  };
}

function payCash(state: DealState): DealState {
  const acceptedOffer = getCheckoutOffer(state);
  return completePurchase(state, {
    acceptedOffer,
    plan: null,
    totalCents: getPrincipalCents(acceptedOffer),
  });
}

function signContract(state: DealState, financing: Financing): DealState {
  const plan = getPaymentPlan(state, financing);
  return completePurchase(state, {
    acceptedOffer: getCheckoutOffer(state),
    plan,
    totalCents: plan.totalCents,
  });
}

function applyRequest(state: DealState, request: RequestMove): DealState {
  const { sellerId } = request;
  const { offer, responseType } = resolveRequest(
    state,
    getItemById(state.offers, sellerId),
    request,
  );
  return {
    ...replaceOffer(state, offer),
    remainingTurnCount: state.remainingTurnCount - 1,
    lastResponse: { sellerId, type: responseType },
  };
}

export function applyMove(state: DealState, move: DealMove): DealState {
  switch (move.type) {
    case 'accept':
      return acceptOffer(state, move.sellerId);
    case 'sign':
      return signContract(state, move);
    case 'cancelCheckout':
      return cancelCheckout(state);
    case 'payCash':
      return payCash(state);
    case 'declineAll':
      return completePurchase(state, {
        acceptedOffer: null,
        plan: null,
        totalCents: state.purchase.fallback.costCents,
      });
    case 'nextPurchase':
      return startNextPurchase(state);
    default:
      return applyRequest(state, move);
  }
}

function listNegotiationMoves(observation: DealObservation): DealMove[] {
  const moves: DealMove[] = [{ type: 'declineAll' }];
  for (const offer of observation.offers.filter(isOfferOpen)) {
    moves.push({ type: 'accept', sellerId: offer.id }, ...listRequests(observation, offer));
  }
  return moves;
}

function listCheckoutMoves(observation: DealObservation): DealMove[] {
  const moves: DealMove[] = [];
  if (!getCheckoutOffer(observation).wasCancelled) moves.push({ type: 'cancelCheckout' });
  if (!isFinanced(observation.purchase)) return [...moves, { type: 'payCash' }];
  for (const { lenderId, months } of listPaymentPlans(observation))
    moves.push({ type: 'sign', lenderId, months });
  return moves;
}

export function listLegalMoves(observation: DealObservation): DealMove[] {
  switch (observation.phase) {
    case 'negotiation':
      return listNegotiationMoves(observation);
    case 'checkout':
      return listCheckoutMoves(observation);
    case 'receipt':
      return [{ type: 'nextPurchase' }];
    case 'finished':
      return [];
  }
}
