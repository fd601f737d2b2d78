import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { printHtml } from '@/platform/print';
import { AsyncButton } from './async-button';

interface PrintButtonProps {
  label: string;
  variant?: 'primary' | 'secondary';
  createHtml: () => string;
}

export function PrintButton({
  label,
  variant = 'primary',
  createHtml,
}: PrintButtonProps): ReactNode {
  return (
    <AsyncButton
      variant={variant}
      icon={Printer}
      label={label}
      onPress={() => printHtml(createHtml())}
    />
  );
}
