import { createContext } from 'react';

/** An observable FIFO queue of modal ids. */
export function createModalQueue() {
  const listeners = new Set();
  let modalIds = [];

  function setModalIds(nextModalIds) {
    modalIds = nextModalIds;
    listeners.forEach((listener) => listener());
  }

  return {
    getFirstId: () => modalIds[0],
    addId: (modalId) => setModalIds([...modalIds, modalId]),
    removeId: (modalId) => setModalIds(modalIds.filter((id) => id !== modalId)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/**
 * An iOS view controller ignores a request to present a second modal, so sibling sheets share a
 * queue. Each sheet is a view controller too, and provides a new queue to its children.
 */
export const ModalQueueContext = createContext(createModalQueue());
