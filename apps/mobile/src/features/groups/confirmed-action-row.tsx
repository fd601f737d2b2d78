import { useMutation } from '@tanstack/react-query';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { ErrorText } from '@/forms/error-text';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { FocusTarget } from '@/ui/focus-target';
import { LinkRow } from '@/ui/link-row';

interface ConfirmedActionRowProps extends Omit<ComponentProps<typeof LinkRow>, 'onPress'> {
  confirmation: { title: string; message: string; confirmLabel: string };
  sendRequest: () => Promise<void>;
}

/** Asks before it calls `sendRequest`. If that rejects, the dialog stays open with the error. */
export function ConfirmedActionRow({
  confirmation,
  sendRequest,
  ...rowProps
}: ConfirmedActionRowProps): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: sendRequest,
    onSuccess: () => setIsDialogOpen(false),
  });

  function openDialog(): void {
    reset();
    setIsDialogOpen(true);
  }

  return (
    <>
      <LinkRow {...rowProps} onPress={openDialog} />
      {isDialogOpen && (
        <ConfirmDialog
          {...confirmation}
          isPending={isPending}
          onConfirm={() => mutate()}
          onClose={() => setIsDialogOpen(false)}
        >
          {error && (
            <FocusTarget>
              <ErrorText error={error} />
            </FocusTarget>
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
