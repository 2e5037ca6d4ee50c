import { AppState } from 'react-native';

import { skipRepeatedValues } from './skipRepeatedValues';

// iOS reports `inactive` while a system prompt covers the app.
const FOREGROUND_STATES = ['active', 'inactive'];

export const appState = {
  addListener(listener) {
    const notifyListener = skipRepeatedValues(listener);
    const handleState = (state) =>
      notifyListener(FOREGROUND_STATES.includes(state));

    const subscription = AppState.addEventListener('change', handleState);
    handleState(AppState.currentState);
    return () => subscription.remove();
  },
};
