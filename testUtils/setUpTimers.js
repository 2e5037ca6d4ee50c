import { NOW } from './factories';

// React keeps a reference to this object. React Native's preset gives it a `jest.fn` that reads the
// machine's clock and records every call, which makes rendering slow and dependent on CPU speed.
performance.now = () => Date.now();

// `findBy` and `waitFor` advance these timers, so transitions and timeouts take no real time.
beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(NOW),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});
