import { createObservableValue } from './createObservableValue';

export function createFakeNetwork() {
  const { getValue, setValue, ...listenerMethods } =
    createObservableValue(true);
  return { ...listenerMethods, isOnline: getValue, setOnline: setValue };
}
