import countryToCurrency from 'country-to-currency';

const CURRENCY_BY_REGION: Partial<Record<string, string>> = countryToCurrency;

export function getDeviceLocale(): string {
  // Under a POSIX locale, Chromium appends a modifier that Intl rejects: `en-US@posix`.
  return navigator.language.replace(/@.*/, '');
}

export function getRegionCurrency(): string | null {
  const { region = '' } = new Intl.Locale(getDeviceLocale()).maximize();
  return CURRENCY_BY_REGION[region] ?? null;
}
