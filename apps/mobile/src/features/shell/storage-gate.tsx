import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import AppWindow from 'lucide-react-native/icons/app-window';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { PropsWithChildren, ReactNode } from 'react';
import { useStorageAccess } from '@/platform/storage-access';
import { MessageScreen } from './message-screen';

const DENIAL_MESSAGES = {
  locked: {
    icon: AppWindow,
    title: msg`Open in another tab`,
    message: msg`Money Quests works in one tab at a time. Close the other tab and this one will carry on.`,
  },
  insecure: {
    icon: LockOpen,
    title: msg`This page needs HTTPS`,
    message: msg`Your browser only saves your work on a secure page. Try the address with https:// at the start, or tell whoever runs this site.`,
  },
  unsupported: {
    icon: HardDrive,
    title: msg`This browser can't save your work`,
    message: msg`Leave private browsing, allow this site to store data, or try a newer browser.`,
  },
};

/** Renders `children` once this instance of the app has exclusive access to local storage. */
export function StorageGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useLingui();
  const access = useStorageAccess();
  if (access === 'pending') return null;
  if (access === 'granted') return children;
  const { icon, title, message } = DENIAL_MESSAGES[access];
  return <MessageScreen icon={icon} title={t(title)} message={t(message)} />;
}
