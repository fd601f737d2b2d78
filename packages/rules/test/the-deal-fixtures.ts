import { theDealRules, type DealMove, type DealState } from '../src/games/the-deal/index.ts';

export function createPurchase(overrides = {}) {
  return {
    itemId: 'phone',
    title: 'Phone',
    speaker: 'nana',
    text: 'Text',
    basePriceCents: 20_000,
    incrementCents: 1000,
    turnCount: 7,
    fallback: { title: 'Fallback', costCents: 30_000 },
    sellers: [
      { id: 'vic', pitch: 'Pitch', pricingIds: ['waivable-fee', 'high-markup'] },
      { id: 'lin', pitch: 'Pitch', pricingIds: ['fair', 'firm', 'fixed-fee'] },
    ],
    ...overrides,
  };
}

export function createLevel(overrides = {}) {
  return theDealRules.levelSchema.parse({
    number: 1,
    scoreRange: 10_000,
    purchases: [createPurchase()],
    waivableFeeTitles: ['Smile fee'],
    fixedFeeTitles: ['Import tax'],
    ...overrides,
  });
}

export function createFee(isWaivable: boolean) {
  return { title: 'Fee', amountCents: 5000, isWaivable, status: 'undisputed' };
}

/** Vic asks $280 with a floor of $200. Mr Lin asks $240, which is his floor. Neither has a fee. */
export function createState(vicOverrides = {}, levelOverrides = {}): DealState {
  const state = theDealRules.createInitialState(createLevel(levelOverrides), 1);
  const [vic, lin] = state.offers.map((offer) => ({
    ...offer,
    hiddenFee: null,
    aprBasisPoints: 0,
  }));
  return {
    ...state,
    offers: [
      {
        ...vic!,
        initialPriceCents: 28_000,
        priceCents: 28_000,
        floorCents: 20_000,
        margin: 'large',
        ...vicOverrides,
      },
      {
        ...lin!,
        initialPriceCents: 24_000,
        priceCents: 24_000,
        floorCents: 24_000,
        margin: 'none',
      },
    ],
  };
}

export function applyMoves(state: DealState, ...moves: DealMove[]): DealState {
  return moves.reduce(theDealRules.applyMove, state);
}
