import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  type BudgetInputErrorCode,
} from '@money-quests/rules/budget';

export const BUDGET_INPUT_MESSAGES: Record<BudgetInputErrorCode, MessageDescriptor> = {
  amount_required: msg`Enter an amount.`,
  amount_invalid: msg`Write the amount as a plain number.`,
  amount_not_positive: msg`The amount must be more than 0.`,
  amount_too_precise: msg`That is too many decimal places for this currency.`,
  amount_too_large: msg`That amount is too large.`,
  category_required: msg`Choose a category.`,
  bucket_required: msg`Choose need, want or savings.`,
  date_invalid: msg`Enter a real date with a day, month and year.`,
  date_in_future: msg`The date can't be in the future.`,
  date_in_past: msg`The date can't be in the past.`,
  name_required: msg`Give it a name.`,
  name_too_long: msg`Use ${MAX_NAME_LENGTH} characters or fewer.`,
  note_too_long: msg`Use ${MAX_NOTE_LENGTH} characters or fewer.`,
};
