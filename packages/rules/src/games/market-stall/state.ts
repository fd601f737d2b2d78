import type { CharacterId } from '../../curriculum/index.ts';
import type { MarketStallLevel, OrderDefinition, WeatherId } from './level.ts';

export const PRICES_CENTS = [300, 400, 500] as const;
export type PriceCents = (typeof PRICES_CENTS)[number];

export const ORDER_SHARE_PERCENTS = [100, 50, 0] as const;
export type OrderSharePercent = (typeof ORDER_SHARE_PERCENTS)[number];

export interface TradePlan {
  crateCount: number;
  priceCents: PriceCents;
}

export type ErrandMove =
  { type: 'chase'; receivableId: string } | { type: 'reschedule'; billId: string };

export type MarketStallMove =
  | ({ type: 'trade' } & TradePlan)
  | { type: 'credit'; sharePercent: OrderSharePercent }
  | ErrandMove;

/** What the player knows about the current day when choosing a TradePlan. */
export interface Market {
  weather: WeatherId;
  cratePriceCents: number;
  /** Stock left from the previous day. It sells first and spoils if it stays unsold. */
  ripeCount: number;
  lostBuyerCount: number;
}

export interface Sales {
  soldCount: number;
  /** Buyers who arrived after the stock ran out. */
  unservedCount: number;
  spoiledCount: number;
  /** The next day's `ripeCount`. */
  leftoverCount: number;
  revenueCents: number;
  stockCostCents: number;
}

export interface Bill {
  id: string;
  title: string;
  payee: CharacterId;
  amountCents: number;
  dueDayIndex: number;
  isRescheduled: boolean;
}

/** An order that is on offer or, in `receivables`, delivered and not yet paid. */
export interface Order extends OrderDefinition {
  dueDayIndex: number;
}

export interface DayReport extends Sales {
  dayIndex: number;
  market: Market;
  plan: TradePlan;
  paidBills: Bill[];
  /** Their amounts include the late fee. */
  lateBills: Bill[];
  closingCashCents: number;
}

export interface MarketStallObservation {
  level: MarketStallLevel;
  isFinished: boolean;
  dayIndex: number;
  /** True until the first move of the day. */
  isStartOfDay: boolean;
  weatherByDay: WeatherId[];
  market: Market;
  cashCents: number;
  /** True when `market.ripeCount` was topped up because the player could not afford stock. */
  hasFreeStock: boolean;
  /** Must be answered before any other move. */
  pendingOrder: Order | null;
  /** At most one errand is allowed per day. */
  hasRunErrand: boolean;
  unpaidBills: Bill[];
  receivables: Order[];
  /** Receivables that were paid on the current day. */
  collectedReceivables: Order[];
  acceptedOrderCount: number;
  reports: DayReport[];
}

export interface DealtDay {
  weather: WeatherId;
  cratePriceCents: number;
  /** Actual minus expected buyer count. */
  buyerCountOffset: number;
  order: Order | null;
}

export interface MarketStallState extends MarketStallObservation {
  dealtDays: DealtDay[];
}
