import { t } from '@lingui/core/macro';
import { getItemAt } from '@money-quests/rules/collections';

export function formatSignedChange(
  change: number,
  format: (value: number) => string = String,
): string {
  return `${change < 0 ? '−' : '+'}${format(Math.abs(change))}`;
}

/** `dayIndex` 0 is a Monday. */
export function getDayName(dayIndex: number): string {
  const names = [
    t`Monday`,
    t`Tuesday`,
    t`Wednesday`,
    t`Thursday`,
    t`Friday`,
    t`Saturday`,
    t`Sunday`,
  ];
  return getItemAt(names, dayIndex % names.length);
}

export function getShortDayName(dayIndex: number): string {
  const names = [t`Mon`, t`Tue`, t`Wed`, t`Thu`, t`Fri`, t`Sat`, t`Sun`];
  return getItemAt(names, dayIndex % names.length);
}
