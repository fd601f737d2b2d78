import { listDueBills, sumBills } from './bills.ts';
import { FORECAST_DAY_COUNT, type WeatherId } from './level.ts';
import { sumPayments } from './orders.ts';
import type { Market, MarketStallObservation, Sales } from './state.ts';
import { calculateSales, chooseTradePlan, USUAL_CRATE_PRICE_CENTS } from './trading.ts';

export interface ForecastDay {
  dayIndex: number;
  weather: WeatherId;
  billCents: number;
  /** Due from customers who pay, at the latest when chased. */
  reliableCents: number;
  /** Due from other customers. `spareCents` excludes it. */
  doubtfulCents: number;
  /** Expected cash after the day's stock and bills are paid for, before its sales. */
  spareCents: number;
}

function estimateSales(market: Market): Sales {
  return calculateSales(market, chooseTradePlan(market));
}

function estimateUsualSales(weather: WeatherId): Sales {
  const cratePriceCents = USUAL_CRATE_PRICE_CENTS;
  return estimateSales({ weather, cratePriceCents, ripeCount: 0, lostBuyerCount: 0 });
}

const USUAL_SALES: Record<WeatherId, Sales> = {
  rain: estimateUsualSales('rain'),
  cloud: estimateUsualSales('cloud'),
  sun: estimateUsualSales('sun'),
  festival: estimateUsualSales('festival'),
};

export function createForecast(observation: MarketStallObservation): ForecastDay[] {
  const { dayIndex: startDayIndex, weatherByDay, market, unpaidBills, receivables } = observation;
  const forecastWeather = weatherByDay.slice(startDayIndex, startDayIndex + FORECAST_DAY_COUNT);
  const forecast: ForecastDay[] = [];
  let cashCents = observation.cashCents;
  for (const [dayOffset, weather] of forecastWeather.entries()) {
    const dayIndex = startDayIndex + dayOffset;
    const isToday = dayOffset === 0;
    const sales = isToday ? estimateSales(market) : USUAL_SALES[weather];
    const billCents = sumBills(
      isToday
        ? listDueBills(observation)
        : unpaidBills.filter((bill) => bill.dueDayIndex === dayIndex),
    );
    // A receivable that is due today and still unpaid is overdue, so it is not expected.
    const dueOrders = isToday ? [] : receivables.filter((order) => order.dueDayIndex === dayIndex);
    const reliableCents = sumPayments(dueOrders.filter((order) => order.reliability !== 'never'));
    const doubtfulCents = sumPayments(dueOrders) - reliableCents;
    const spareCents = cashCents + reliableCents - billCents - sales.stockCostCents;
    forecast.push({ dayIndex, weather, billCents, reliableCents, doubtfulCents, spareCents });
    cashCents = spareCents + sales.revenueCents;
  }
  return forecast;
}

/** Returns the minimum `spareCents` from the current day up to, but excluding, `endDayIndex`. */
export function getMinSpareCents(observation: MarketStallObservation, endDayIndex: number): number {
  const days = createForecast(observation).filter((day) => day.dayIndex < endDayIndex);
  return Math.min(...days.map((day) => day.spareCents));
}
