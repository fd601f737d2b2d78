import { expect, test } from 'vitest';
import { createRange } from '../collections/index.ts';
import {
  applyPinCheck,
  CODE_ALPHABET,
  emailSchema,
  getRecoveryCodeExpiry,
  isRecoveryCodeRenewalDue,
  newPasswordSchema,
  newPinSchema,
  nicknameSchema,
  passwordSchema,
  pinSchema,
  recoveryCodeSchema,
  suggestNickname,
} from './index.ts';

test.each([
  ['nickname_too_short', ' ab ', nicknameSchema],
  ['nickname_too_long', 'a'.repeat(17), nicknameSchema],
  ['nickname_invalid_characters', 'José', nicknameSchema],
  ['pin_invalid_format', '11111', newPinSchema],
  ['pin_invalid_format', '12345a', newPinSchema],
  ['pin_too_common', '123456', newPinSchema],
  ['pin_too_common', '000000', newPinSchema],
  ['recovery_code_invalid_format', 'ABCDE-FGH10', recoveryCodeSchema],
  ['email_invalid_format', 'amina@', emailSchema],
  ['email_invalid_format', 'a@example.org\r\nBcc: b@example.org', emailSchema],
  ['password_required', '', passwordSchema],
  ['password_too_short', 'seven77', newPasswordSchema],
  ['password_too_long', 'a'.repeat(129), newPasswordSchema],
])('%s is the only issue of %j', (expectedCode, input, schema) => {
  const issues = schema.safeParse(input).error?.issues;
  expect(issues?.map((issue) => issue.message)).toEqual([expectedCode]);
});

test('a PIN keeps its leading zeros', () => {
  expect(newPinSchema.parse('004821')).toBe('004821');
});

test('a common PIN is a well-formed guess', () => {
  expect(pinSchema.safeParse('123456').success).toBe(true);
});

test('the fifth consecutive failure locks for 15 minutes', () => {
  const now = new Date('2027-01-01T10:00:00Z');
  expect(applyPinCheck(3, false, now).pinLockedUntil).toBeNull();
  expect(applyPinCheck(4, false, now).pinLockedUntil).toEqual(new Date('2027-01-01T10:15:00Z'));
});

test('a recovery code ignores case, spaces and the dashes that keyboards substitute', () => {
  expect(recoveryCodeSchema.parse(' abcd\u2013ef gh-23')).toBe('ABCDEFGH23');
});

test('the code alphabet has no confusable character', () => {
  expect(CODE_ALPHABET).not.toMatch(/[O0I1]/);
});

test('renewal is due in the last six of the 24 months of a recovery code', () => {
  const expiresAt = getRecoveryCodeExpiry(new Date('2027-01-15'));
  expect(isRecoveryCodeRenewalDue(expiresAt, new Date('2028-07-01'))).toBe(false);
  expect(isRecoveryCodeRenewalDue(expiresAt, new Date('2028-08-01'))).toBe(true);
});

test('suggested nicknames are valid', () => {
  const nicknames = createRange(3000).map(suggestNickname);
  expect(nicknames.filter((nickname) => !nicknameSchema.safeParse(nickname).success)).toEqual([]);
});
