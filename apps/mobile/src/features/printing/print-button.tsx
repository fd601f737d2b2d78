import { useMutation } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { ErrorText } from '@/forms/error-text';
import { printHtml } from '@/platform/print';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';

interface PrintButtonProps {
  label: string;
  variant?: 'primary' | 'secondary';
  createHtml: () => string;
}

export function PrintButton({ label, variant, createHtml }: PrintButtonProps): ReactNode {
  const { mutate, isPending, error } = useMutation({ mutationFn: () => printHtml(createHtml()) });
  return (
    <Column gap="xs">
      <Button
        variant={variant}
        icon={Printer}
        label={label}
        isLoading={isPending}
        onPress={() => mutate()}
      />
      <ErrorText error={error} />
    </Column>
  );
}
