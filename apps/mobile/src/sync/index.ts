export { OfflineBanner } from './offline-banner';
export type { LearnerProgress, ProgressStore } from './progress-store';
export { createResultMetadata } from './result-metadata';
export type { SharedStore } from './shared-store';
export { useCachedQuery, type CachedQuery } from './use-cached-query';
export { useLearnerProgress, useProgressStore } from './use-progress';
export { useSyncOnFocus } from './use-sync-on-focus';
export { useSyncStatus } from './use-sync-status';
