export * from './attempt.ts';
export * from './points.ts';
export * from './progress.ts';
export * from './score-attempt.ts';
export * from './unlocking.ts';
