import { useLingui } from '@lingui/react/macro';
import {
  createGoalSchema,
  DAYS_PER_WEEK,
  shiftDate,
  type FundedGoal,
} from '@money-quests/rules/budget';
import { formatPlainAmount, type CurrencyCode } from '@money-quests/rules/money';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ErrorText } from '@/forms/error-text';
import { FormField } from '@/forms/form-field';
import { useSchemaForm } from '@/forms/use-schema-form';
import { getDeviceLocale } from '@/platform/locale';
import { useServices } from '@/services';
import { Banner } from '@/ui/banner';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { getGoalPlanMessage } from '../goal-plan-message';
import { useDeleteGoal, useSaveGoal } from '../mutations';
import { useToday } from '../use-today';
import { AmountField } from './amount-field';
import { DateField } from './date-field';
import { FormScreen } from './form-screen';

const DEFAULT_WEEK_COUNT = 12;
const SHORTCUT_WEEK_COUNTS = [4, DEFAULT_WEEK_COUNT, 26];

interface GoalFormProps {
  goal: FundedGoal | null;
  currency: CurrencyCode;
}

export function GoalForm({ goal, currency }: GoalFormProps): ReactNode {
  const { t } = useLingui();
  const { createId } = useServices();
  const today = useToday();
  const saveGoal = useSaveGoal();
  const deleteGoal = useDeleteGoal();
  const [id] = useState(() => goal?.id ?? createId());
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const format = useMemo(() => ({ locale: getDeviceLocale(), currency }), [currency]);
  const minDate = goal !== null && goal.targetDate < today ? goal.targetDate : today;
  const schema = useMemo(() => createGoalSchema(format, minDate), [format, minDate]);
  const form = useSchemaForm({
    schema,
    defaultValues: {
      name: goal?.name ?? '',
      amount: goal ? formatPlainAmount(goal.targetCents, format) : '',
      date: goal?.targetDate ?? shiftDate(today, DEFAULT_WEEK_COUNT * DAYS_PER_WEEK),
    },
    onSubmit: (fields) => saveGoal.mutateAsync({ id, ...fields }),
  });
  const { control } = form;
  const validFields = schema.safeParse(useWatch({ control })).data;

  return (
    <FormScreen
      title={goal ? t`Edit goal` : t`New goal`}
      form={form}
      isFinished={saveGoal.isSuccess || deleteGoal.isSuccess}
      deletion={goal && { label: t`Delete goal`, onPress: () => setIsDeleteDialogOpen(true) }}
    >
      <FormField
        control={control}
        name="name"
        label={t`What are you saving for?`}
        autoFocus={goal === null}
        autoComplete="off"
        autoCapitalize="sentences"
      />
      <AmountField control={control} name="amount" label={t`Target amount`} format={format} />
      <DateField
        control={control}
        name="date"
        label={t`Target date`}
        minDate={minDate}
        shortcuts={SHORTCUT_WEEK_COUNTS.map((weekCount) => ({
          label: t`In ${weekCount} weeks`,
          date: shiftDate(today, weekCount * DAYS_PER_WEEK),
        }))}
      />
      {validFields && (
        <Banner
          status="positive"
          icon={PiggyBank}
          title={t(
            getGoalPlanMessage({ id, savedCents: goal?.savedCents ?? 0, ...validFields }, today),
          )}
        />
      )}
      {isDeleteDialogOpen && !deleteGoal.isSuccess && (
        <ConfirmDialog
          title={t`Delete this goal?`}
          message={t`The savings you logged for it stay in your budget.`}
          confirmLabel={t`Delete`}
          isPending={deleteGoal.isPending}
          onConfirm={() => deleteGoal.mutate(id)}
          onClose={() => setIsDeleteDialogOpen(false)}
        >
          <ErrorText error={deleteGoal.error} />
        </ConfirmDialog>
      )}
    </FormScreen>
  );
}
