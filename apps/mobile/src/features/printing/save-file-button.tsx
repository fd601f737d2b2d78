import { useMutation } from '@tanstack/react-query';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { ErrorText } from '@/forms/error-text';
import type { TextFile } from '@/platform/file-types';
import { saveTextFile } from '@/platform/files';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';

interface SaveFileButtonProps {
  label: string;
  createFile: () => TextFile;
}

export function SaveFileButton({ label, createFile }: SaveFileButtonProps): ReactNode {
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => saveTextFile(createFile()),
  });
  return (
    <Column gap="xs">
      <Button
        variant="secondary"
        icon={FileDown}
        label={label}
        isLoading={isPending}
        onPress={() => mutate()}
      />
      <ErrorText error={error} />
    </Column>
  );
}
