import { i18n } from '@lingui/core';
import { plural } from '@lingui/core/macro';
import { getOrCreate } from '@money-quests/rules/collections';
import { getDeviceLocale } from '@/platform/locale';

const DATE_STYLES = {
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long', day: 'numeric', month: 'short' },
  short: { day: 'numeric', month: 'short', year: 'numeric' },
  full: { day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const dateFormatCache = new Map<string, Intl.DateTimeFormat>();

/** Formats YYYY-MM-DD or YYYY-MM in the app's language, in the device's order if they match. */
export function formatDate(date: string, style: keyof typeof DATE_STYLES): string {
  const deviceLocale = getDeviceLocale();
  const locale = deviceLocale.startsWith(i18n.locale) ? deviceLocale : i18n.locale;
  // Date parses a string without a time as UTC, so formatting in UTC keeps the calendar day.
  const dateFormat = getOrCreate(
    dateFormatCache,
    `${locale} ${style}`,
    () => new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  return dateFormat.format(new Date(date));
}

export function formatPoints(points: number): string {
  return plural(points, { one: '# point', other: '# points' });
}
