import { useLingui } from '@lingui/react/macro';
import { CURRENCY_CODES, type CurrencyCode } from '@money-quests/rules/money';
import { CURRENCY_NAMES } from '../currency-names';

const DIACRITIC_PATTERN = /[\u0300-\u036f]/g;

function normalizeText(text: string): string {
  return text.normalize('NFD').replace(DIACRITIC_PATTERN, '').trim().toLowerCase();
}

/** Returns the currencies whose name or code contains `query`, ordered by name. */
export function useCurrencySearch(query: string): CurrencyCode[] {
  const { t } = useLingui();
  const normalizedQuery = normalizeText(query);
  return CURRENCY_CODES.map((code) => ({
    code,
    searchKey: normalizeText(`${t(CURRENCY_NAMES[code])} ${code}`),
  }))
    .filter(({ searchKey }) => searchKey.includes(normalizedQuery))
    .sort((left, right) => (left.searchKey < right.searchKey ? -1 : 1))
    .map(({ code }) => code);
}
