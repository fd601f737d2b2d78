import { useLingui } from '@lingui/react/macro';
import type { PropsWithChildren, ReactNode } from 'react';
import { Button } from './button';
import { Dialog } from './dialog';
import { Text } from './text';
import { FieldError } from './text-field';

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  isPending?: boolean;
  error?: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isPending,
  error,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useLingui();
  return (
    <Dialog title={title} onClose={onClose}>
      <Text>{message}</Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      <Button variant="danger" label={confirmLabel} isLoading={isPending} onPress={onConfirm} />
      <Button variant="secondary" label={t`Cancel`} onPress={onClose} />
    </Dialog>
  );
}
