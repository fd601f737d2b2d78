import { z } from 'zod';
import { parseAmount, type AmountErrorCode, type AmountFormat } from '../money/index.ts';
import {
  BUCKETS,
  type Bucket,
  type BudgetEntry,
  type EntryType,
  type SavingsGoal,
} from './model.ts';

export const MIN_BUDGET_DATE = '1970-01-01';
export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;

/** The issue messages of the schemas in this module. */
export type BudgetInputErrorCode =
  | AmountErrorCode
  | 'category_required'
  | 'bucket_required'
  | 'date_invalid'
  | 'date_in_future'
  | 'date_in_past'
  | 'name_required'
  | 'name_too_long'
  | 'note_too_long';

export interface EntryInput {
  type: EntryType;
  amount: string;
  category: string;
  bucket: Bucket | null;
  date: string;
  note: string;
  goalId: string | null;
}

interface GoalInput {
  name: string;
  amount: string;
  date: string;
}

export type EntryFields = Omit<BudgetEntry, 'id'>;
export type GoalFields = Omit<SavingsGoal, 'id'>;

/**
 * Removes what would not survive storage and export: control characters other than tab and line
 * feed, and U+FFFD, which the file reader treats as an encoding error.
 */
function cleanText(text: string): string {
  return text.replace(/(?![\t\n])[\p{Cc}\ufffd]/gu, '').trim();
}

const textSchema = z.string().overwrite(cleanText);
const shortTextSchema = textSchema.max(MAX_NAME_LENGTH, 'name_too_long');
const nameSchema = shortTextSchema.min(1, 'name_required');

export const newCategorySchema = z.object({ name: nameSchema });

export const dateSchema = z.iso
  .date({ error: 'date_invalid', abort: true })
  .refine((date) => date >= MIN_BUDGET_DATE, { error: 'date_invalid', abort: true });

function createAmountSchema(format: AmountFormat): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseAmount(text, format);
    if (result.ok) return result.cents;
    context.addIssue({ code: 'custom', message: result.reason });
    return z.NEVER;
  });
}

export function createEntrySchema(
  format: AmountFormat,
  maxDate: string,
): z.ZodType<EntryFields, EntryInput> {
  const sharedShape = {
    amount: createAmountSchema(format),
    category: shortTextSchema.min(1, 'category_required'),
    date: dateSchema.refine((date) => date <= maxDate, 'date_in_future'),
    note: textSchema.max(MAX_NOTE_LENGTH, 'note_too_long'),
    goalId: z.string().nullable(),
  };
  const bucketSchema = z.enum(BUCKETS).nullable();
  const expenseSchema = z.object({
    ...sharedShape,
    type: z.literal('expense'),
    bucket: bucketSchema.refine((bucket) => bucket !== null, 'bucket_required'),
  });
  const incomeSchema = z.object({
    ...sharedShape,
    type: z.literal('income'),
    bucket: bucketSchema.transform(() => null),
  });
  return z
    .discriminatedUnion('type', [expenseSchema, incomeSchema])
    .transform(({ amount, note, goalId, ...fields }) => ({
      ...fields,
      amountCents: amount,
      currency: format.currency,
      note: note === '' ? null : note,
      goalId: fields.bucket === 'savings' ? goalId : null,
    }));
}

export function createGoalSchema(
  format: AmountFormat,
  minDate: string,
): z.ZodType<GoalFields, GoalInput> {
  return z
    .object({
      name: nameSchema,
      amount: createAmountSchema(format),
      date: dateSchema.refine((date) => date >= minDate, 'date_in_past'),
    })
    .transform(({ name, amount, date }) => ({
      name,
      targetCents: amount,
      currency: format.currency,
      targetDate: date,
    }));
}
