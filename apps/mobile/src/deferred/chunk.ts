/*
 * The root of all code that Welcome does not need. In a browser it is a separate download. It is
 * one chunk because Metro moves each module that two chunks share into the first download.
 */
import '@/platform/zod-setup';

export { SessionManager } from '@/session/session-manager';
export { createRestSharedStore } from '@/sync/rest-shared-store';
export * as components from './components';
