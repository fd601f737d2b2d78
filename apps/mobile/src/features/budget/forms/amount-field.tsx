import { useLingui } from '@lingui/react/macro';
import {
  formatPlainAmount,
  MAX_AMOUNT_CENTS,
  parseAmount,
  type AmountFormat,
} from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { FormField, type FormFieldProps } from '@/forms/form-field';
import { TEXT_VARIANTS } from '@/ui/tokens';
import { CURRENCY_NAMES } from '../currency-names';
import { formatMoney } from '../format';

const INPUT_STYLE = {
  fontFamily: TEXT_VARIANTS.title.fontFamily,
  fontSize: TEXT_VARIANTS.title.fontSize,
};

/** Never rewrites the text while it is typed. The hint echoes the value that Save will store. */
export function AmountField<Values extends FieldValues, Output>({
  format,
  ...props
}: FormFieldProps<Values, Output> & { format: AmountFormat }): ReactNode {
  const { t } = useLingui();
  const text: string = useWatch({ control: props.control, name: props.name });

  function getHint(): string {
    const result = parseAmount(text, format);
    if (result.ok) {
      const amount = formatMoney(result.cents, format.currency);
      return t`That's ${amount}`;
    }
    if (result.reason !== 'amount_too_large') return t(CURRENCY_NAMES[format.currency]);
    const maxAmount = formatMoney(MAX_AMOUNT_CENTS, format.currency);
    return t`The most is ${maxAmount}.`;
  }

  return (
    <FormField
      {...props}
      inputMode="decimal"
      autoComplete="off"
      placeholder={formatPlainAmount(0, format)}
      hint={getHint()}
      style={INPUT_STYLE}
    />
  );
}
