import { plural, t } from '@lingui/core/macro';
import { getItemById } from '@money-quests/rules/collections';
import {
  MAX_BUYER_COUNT_OFFSET,
  RESCHEDULE_DAY_COUNT,
  scaleOrder,
  type MarketStallMove,
  type MarketStallObservation,
  type WeatherId,
} from '@money-quests/rules/games/market-stall';
import { formatDollars } from '@money-quests/rules/money';
import { getCharacterName } from '@/features/cast/character-names';
import { getDayName } from '../format';

export function getWeatherName(weather: WeatherId): string {
  return { rain: t`Rain`, cloud: t`Cloudy`, sun: t`Sunny`, festival: t`Festival` }[weather];
}

export function formatCrateCount(crateCount: number): string {
  return plural(crateCount, { one: '# crate', other: '# crates' });
}

export function formatMangoCount(mangoCount: number): string {
  return plural(mangoCount, { one: '# mango', other: '# mangoes' });
}

export function formatBuyerCount(buyerCount: number): string {
  return plural(buyerCount, { one: '# buyer', other: '# buyers' });
}

export function formatBuyerRange(expectedCount: number): string {
  const minimum = Math.max(0, expectedCount - MAX_BUYER_COUNT_OFFSET);
  const maximum = expectedCount + MAX_BUYER_COUNT_OFFSET;
  return t`${minimum}–${maximum} buyers`;
}

export function describeMove(observation: MarketStallObservation, move: MarketStallMove): string {
  switch (move.type) {
    case 'trade': {
      const crates = formatCrateCount(move.crateCount);
      const cost = formatDollars(move.crateCount * observation.market.cratePriceCents);
      const price = formatDollars(move.priceCents);
      return t`Buy ${crates} for ${cost} and sell at ${price}`;
    }
    case 'credit': {
      if (!observation.pendingOrder || move.sharePercent === 0) return t`Turn the order down`;
      const order = scaleOrder(observation.pendingOrder, move.sharePercent);
      const name = getCharacterName(order.customer);
      const cost = formatDollars(order.costCents);
      const payment = formatDollars(order.paymentCents);
      return t`Spend ${cost} for a ${payment} IOU from ${name}`;
    }
    case 'chase': {
      const order = getItemById(observation.receivables, move.receivableId);
      const name = getCharacterName(order.customer);
      const payment = formatDollars(order.paymentCents);
      const dayNumber = order.dueDayIndex + 1;
      return t`Chase ${name} for ${payment}, due on day ${dayNumber}`;
    }
    case 'reschedule': {
      const { title, dueDayIndex } = getItemById(observation.unpaidBills, move.billId);
      const day = getDayName(dueDayIndex + RESCHEDULE_DAY_COUNT);
      return t`Move ${title} to ${day}`;
    }
  }
}

export function describeMoment({ dayIndex, market, cashCents }: MarketStallObservation): string {
  const dayNumber = dayIndex + 1;
  const weather = getWeatherName(market.weather);
  const cash = formatDollars(cashCents);
  return t`Day ${dayNumber}: ${weather}, with ${cash} in cash`;
}
