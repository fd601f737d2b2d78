import { useLingui } from '@lingui/react/macro';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Banner } from '@/ui/banner';

export function OfflineBanner(): ReactNode {
  const { t } = useLingui();
  return (
    <Banner
      status="warning"
      icon={WifiOff}
      title={t`Offline`}
      message={t`This is the last copy saved on this device.`}
    />
  );
}
