import { CURRENCIES, type Currency } from './currency-table.ts';

export type CurrencyCode = keyof typeof CURRENCIES;

export const CURRENCY_CODES = Object.keys(CURRENCIES).filter(isCurrencyCode);

export function isCurrencyCode(text: string): text is CurrencyCode {
  return Object.hasOwn(CURRENCIES, text);
}

export function getCurrency(code: CurrencyCode): Currency {
  return CURRENCIES[code];
}
