export { createMemoryServer } from '../memory-server';
export * from './account-flows';
export * from './accounts';
export * from './controls';
export * from './device';
export * from './render-app';
