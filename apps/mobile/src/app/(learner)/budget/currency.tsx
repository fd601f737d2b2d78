export { CurrencyScreen as default } from '@/features/budget/settings/currency-screen';
