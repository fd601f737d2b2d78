export { createLeader, generateNickname, PASSWORD, PIN } from '@money-quests/server/test';
export { expect } from '@playwright/test';
export * from './accounts.ts';
export * from './animations.ts';
export * from './budget.ts';
export * from './controls.ts';
export * from './fixtures.ts';
export * from './offline.ts';
export * from './groups.ts';
