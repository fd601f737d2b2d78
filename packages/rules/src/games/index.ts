export * from './debrief.ts';
export * from './game-rules.ts';
export * from './game-scoring.ts';
export * from './game-table.ts';
