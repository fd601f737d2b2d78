import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { DatePicker } from '@/platform/date-picker';
import type { DatePickerProps } from '@/platform/date-picker-props';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { FieldGroup } from './field-group';

interface DateFieldProps<Values extends FieldValues, Output> extends Omit<
  DatePickerProps,
  'value' | 'onChange'
> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  shortcuts: { label: string; date: string }[];
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  shortcuts,
  ...pickerProps
}: DateFieldProps<Values, Output>): ReactNode {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldGroup label={pickerProps.label} errorCode={error?.message}>
      <Row gap="xs" wrap>
        <DatePicker {...pickerProps} value={value} onChange={onChange} />
        <Row role="radiogroup" gap="xs" wrap style={{ flexShrink: 1 }}>
          {shortcuts.map(({ label, date }) => (
            <Chip
              key={date}
              label={label}
              isSelected={date === value}
              onPress={() => onChange(date)}
            />
          ))}
        </Row>
      </Row>
    </FieldGroup>
  );
}
