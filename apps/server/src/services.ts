import { randomInt } from 'node:crypto';
import { CODE_ALPHABET, RECOVERY_CODE_LENGTH } from '@money-quests/rules/accounts';
import type { Course } from '@money-quests/rules/content';
import { JOIN_CODE_LENGTH } from '@money-quests/rules/groups';
import type { FastifyBaseLogger } from 'fastify';
import type { Mailer } from './mail/mailer.ts';

export interface Clock {
  getCurrentTime(): Date;
}

export interface CodeGenerator {
  generateJoinCode(): string;
  generateRecoveryCode(): string;
}

/** The dependencies that an entry point builds and passes to `startServer`. */
export interface Services {
  clock: Clock;
  codeGenerator: CodeGenerator;
  course: Course;
  logger: FastifyBaseLogger;
  mailer: Mailer;
}

export const systemClock: Clock = { getCurrentTime: () => new Date() };

function generateCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export const randomCodeGenerator: CodeGenerator = {
  generateJoinCode: () => generateCode(JOIN_CODE_LENGTH),
  generateRecoveryCode: () => generateCode(RECOVERY_CODE_LENGTH),
};
