import { formatAmount, type CurrencyCode } from '@money-quests/rules/money';
import { getDeviceLocale } from '@/platform/locale';

export function formatMoney(cents: number, currency: CurrencyCode): string {
  return formatAmount(cents, { locale: getDeviceLocale(), currency });
}

export function formatSignedMoney(cents: number, currency: CurrencyCode): string {
  return (cents > 0 ? '+' : '') + formatMoney(cents, currency);
}
