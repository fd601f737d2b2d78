import { t } from '@lingui/core/macro';
import type { CharacterId } from '@money-quests/rules/curriculum';
import {
  createForecast,
  listDueBills,
  listErrandMoves,
  listOverdueReceivables,
  sumBills,
  USUAL_CRATE_PRICE_CENTS,
  type Market,
  type MarketStallMove,
  type MarketStallObservation,
  type Order,
} from '@money-quests/rules/games/market-stall';
import { formatDollars } from '@money-quests/rules/money';
import { getCharacterName } from '@/features/cast/character-names';

function describePayment(order: Order): string {
  const name = getCharacterName(order.customer);
  const payment = formatDollars(order.paymentCents);
  return t`${name} paid us ${payment}.`;
}

function describeLastEvent(
  observation: MarketStallObservation,
  lastMove: MarketStallMove | undefined,
): string | null {
  const { isStartOfDay, collectedReceivables } = observation;
  if (lastMove?.type === 'reschedule') return t`They said yes! The bill has moved.`;
  if (lastMove?.type === 'chase') {
    const order = collectedReceivables.find(({ id }) => id === lastMove.receivableId);
    return order ? describePayment(order) : t`I knocked for an hour. The curtains moved. No cash.`;
  }
  if (!isStartOfDay || collectedReceivables.length === 0) return null;
  return collectedReceivables.map(describePayment).join(' ');
}

function getErrandTip(observation: MarketStallObservation): string | null {
  const errands = listErrandMoves(observation);
  if (errands.length === 0) return null;
  const order = listOverdueReceivables(observation).find(
    ({ reliability }) => reliability === 'late',
  );
  if (order) {
    const name = getCharacterName(order.customer);
    return t`${name} has not paid. Shall I go and knock?`;
  }
  const nextDay = createForecast(observation)[1];
  const hasShortfall = nextDay !== undefined && nextDay.billCents > 0 && nextDay.spareCents < 0;
  return hasShortfall && errands.some((errand) => errand.type === 'reschedule')
    ? t`Tomorrow looks short. Today is our last chance to ask for time.`
    : null;
}

function getBillTip(observation: MarketStallObservation): string | null {
  const dueCents = sumBills(listDueBills(observation));
  if (dueCents === 0) return null;
  const amount = formatDollars(dueCents);
  return dueCents > observation.cashCents
    ? t`We cannot cover ${amount} of bills today. Sell well and we can catch up.`
    : t`Bills get paid before we open. Keep ${amount} back!`;
}

function getCratePriceTip({ cratePriceCents }: Market): string | null {
  if (cratePriceCents === USUAL_CRATE_PRICE_CENTS) return null;
  return cratePriceCents < USUAL_CRATE_PRICE_CENTS
    ? t`Mr Lin has too much fruit. We could buy some of tomorrow's today!`
    : t`The fruit boat was half empty. Costly crates need a higher price.`;
}

function getTutorialTip({
  level,
  dayIndex,
  pendingOrder,
  market,
}: MarketStallObservation): string | null {
  const tradeTips = [
    t`Pick a price, then buy enough mangoes for that crowd.`,
    t`Unsold mangoes go spotty. They keep one more day, then rot.`,
    t`See tomorrow's bill? We will need that much cash by morning.`,
  ];
  const orderTips = [
    t`Spare is our cash after each day's fruit and bills. Is there enough until she pays?`,
    t`Find the lowest Spare before they pay. Lend no more than that.`,
  ];
  if (level.number === 1) return tradeTips[dayIndex] ?? getCratePriceTip(market);
  return level.number === 2 && pendingOrder ? (orderTips[dayIndex] ?? null) : null;
}

/** Returns the most urgent message for the current turn. */
export function getTip(
  observation: MarketStallObservation,
  lastMove: MarketStallMove | undefined,
): { speaker: CharacterId; text: string } | null {
  if (observation.hasFreeStock && observation.isStartOfDay) {
    return { speaker: 'nana', text: t`An empty tin? Take these from my tree and start again.` };
  }
  const warning = observation.pendingOrder
    ? null
    : (getErrandTip(observation) ?? getBillTip(observation));
  const advice = warning ?? getTutorialTip(observation);
  const text = [describeLastEvent(observation, lastMove), advice].filter(Boolean).join(' ');
  return text ? { speaker: 'theo', text } : null;
}
