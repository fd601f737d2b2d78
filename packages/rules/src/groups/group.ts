import { z } from 'zod';
import { createCodeSchema } from '../accounts/index.ts';

export const JOIN_CODE_LENGTH = 6;
export const MAX_GROUP_MEMBERS = 200;
export const MAX_GROUP_NAME_LENGTH = 40;
export const MAX_OPEN_GROUPS_PER_LEADER = 50;

/** The issue messages of the group input schemas. The app maps each to an inline message. */
export const GROUP_INPUT_ERROR_CODES = [
  'join_code_inactive',
  'group_name_required',
  'group_name_too_long',
  'group_name_invalid_characters',
] as const;

/** A malformed code fails with the same error code as an unknown or closed one. */
export const joinCodeSchema = createCodeSchema(JOIN_CODE_LENGTH, 'join_code_inactive');

const CONTROL_CHARACTER_PATTERN = /\p{Cc}/u;

export const groupNameSchema = z
  .string()
  .trim()
  .min(1, 'group_name_required')
  .max(MAX_GROUP_NAME_LENGTH, 'group_name_too_long')
  .refine((name) => !CONTROL_CHARACTER_PATTERN.test(name), 'group_name_invalid_characters');
