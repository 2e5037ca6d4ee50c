import {
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useState,
  useSyncExternalStore,
} from 'react';

import { durationsMs } from '../../theme';

import { ModalQueueContext } from './modalQueue';

// iOS removes a hidden modal asynchronously, and cannot present a picker or modal until then.
const NATIVE_DISMISSAL_MS = 100;

function useIsFirstInQueue(isQueued) {
  const queue = useContext(ModalQueueContext);
  const modalId = useId();

  useEffect(() => {
    if (isQueued) {
      queue.addId(modalId);
      return () => queue.removeId(modalId);
    }
  }, [isQueued, modalId, queue]);

  return useSyncExternalStore(
    queue.subscribe,
    () => queue.getFirstId() === modalId,
  );
}

/**
 * Returns the `visible` prop of a Modal whose phases are open, exiting (the animation),
 * dismissing (the native removal) and closed. Calls `onClosed` on entering the last one.
 */
export function useModalVisibility(isOpen, onClosed) {
  const [phase, setPhase] = useState('closed');
  if (isOpen !== (phase === 'open')) {
    setPhase(isOpen ? 'open' : 'exiting');
  }

  const finishClosing = useEffectEvent(() => {
    setPhase('closed');
    onClosed?.();
  });

  useEffect(() => {
    let timeoutId;
    if (phase === 'exiting') {
      timeoutId = setTimeout(() => setPhase('dismissing'), durationsMs.medium);
    } else if (phase === 'dismissing') {
      timeoutId = setTimeout(() => finishClosing(), NATIVE_DISMISSAL_MS);
    }
    return () => clearTimeout(timeoutId);
  }, [phase]);

  const isFirstInQueue = useIsFirstInQueue(phase !== 'closed');
  return isFirstInQueue && (phase === 'open' || phase === 'exiting');
}
