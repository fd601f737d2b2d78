import { useLingui } from '@lingui/react/macro';
import {
  createEntrySchema,
  MIN_BUDGET_DATE,
  shiftDate,
  type EntryType,
} from '@money-quests/rules/budget';
import { useMemo, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormField } from '@/forms/form-field';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useServices } from '@/services';
import { SegmentedControl } from '@/ui/segmented-control';
import { useDeleteEntry, useSaveEntry } from '../mutations';
import type { EntryRouteParams } from '../routes';
import { useToday } from '../use-today';
import { AmountField } from './amount-field';
import { ClassificationFields } from './classification-fields';
import { DateField } from './date-field';
import { createEntryDraft } from './entry-draft';
import { FormScreen } from './form-screen';
import type { BudgetFormData } from './use-form-data';

interface EntryFormProps {
  data: BudgetFormData;
  params: EntryRouteParams;
}

export function EntryForm({ data, params }: EntryFormProps): ReactNode {
  const { t } = useLingui();
  const { createId } = useServices();
  const { entry, usedCategories, goals } = data;
  const today = useToday();
  const saveEntry = useSaveEntry();
  const deleteEntry = useDeleteEntry();
  // The id is fixed before the first submit, so that a repeated submit cannot add a second entry.
  const [id] = useState(() => entry?.id ?? createId());
  const [{ format, values }] = useState(() => createEntryDraft(data, params, today));
  const form = useSchemaForm({
    schema: useMemo(() => createEntrySchema(format, today), [format, today]),
    defaultValues: values,
    onSubmit: (fields) => saveEntry.mutateAsync({ id, ...fields }),
  });
  const { control, setValue, submitForm } = form;
  const { field: typeField } = useController({ control, name: 'type' });

  function changeType(type: EntryType): void {
    if (type !== typeField.value) setValue('category', '');
    typeField.onChange(type);
  }

  return (
    <FormScreen
      title={entry ? t`Edit entry` : t`New entry`}
      form={form}
      isFinished={saveEntry.isSuccess || deleteEntry.isSuccess}
      deletion={
        entry && {
          label: t`Delete entry`,
          error: deleteEntry.error,
          onPress: () => deleteEntry.mutate(entry),
        }
      }
    >
      <SegmentedControl
        label={t`Type`}
        options={[
          { value: 'expense', label: t`Expense` },
          { value: 'income', label: t`Income` },
        ]}
        value={typeField.value}
        onChange={changeType}
      />
      <AmountField
        control={control}
        name="amount"
        label={t`Amount`}
        format={format}
        autoFocus={entry === null}
        onSubmitEditing={submitForm}
      />
      <ClassificationFields
        control={control}
        usedCategories={usedCategories}
        goals={goals.filter((goal) => goal.currency === format.currency)}
      />
      <DateField
        control={control}
        name="date"
        label={t`Date`}
        minDate={MIN_BUDGET_DATE}
        maxDate={today}
        shortcuts={[
          { label: t`Today`, date: today },
          { label: t`Yesterday`, date: shiftDate(today, -1) },
        ]}
      />
      <FormField
        control={control}
        name="note"
        label={t`Note (optional)`}
        autoComplete="off"
        autoCapitalize="sentences"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
