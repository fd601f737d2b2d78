import { useLingui } from '@lingui/react/macro';
import { groupCreationSchema } from '@money-quests/api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormField } from '@/forms/form-field';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useServices } from '@/services';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { FieldError } from '@/ui/text-field';
import { getGroupHref } from '../routes';

export function CreateGroupDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { sharedStore } = useServices();
  const form = useSchemaForm({
    schema: groupCreationSchema,
    defaultValues: { name: '' },
    async onSubmit(body) {
      const group = await sharedStore.createGroup({ body });
      onClose();
      router.navigate(getGroupHref(group.id));
    },
  });
  return (
    <Dialog title={t`New group`} onClose={onClose}>
      <FormField
        control={form.control}
        name="name"
        label={t`Group name`}
        hint={t`Learners see it before they join. For example: Tuesday club.`}
        autoFocus
        autoCapitalize="sentences"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      {form.formError ? <FieldError message={form.formError} /> : null}
      <Button label={t`Create`} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </Dialog>
  );
}
