import { useLingui } from '@lingui/react/macro';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useLayoutEffect, type ReactNode } from 'react';
import { MessageScreen } from '@/features/shell/message-screen';
import { Button } from '@/ui/button';
import { LoadingState } from '@/ui/loading-state';
import { loadDeferredChunk, useDeferredChunk } from './chunk-loader';

/** Requests the deferred chunk on mount, and shows the state of its download. */
export function ChunkFallback(): ReactNode {
  const { t } = useLingui();
  const { hasFailed } = useDeferredChunk();
  // The request clears an earlier failure, which must happen before the first paint.
  useLayoutEffect(() => void loadDeferredChunk(), []);

  if (!hasFailed) return <LoadingState />;
  return (
    <MessageScreen
      icon={WifiOff}
      title={t`The game didn't finish loading`}
      message={t`Check your connection, then try again. If that doesn't help, reload this page.`}
    >
      <Button label={t`Try again`} onPress={() => void loadDeferredChunk()} />
    </MessageScreen>
  );
}
