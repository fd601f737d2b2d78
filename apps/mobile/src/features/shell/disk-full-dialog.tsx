import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { useDeviceServices } from '@/services';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { isModalOpen } from '@/ui/modal';
import { Text } from '@/ui/text';

export const DISK_FULL_TEXT = {
  title: msg`This device is out of space`,
  message: msg`Your last change was not saved. Everything before it is safe. Delete some photos, videos or downloads, then try again.`,
};

/** Opens when a statement fails on a full disk. An open dialog shows that error inline instead. */
export function DiskFullDialog(): ReactNode {
  const { t } = useLingui();
  const { database } = useDeviceServices();
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    return database.subscribeToDiskFull(() => {
      if (!isModalOpen()) setIsOpen(true);
    });
  }, [database]);

  if (!isOpen) return null;
  return (
    <Dialog title={t(DISK_FULL_TEXT.title)} onClose={() => setIsOpen(false)}>
      <Text>{t(DISK_FULL_TEXT.message)}</Text>
      <Button label={t`OK`} onPress={() => setIsOpen(false)} />
    </Dialog>
  );
}
