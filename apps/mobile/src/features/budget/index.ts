export { useBudgetBadges } from './queries';
export { getRealTaskHref } from './routes';
