import { createListenerSet } from './createListenerSet';

/** A value whose listeners are called on subscription and on each change. */
export function createObservableValue(initialValue) {
  const { addListener, removeAllListeners, notifyListeners } =
    createListenerSet();
  let value = initialValue;

  return {
    addListener(listener) {
      listener(value);
      return addListener(listener);
    },
    removeAllListeners,
    getValue: () => value,
    setValue(nextValue) {
      if (nextValue !== value) {
        value = nextValue;
        notifyListeners(value);
      }
    },
  };
}
