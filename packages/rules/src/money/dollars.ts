export const MINUS_SIGN = '\u2212';

/** Formats a course amount as `$1,250`, `$4.50` or `−$3`, identically on every device. */
export function formatDollars(cents: number): string {
  const magnitude = Math.abs(Math.round(cents));
  const sign = cents < 0 && magnitude > 0 ? MINUS_SIGN : '';
  const dollars = String(Math.floor(magnitude / 100)).replace(/\B(?=(\d{3})+$)/g, ',');
  const remainder = magnitude % 100;
  const fraction = remainder === 0 ? '' : `.${String(remainder).padStart(2, '0')}`;
  return `${sign}$${dollars}${fraction}`;
}
