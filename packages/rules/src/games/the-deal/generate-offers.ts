import { createRandom, type Random } from '../../random/index.ts';
import { isFinanced } from './costs.ts';
import type { DealLevel, PricingId, Purchase } from './level.ts';
import { classifyMargin } from './negotiation.ts';
import type { Fee, PrivateOffer } from './state.ts';

type Range = [minimum: number, maximum: number];

/** `floorOffset`, `margin` and `fee.amount` are in the purchase's increments. */
interface Pricing {
  floorOffset: Range;
  margin: Range;
  fee?: { amount: Range; isWaivable: boolean };
  aprPercents: number[];
  advertisedMonths: number;
}

const PRICINGS: Record<PricingId, Pricing> = {
  fair: { floorOffset: [-1, 1], margin: [3, 6], aprPercents: [9, 12, 15], advertisedMonths: 12 },
  firm: { floorOffset: [1, 2], margin: [0, 1], aprPercents: [0, 5], advertisedMonths: 12 },
  'high-markup': {
    floorOffset: [-3, -1],
    margin: [11, 13],
    aprPercents: [18, 24, 30],
    advertisedMonths: 36,
  },
  'waivable-fee': {
    floorOffset: [-3, -1],
    margin: [2, 5],
    fee: { amount: [5, 7], isWaivable: true },
    aprPercents: [24, 30, 36],
    advertisedMonths: 36,
  },
  'fixed-fee': {
    floorOffset: [-6, -4],
    margin: [1, 3],
    fee: { amount: [4, 6], isWaivable: false },
    aprPercents: [9, 15, 21],
    advertisedMonths: 18,
  },
};

const OVERPRICED_MARKUP_INCREMENTS = 13;
/** Raises the floor of every seller but one, so that comparing sellers beats trusting any one. */
const UNCOMPETITIVE_MARKUP_INCREMENTS = 5;

function generateFee(
  level: DealLevel,
  purchase: Purchase,
  { fee }: Pricing,
  random: Random,
): Fee | null {
  if (!fee) return null;
  return {
    title: random.pickItem(fee.isWaivable ? level.waivableFeeTitles : level.fixedFeeTitles),
    amountCents: random.nextInteger(...fee.amount) * purchase.incrementCents,
    isWaivable: fee.isWaivable,
    status: 'undisputed',
  };
}

function generatePurchaseOffers(
  level: DealLevel,
  purchase: Purchase,
  markupIncrements: number,
  random: Random,
): PrivateOffer[] {
  const competitiveSellerId = random.pickItem(purchase.sellers).id;
  return purchase.sellers.map(({ id, pitch, pricingIds }) => {
    const pricing = PRICINGS[random.pickItem(pricingIds)];
    const sellerMarkupIncrements = id === competitiveSellerId ? 0 : UNCOMPETITIVE_MARKUP_INCREMENTS;
    const floorIncrements =
      markupIncrements + sellerMarkupIncrements + random.nextInteger(...pricing.floorOffset);
    const floorCents = purchase.basePriceCents + floorIncrements * purchase.incrementCents;
    const marginIncrements = random.nextInteger(...pricing.margin);
    const priceCents = floorCents + marginIncrements * purchase.incrementCents;
    return {
      id,
      pitch,
      initialPriceCents: priceCents,
      priceCents,
      aprBasisPoints: isFinanced(purchase) ? 100 * random.pickItem(pricing.aprPercents) : 0,
      advertisedMonths: pricing.advertisedMonths,
      margin: classifyMargin(marginIncrements),
      isInspected: false,
      fee: null,
      refusalCount: 0,
      wasCancelled: false,
      floorCents,
      hiddenFee: generateFee(level, purchase, pricing, random),
    };
  });
}

/** Returns the opening offers of each purchase, in the order of `level.purchases`. */
export function generateOffers(level: DealLevel, seed: number): PrivateOffer[][] {
  const random = createRandom(seed);
  const [overpricedPurchase] = random.shuffleItems(
    level.purchases.filter((purchase) => purchase.canBeOverpriced),
  );
  return level.purchases.map((purchase) => {
    const markupIncrements = purchase === overpricedPurchase ? OVERPRICED_MARKUP_INCREMENTS : 0;
    return generatePurchaseOffers(level, purchase, markupIncrements, random);
  });
}
