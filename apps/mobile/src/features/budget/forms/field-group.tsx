import { useLingui } from '@lingui/react/macro';
import type { PropsWithChildren, ReactNode } from 'react';
import { getCodeMessage } from '@/forms/error-messages';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { FieldError } from '@/ui/text-field';

interface FieldGroupProps extends PropsWithChildren {
  /** The control inside has the same accessible name. */
  label: string;
  errorCode?: string;
}

/** The label and error of a field that is not a text input. */
export function FieldGroup({ label, errorCode, children }: FieldGroupProps): ReactNode {
  const { t } = useLingui();
  return (
    <Column gap="xs">
      <Text variant="smallStrong" aria-hidden>
        {label}
      </Text>
      {children}
      {errorCode ? <FieldError message={t(getCodeMessage(errorCode))} /> : null}
    </Column>
  );
}
