import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Modal as NativeModal } from 'react-native';

let openModalCount = 0;

/** iOS refuses to present a modal from a view controller that already presents one. */
export function isModalOpen(): boolean {
  return openModalCount > 0;
}

interface ModalProps extends PropsWithChildren {
  label: string;
  isTransparent?: boolean;
  /** Called by Android's Back button and by the Escape key. */
  onClose: () => void;
}

/** Covers the whole window while mounted. */
export function Modal({ label, isTransparent, onClose, children }: ModalProps): ReactNode {
  useEffect(() => {
    openModalCount += 1;
    return () => {
      openModalCount -= 1;
    };
  }, []);

  return (
    <NativeModal
      aria-label={label}
      transparent={isTransparent}
      statusBarTranslucent
      navigationBarTranslucent
      // The iOS default is portrait only, which would rotate a landscape screen.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
    </NativeModal>
  );
}
