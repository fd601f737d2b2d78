import { sumBy } from '../../math/index.ts';
import type { MarketStallObservation, Order, OrderSharePercent } from './state.ts';

export const CHASE_LOST_BUYER_COUNT = 5;

export function scaleOrder(order: Order, sharePercent: OrderSharePercent): Order {
  return {
    ...order,
    costCents: (order.costCents * sharePercent) / 100,
    paymentCents: (order.paymentCents * sharePercent) / 100,
  };
}

export function sumPayments(orders: readonly Order[]): number {
  return sumBy(orders, (order) => order.paymentCents);
}

export function listOverdueReceivables({ receivables, dayIndex }: MarketStallObservation): Order[] {
  return receivables.filter((receivable) => receivable.dueDayIndex <= dayIndex);
}
