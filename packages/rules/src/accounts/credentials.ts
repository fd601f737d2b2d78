import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

export const roleSchema = z.enum(['learner', 'leader']);
export type Role = z.infer<typeof roleSchema>;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { error: 'email_invalid_format', abort: true })
  .check(z.email('email_invalid_format'));

/** For checking an existing password, which may predate the current minimum length. */
export const passwordSchema = z
  .string()
  .min(1, 'password_required')
  .max(MAX_PASSWORD_LENGTH, 'password_too_long');

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'password_too_short')
  .max(MAX_PASSWORD_LENGTH, 'password_too_long');
