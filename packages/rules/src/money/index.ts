export * from './currencies.ts';
export { formatDollars } from './dollars.ts';
export * from './format-amount.ts';
export {
  calculateFeeApr,
  calculateFutureValue,
  calculateMonthlyInterest,
  calculatePeriodInterest,
  MONTHS_PER_YEAR,
} from './interest.ts';
export * from './loans.ts';
export * from './numerals.ts';
export * from './parse-amount.ts';
