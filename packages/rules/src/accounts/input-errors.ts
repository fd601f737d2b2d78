/** The issue messages of the account input schemas. The app maps each to an inline message. */
export const ACCOUNT_INPUT_ERROR_CODES = [
  'nickname_too_short',
  'nickname_too_long',
  'nickname_invalid_characters',
  'pin_invalid_format',
  'pin_too_common',
  'recovery_code_invalid_format',
  'email_invalid_format',
  'password_required',
  'password_too_short',
  'password_too_long',
] as const;
