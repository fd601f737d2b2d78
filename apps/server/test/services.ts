import { randomBytes } from 'node:crypto';
import { add } from 'date-fns/add';
import type { Duration } from 'date-fns';
import { randomCodeGenerator, type Clock, type CodeGenerator } from '../src/services.ts';

/** The servers that one test process starts share a secret, and so accept each other's tokens. */
export const TEST_ENVIRONMENT = {
  APP_SECRET: randomBytes(32).toString('hex'),
  DATABASE_POOL_SIZE: '4',
  HOST: '127.0.0.1',
  PORT: '0',
};

interface TestClock extends Clock {
  advanceTime(duration: Duration): void;
}

/** Starts at the system time and moves only when advanced. */
export function createFrozenClock(): TestClock {
  let currentTime = new Date();
  return {
    getCurrentTime: () => currentTime,
    advanceTime(duration) {
      currentTime = add(currentTime, duration);
    },
  };
}

/** Takes join codes from the front of `joinCodes` while it has any, and random ones otherwise. */
export function createCodeGenerator(joinCodes: string[]): CodeGenerator {
  return {
    ...randomCodeGenerator,
    generateJoinCode: () => joinCodes.shift() ?? randomCodeGenerator.generateJoinCode(),
  };
}
