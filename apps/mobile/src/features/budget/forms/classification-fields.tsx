import { useLingui } from '@lingui/react/macro';
import {
  BUCKETS,
  type Bucket,
  type Category,
  type EntryFields,
  type EntryInput,
  type SavingsGoal,
} from '@money-quests/rules/budget';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { SegmentedControl } from '@/ui/segmented-control';
import { BUCKET_APPEARANCES } from '../bucket-appearances';
import { CategoryPicker } from './category-picker';
import { FieldGroup } from './field-group';

interface ClassificationFieldsProps {
  control: Control<EntryInput, unknown, EntryFields>;
  usedCategories: Category[];
  /** The goals in the entry's currency. */
  goals: SavingsGoal[];
}

/** The category, the bucket that it suggests, and the goal of a savings entry. */
export function ClassificationFields({
  control,
  usedCategories,
  goals,
}: ClassificationFieldsProps): ReactNode {
  const { t } = useLingui();
  const type = useWatch({ control, name: 'type' });
  const category = useController({ control, name: 'category' });
  const bucket = useController({ control, name: 'bucket' });
  const goalId = useController({ control, name: 'goalId' });
  const [isBucketChosen, setIsBucketChosen] = useState(false);
  const isSavings = type === 'expense' && bucket.field.value === 'savings';

  function selectCategory(selected: Category): void {
    category.field.onChange(selected.name);
    if (selected.bucket !== null && !isBucketChosen) bucket.field.onChange(selected.bucket);
  }

  function selectBucket(selected: Bucket): void {
    bucket.field.onChange(selected);
    setIsBucketChosen(true);
  }

  return (
    <>
      <FieldGroup label={t`Category`} errorCode={category.fieldState.error?.message}>
        <CategoryPicker
          type={type}
          usedCategories={usedCategories}
          selectedName={category.field.value}
          onSelect={selectCategory}
        />
      </FieldGroup>
      {type === 'expense' && (
        <FieldGroup label={t`Bucket`} errorCode={bucket.fieldState.error?.message}>
          <SegmentedControl
            label={t`Bucket`}
            options={BUCKETS.map((value) => ({ value, label: t(BUCKET_APPEARANCES[value].label) }))}
            value={bucket.field.value}
            onChange={selectBucket}
          />
        </FieldGroup>
      )}
      {isSavings && goals.length > 0 && (
        <FieldGroup label={t`Goal`}>
          <Row role="radiogroup" aria-label={t`Goal`} gap="xs" wrap>
            {[{ id: null, name: t`No goal` }, ...goals].map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                icon={id === null ? PiggyBank : Target}
                isSelected={id === goalId.field.value}
                onPress={() => goalId.field.onChange(id)}
              />
            ))}
          </Row>
        </FieldGroup>
      )}
    </>
  );
}
