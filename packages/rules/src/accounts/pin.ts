import { z } from 'zod';

export const PIN_LENGTH = 6;
const MAX_FAILED_PIN_CHECKS = 5;
const PIN_LOCK_MINUTES = 15;

const SINGLE_DIGIT_PATTERN = /^(\d)\1+$/;
const COMMON_PINS = new Set([
  '012345',
  '123456',
  '234567',
  '345678',
  '456789',
  '987654',
  '654321',
  '543210',
  '123123',
  '123321',
  '112233',
  '111222',
  '121212',
  '696969',
  '159753',
  '147258',
  '789456',
]);

function isCommonPin(pin: string): boolean {
  return SINGLE_DIGIT_PATTERN.test(pin) || COMMON_PINS.has(pin);
}

/** For checking an existing PIN. A PIN is a string, so leading zeros are significant. */
export const pinSchema = z
  .string()
  .regex(new RegExp(`^[0-9]{${PIN_LENGTH}}$`), { error: 'pin_invalid_format', abort: true });

export const newPinSchema = pinSchema.refine((pin) => !isCommonPin(pin), 'pin_too_common');

export interface PinLock {
  /** Consecutive failures since the last success or lock. */
  failedPinCount: number;
  pinLockedUntil: Date | null;
}

/** Returns the lock state after a PIN check. The caller rejects checks during a lock. */
export function applyPinCheck(failedPinCount: number, isCorrect: boolean, now: Date): PinLock {
  if (isCorrect) return { failedPinCount: 0, pinLockedUntil: null };
  if (failedPinCount + 1 < MAX_FAILED_PIN_CHECKS) {
    return { failedPinCount: failedPinCount + 1, pinLockedUntil: null };
  }
  return { failedPinCount: 0, pinLockedUntil: new Date(now.getTime() + PIN_LOCK_MINUTES * 60_000) };
}
