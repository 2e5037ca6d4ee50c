import { captureRef } from 'react-native-view-shot';

import { version } from '../../../package.json';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeTimePicker } from '../fakes/FakeTimePicker';

import { createPreviewCamera } from './createPreviewCamera';
import { createPreviewDraftFiles } from './createPreviewDraftFiles';
import { createPreviewIdentity } from './createPreviewIdentity';
import { createPreviewStorage } from './createPreviewStorage';
import { fetchBlob } from './fetchBlob';
import { forwardBrowserEvents } from './forwardBrowserEvents';
import { persistDeviceState } from './persistDeviceState';
import { previewMediaPicker } from './previewMediaPicker';
import { previewUploader } from './previewUploader';
import { PreviewVideoPlayer } from './PreviewVideoPlayer';

/** The fakes, with browser implementations of the services that reach the dev server or a file. */
export function createPreviewServices() {
  const apiUrl =
    process.env.EXPO_PUBLIC_API_URL || `http://${location.hostname}:8000`;
  const fakes = createFakeServices({
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  const { links, sharing, imageCache } = fakes;
  const { loadFiles, ...draftFiles } = createPreviewDraftFiles();

  persistDeviceState(fakes);
  forwardBrowserEvents(fakes);

  async function fetchWhileOnline(...args) {
    if (!fakes.network.isOnline()) {
      throw new TypeError('Network request failed');
    }
    return fetch(...args);
  }

  async function openUrl(url) {
    window.open(url, '_blank', 'noopener');
    links.openedUrls.push(url);
  }

  async function shareViewAsImage(viewRef) {
    const dataUrl = await captureRef(viewRef, { result: 'data-uri' });
    sharing.shares.push({ type: 'image', dataUrl });
  }

  // Fills the HTTP cache, from which expo-image reads in a browser.
  const prefetchImage = (source) =>
    fetchBlob(source.uri, { headers: source.headers }).then(
      () => imageCache.prefetchImage(source),
      () => false,
    );

  return {
    ...fakes,
    ...createPreviewStorage(loadFiles()),
    config: { ...fakes.config, apiUrl, appVersion: version },
    fetch: fetchWhileOnline,
    // A browser cannot set WebSocket headers; the dev server reads the token from the subprotocol.
    openWebSocket: (url, token) => new WebSocket(url, ['bearer', token]),
    links: Object.assign(links, { openUrl }),
    sharing: { ...sharing, shareViewAsImage },
    camera: createPreviewCamera(fakes.camera),
    mediaPicker: previewMediaPicker,
    draftFiles,
    uploader: previewUploader,
    imageCache: { ...imageCache, prefetchImage },
    identity: createPreviewIdentity(apiUrl),
    TimePicker: FakeTimePicker,
    VideoPlayer: PreviewVideoPlayer,
  };
}
