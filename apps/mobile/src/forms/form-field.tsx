import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldError,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from '@/ui/text-field';
import { getCodeMessage } from './error-messages';
import { SUBMIT_ERROR_TYPE } from './use-schema-form';

export interface FormFieldProps<
  Values extends FieldValues,
  Output = Values,
> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A TextField bound to one string value of a useSchemaForm form. */
export function FormField<Values extends FieldValues, Output = Values>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  const { t } = useLingui();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  function translateError({ type, message = '' }: FieldError): string {
    return type === SUBMIT_ERROR_TYPE ? message : t(getCodeMessage(message));
  }

  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      ref={ref}
      value={value}
      error={error && translateError(error)}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
