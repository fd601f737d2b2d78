import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { MessageScreen } from './message-screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <MessageScreen
      icon={Signpost}
      title={t`Page not found`}
      message={t`This street isn't on the map of Tamarind Bay.`}
    >
      <Button label={t`Back to the start`} onPress={() => router.replace('/')} />
    </MessageScreen>
  );
}
