import { createObservableValue } from './createObservableValue';

export function createFakeAppState() {
  const { getValue, setValue, ...listenerMethods } =
    createObservableValue(true);
  return {
    ...listenerMethods,
    isForeground: getValue,
    setForeground: setValue,
  };
}
