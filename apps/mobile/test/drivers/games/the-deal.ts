import {
  getAvailableLoanApr,
  type DealMove,
  type DealObservation,
  type Financing,
} from '@money-quests/rules/games/the-deal';
import { formatDollars } from '@money-quests/rules/money';
import { createButton, matchPrefix, type Control } from '../control.ts';

const SELLER_NAMES = { vic: 'Vic', lin: 'Mr Lin', blaze: 'Blaze' };
const LENDER_PREFIXES = { seller: 'Shop:', 'credit-union': 'Samira:' };
const BUTTON_NAMES = {
  inspect: 'Read the small print',
  disputeFee: 'Challenge the fee',
  showQuote: matchPrefix('Show quote'),
  accept: /^(Deal|Final deal)$/,
  declineAll: matchPrefix('Walk away'),
  payCash: matchPrefix('Pay $'),
  cancelCheckout: matchPrefix('Not yet'),
  nextPurchase: 'Next on the list',
};

function createRadio(prefix: string): Control {
  return { role: 'radio', name: matchPrefix(prefix) };
}

function listSigningPresses(
  observation: DealObservation,
  { lenderId, months }: Financing,
): Control[] {
  const lenderPresses =
    getAvailableLoanApr(observation) === null ? [] : [createRadio(LENDER_PREFIXES[lenderId])];
  return [...lenderPresses, createRadio(`${months} months`), createButton('Sign')];
}

export function listTheDealPresses(observation: DealObservation, move: DealMove): Control[] {
  if (move.type === 'sign') return listSigningPresses(observation, move);
  const button = createButton(
    move.type === 'counter'
      ? matchPrefix(`${formatDollars(move.discountCents)} off`)
      : BUTTON_NAMES[move.type],
  );
  if (observation.phase !== 'negotiation') return [button];
  // The controls appear once a shop is selected. Any shop will do for `declineAll`.
  const sellerId = 'sellerId' in move ? move.sellerId : observation.offers[0]!.id;
  const isSelected = sellerId === observation.lastResponse?.sellerId;
  return isSelected ? [button] : [createRadio(SELLER_NAMES[sellerId]), button];
}
