import { useState } from 'react';
import { Modal } from 'react-native';

import { useIsScreenFocused } from '../../utils/hooks/useIsScreenFocused';
import { AppSwitcherOverlay } from '../AppSwitcherOverlay';
import { ToneProvider } from '../ToneProvider';

import { createModalQueue, ModalQueueContext } from './modalQueue';
import { SheetContent } from './SheetContent';
import { SheetPanel } from './SheetPanel';
import { useModalVisibility } from './useModalVisibility';

/**
 * A modal bottom sheet. Keep it mounted and toggle `isOpen`. `onClose` is the user's request to
 * close it; `onClosed` runs once it is gone, when a native picker can be presented.
 */
export function Sheet({ isOpen, title, onClose, onClosed, children }) {
  // A native modal would otherwise cover the screen that a link or a notification opens.
  const isShown = useIsScreenFocused() && Boolean(isOpen);
  const isVisible = useModalVisibility(isShown, onClosed);
  const [childQueue] = useState(createModalQueue);
  const requestClose = () => onClose();

  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      onRequestClose={requestClose}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <ModalQueueContext value={childQueue}>
        <ToneProvider tone="system">
          <SheetPanel isOpen={isShown} onClose={requestClose}>
            <SheetContent isOpen={isShown} title={title}>
              {children}
            </SheetContent>
          </SheetPanel>
        </ToneProvider>
      </ModalQueueContext>
      <AppSwitcherOverlay />
    </Modal>
  );
}
