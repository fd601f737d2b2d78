import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { ApiError, type ApiErrorCode } from '@money-quests/api';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { getErrorMessage } from './error-messages';

/** Marks a field error whose message is already translated. Other messages are error codes. */
export const SUBMIT_ERROR_TYPE = 'submit';

interface SchemaFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  /** The field that shows each API error. Any other error becomes `formError`. */
  errorFields?: Partial<Record<ApiErrorCode, Path<NoInfer<Values>>>>;
  onSubmit: (values: NoInfer<Output>) => Promise<void>;
}

export interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  formError: string | undefined;
}

export type SchemaForm<Values extends FieldValues, Output = Values> = FormSubmission &
  Pick<UseFormReturn<Values, unknown, Output>, 'control' | 'setFocus' | 'setValue'>;

/** Validates with the schema that the server uses, and shows a rejection of `onSubmit` inline. */
export function useSchemaForm<Values extends FieldValues, Output = Values>({
  schema,
  defaultValues,
  errorFields = {},
  onSubmit,
}: SchemaFormOptions<Values, Output>): SchemaForm<Values, Output> {
  'use no memo'; // react-hook-form mutates `errors` in place.
  const { t } = useLingui();
  const { control, formState, handleSubmit, setError, setFocus, setValue } = useForm<
    Values,
    unknown,
    Output
  >({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { errors, isSubmitting } = formState;

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldName = error instanceof ApiError ? errorFields[error.code] : undefined;
      setError(fieldName ?? 'root', {
        type: SUBMIT_ERROR_TYPE,
        message: t(getErrorMessage(error)),
      });
    }
  }

  function submitForm(): void {
    // The keyboard's return key stays active while the submit button is disabled.
    if (!isSubmitting) void handleSubmit(submitValues)();
  }

  return { control, setFocus, setValue, submitForm, isSubmitting, formError: errors.root?.message };
}
