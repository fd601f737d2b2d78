export { formatDollars } from './dollars.ts';
export {
  calculateFeeApr,
  calculateFutureValue,
  calculateMonthlyInterest,
  calculatePeriodInterest,
} from './interest.ts';
export * from './loans.ts';
