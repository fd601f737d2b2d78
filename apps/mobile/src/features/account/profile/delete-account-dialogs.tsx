import { useLingui } from '@lingui/react/macro';
import { passwordConfirmationSchema, pinConfirmationSchema } from '@money-quests/api';
import type { PropsWithChildren, ReactNode } from 'react';
import { useSchemaForm, type FormSubmission } from '@/forms/use-schema-form';
import { useServices } from '@/services';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { PasswordField, PinField } from '../credential-fields';

interface DeleteAccountDialogProps extends PropsWithChildren {
  message: string;
  form: FormSubmission;
  onClose: () => void;
}

function DeleteAccountDialog({ form, ...props }: DeleteAccountDialogProps): ReactNode {
  const { t } = useLingui();
  return (
    <ConfirmDialog
      {...props}
      title={t`Delete your account?`}
      confirmLabel={t`Delete forever`}
      isPending={form.isSubmitting}
      error={form.formError}
      onConfirm={form.submitForm}
    />
  );
}

export function DeleteLearnerDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { sessionManager } = useServices();
  const form = useSchemaForm({
    schema: pinConfirmationSchema,
    defaultValues: { pin: '' },
    errorFields: { invalid_credentials: 'pin' },
    onSubmit: (confirmation) => sessionManager.deleteAccount(confirmation),
  });
  return (
    <DeleteAccountDialog
      message={t`Your points, badges and budget will be erased, and any groups you lead will close. You can't undo this.`}
      form={form}
      onClose={onClose}
    >
      <PinField control={form.control} name="pin" enterKeyHint="done" />
    </DeleteAccountDialog>
  );
}

export function DeleteLeaderDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { sessionManager } = useServices();
  const form = useSchemaForm({
    schema: passwordConfirmationSchema,
    defaultValues: { password: '' },
    errorFields: { invalid_credentials: 'password' },
    onSubmit: (confirmation) => sessionManager.deleteAccount(confirmation),
  });
  return (
    <DeleteAccountDialog
      message={t`Your groups will close. Their members keep their own progress. You can't undo this.`}
      form={form}
      onClose={onClose}
    >
      <PasswordField control={form.control} name="password" enterKeyHint="done" />
    </DeleteAccountDialog>
  );
}
