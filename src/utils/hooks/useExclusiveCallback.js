import { useRef } from 'react';

/** Wraps `callback` so that a call is dropped while the promise of an earlier call is pending. */
export function useExclusiveCallback(callback) {
  const isPendingRef = useRef(false);

  return async (...args) => {
    if (isPendingRef.current) {
      return;
    }
    const result = callback(...args);
    if (result instanceof Promise) {
      isPendingRef.current = true;
      await result.finally(() => {
        isPendingRef.current = false;
      });
    }
  };
}
