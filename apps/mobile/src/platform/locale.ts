import { getLocales } from 'expo-localization';

/** The BCP 47 tag that decides how numbers and dates are written. */
export function getDeviceLocale(): string {
  return getLocales()[0].languageTag;
}

/** The ISO 4217 code of the currency used in the device's region. */
export function getRegionCurrency(): string | null {
  return getLocales()[0].currencyCode;
}
