export { useSettings, type Settings } from './use-settings';
