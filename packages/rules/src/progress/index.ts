export * from './attempt.ts';
export * from './check-up-progress.ts';
export * from './misconception-progress.ts';
export * from './points.ts';
export * from './progress.ts';
export * from './review.ts';
export * from './score-attempt.ts';
export * from './unlocking.ts';
