import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { ApiError, TransportError, type ApiErrorCode } from '@money-quests/api';
import {
  MAX_NICKNAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_NICKNAME_LENGTH,
  MIN_PASSWORD_LENGTH,
  PIN_LENGTH,
  RECOVERY_CODE_LENGTH,
} from '@money-quests/rules/accounts';
import { MAX_GROUP_NAME_LENGTH } from '@money-quests/rules/groups';
import { isDiskFullError } from '@/storage/database';
import { BUDGET_INPUT_MESSAGES } from './budget-input-messages';

const UNEXPECTED_ERROR_MESSAGE = msg`Something went wrong. Try again.`;
const UNREACHABLE_MESSAGE = msg`Can't reach the server, try again`;

const MESSAGES_BY_CODE: Partial<Record<string, MessageDescriptor>> = {
  ...BUDGET_INPUT_MESSAGES,
  nickname_too_short: msg`Use at least ${MIN_NICKNAME_LENGTH} characters.`,
  nickname_too_long: msg`Use ${MAX_NICKNAME_LENGTH} characters or fewer.`,
  nickname_invalid_characters: msg`Use only the letters A to Z, digits and _.`,
  nickname_blocked: msg`That nickname isn't allowed. Pick another.`,
  nickname_taken: msg`That nickname is taken. Pick another.`,
  pin_invalid_format: msg`A PIN is exactly ${PIN_LENGTH} digits.`,
  pin_too_common: msg`That PIN is too easy to guess. Pick another.`,
  recovery_code_invalid_format: msg`A recovery code has ${RECOVERY_CODE_LENGTH} letters and digits, and no O, 0, I or 1.`,
  recovery_code_rejected: msg`That code is wrong, used or too old.`,
  email_invalid_format: msg`Enter an e-mail address like name@example.org.`,
  email_taken: msg`That address already has an account. Sign in instead.`,
  password_required: msg`Enter your password.`,
  password_too_short: msg`Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  password_too_long: msg`Use ${MAX_PASSWORD_LENGTH} characters or fewer.`,
  invalid_credentials: msg`That doesn't match. Check what you typed and try again.`,
  join_code_inactive: msg`That code isn't active`,
  group_name_required: msg`Give the group a name.`,
  group_name_too_long: msg`Use ${MAX_GROUP_NAME_LENGTH} characters or fewer.`,
  group_name_invalid_characters: msg`Keep the name on one line, with no hidden characters.`,
  already_in_group: msg`You're already in a group. Leave it first.`,
  group_full: msg`That group is full.`,
  too_many_groups: msg`You have too many open groups. Close one first.`,
  member_not_found: msg`That learner is no longer in this group.`,
  forbidden: msg`You don't have access to that.`,
  service_unavailable: UNREACHABLE_MESSAGE,
} satisfies Partial<Record<ApiErrorCode, MessageDescriptor>>;

function getRetryMessage(retryAfterSec: number): MessageDescriptor {
  const minutes = Math.max(1, Math.ceil(retryAfterSec / 60));
  return msg`Too many tries. Try again in ${plural(minutes, { one: '# minute', other: '# minutes' })}.`;
}

/** `code` is an API error code or the issue message of an input schema. */
export function getCodeMessage(code: string): MessageDescriptor {
  return MESSAGES_BY_CODE[code] ?? UNEXPECTED_ERROR_MESSAGE;
}

export function getErrorMessage(error: unknown): MessageDescriptor {
  if (error instanceof TransportError) return UNREACHABLE_MESSAGE;
  if (error instanceof ApiError) {
    return error.retryAfterSec === undefined
      ? getCodeMessage(error.code)
      : getRetryMessage(error.retryAfterSec);
  }
  if (isDiskFullError(error)) return msg`Not saved. Free some space and try again.`;
  return UNEXPECTED_ERROR_MESSAGE;
}
