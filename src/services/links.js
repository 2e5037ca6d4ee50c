import * as Linking from 'expo-linking';

import { appState } from './appState';

/** @type {import('./types').Links} */
export const links = {
  addListener(listener) {
    function consumeUrl(url) {
      if (url) {
        Linking.clearInitialURL();
        listener(url);
      }
    }

    const urlSubscription = Linking.addEventListener('url', ({ url }) =>
      consumeUrl(url),
    );
    // Android emits no event for a link that creates the activity, and this runtime can be older
    // than the activity. The launch URL is therefore read again on each change of app state.
    const removeAppStateListener = appState.addListener(() =>
      consumeUrl(Linking.getLinkingURL()),
    );

    return () => {
      urlSubscription.remove();
      removeAppStateListener();
    };
  },
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
