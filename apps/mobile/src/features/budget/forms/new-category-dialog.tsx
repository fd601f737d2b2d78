import { useLingui } from '@lingui/react/macro';
import { newCategorySchema } from '@money-quests/rules/budget';
import type { ReactNode } from 'react';
import { FormField } from '@/forms/form-field';
import { useSchemaForm } from '@/forms/use-schema-form';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';

interface NewCategoryDialogProps {
  onAdd: (name: string) => void;
  onClose: () => void;
}

export function NewCategoryDialog({ onAdd, onClose }: NewCategoryDialogProps): ReactNode {
  const { t } = useLingui();
  const { control, submitForm } = useSchemaForm({
    schema: newCategorySchema,
    defaultValues: { name: '' },
    onSubmit: async ({ name }) => onAdd(name),
  });
  return (
    <Dialog title={t`New category`} onClose={onClose}>
      <FormField
        control={control}
        name="name"
        label={t`Category name`}
        autoFocus
        autoComplete="off"
        autoCapitalize="sentences"
        onSubmitEditing={submitForm}
      />
      <Button label={t`Add category`} onPress={submitForm} />
    </Dialog>
  );
}
