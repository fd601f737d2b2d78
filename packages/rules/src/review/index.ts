export * from './check-up.ts';
export * from './practice-round.ts';
export * from './practice-schedule.ts';
export * from './question.ts';
export * from './score-answers.ts';
export * from './worked-example.ts';
