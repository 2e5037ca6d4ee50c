import { captureRef } from 'react-native-view-shot';

import { version } from '../../../package.json';
import { createFakeServices } from '../fakes/createFakeServices';

import { createPreviewCamera } from './createPreviewCamera';
import { createPreviewDraftFiles } from './createPreviewDraftFiles';
import { createPreviewIdentity } from './createPreviewIdentity';
import { createPreviewStorage } from './createPreviewStorage';
import { forwardBrowserEvents } from './forwardBrowserEvents';
import { persistDeviceState } from './persistDeviceState';
import { previewMediaPicker } from './previewMediaPicker';
import { PreviewTimePicker } from './PreviewTimePicker';
import { previewUploader } from './previewUploader';
import { PreviewVideoPlayer } from './PreviewVideoPlayer';

/** The fakes, with browser implementations of the services that reach the dev server or a file. */
export function createPreviewServices() {
  const apiUrl =
    process.env.EXPO_PUBLIC_API_URL || `http://${location.hostname}:8000`;
  const fakes = createFakeServices({
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  const { links, sharing } = fakes;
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
    identity: createPreviewIdentity(apiUrl),
    TimePicker: PreviewTimePicker,
    VideoPlayer: PreviewVideoPlayer,
  };
}
