import { createListenerSet } from './createListenerSet';

export function createFakeLinks() {
  const { addListener, removeAllListeners, notifyListeners } =
    createListenerSet();
  let initialUrl = null;

  const links = {
    addListener(listener) {
      if (initialUrl) {
        listener(initialUrl);
      }
      return addListener(listener);
    },
    async openUrl(url) {
      links.openedUrls.push(url);
    },
    async openAppSettings() {
      links.settingsOpenCount += 1;
    },

    openedUrls: [],
    settingsOpenCount: 0,
    removeAllListeners,
    setInitialUrl(url) {
      initialUrl = url;
    },
    emitUrl(url) {
      notifyListeners(url);
    },
  };
  return links;
}
