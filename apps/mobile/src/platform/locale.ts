import { getLocales } from 'expo-localization';
import { subscribeToAppState } from './app-state';

// getLocales is a synchronous native call, and lists format an amount or a date for every row.
let [deviceLocale] = getLocales();

// Android does not restart the app after the locale changes in Settings.
subscribeToAppState(() => {
  [deviceLocale] = getLocales();
});

/** The BCP 47 tag that decides how numbers and dates are written. */
export function getDeviceLocale(): string {
  return deviceLocale.languageTag;
}

/** The ISO 4217 code of the currency used in the device's region. */
export function getRegionCurrency(): string | null {
  return deviceLocale.currencyCode;
}
