import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { FieldError } from '@/ui/text-field';
import { getErrorMessage } from './error-messages';

/** The inline message of a failed action. It renders nothing when `error` is null. */
export function ErrorText({ error }: { error: Error | null }): ReactNode {
  const { t } = useLingui();
  return error && <FieldError message={t(getErrorMessage(error))} />;
}
