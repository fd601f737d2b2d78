import { useLingui } from '@lingui/react/macro';
import type { ErrorBoundaryProps } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { isDiskFullError } from '@/storage/database';
import { Button } from '@/ui/button';
import { UiRoot } from '@/ui/ui-root';
import { DISK_FULL_TEXT } from './disk-full-dialog';
import { MessageScreen } from './message-screen';

export function ErrorScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  const { t } = useLingui();
  const content = isDiskFullError(error)
    ? { icon: HardDrive, title: t(DISK_FULL_TEXT.title), message: t(DISK_FULL_TEXT.message) }
    : {
        icon: Wrench,
        title: t`Something went wrong`,
        message: t`Your saved work is safe. If this keeps happening, close the app and open it again.`,
      };
  return (
    <MessageScreen {...content}>
      <Button label={t`Try again`} onPress={onRetry} />
    </MessageScreen>
  );
}

/** Replaces the root layout, so it needs its own UiRoot. */
export function RootErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <UiRoot>
      <ErrorScreen error={error} onRetry={() => void retry()} />
    </UiRoot>
  );
}
