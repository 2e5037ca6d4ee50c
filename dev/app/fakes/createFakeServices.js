import { createFakeAppState } from './createFakeAppState';
import { createFakeBackgroundTask } from './createFakeBackgroundTask';
import { createFakeCamera } from './createFakeCamera';
import { createFakeClipboard } from './createFakeClipboard';
import { createFakeClock } from './createFakeClock';
import { createFakeCrashReporter } from './createFakeCrashReporter';
import { createFakeDisplay } from './createFakeDisplay';
import { createFakeDraftFiles } from './createFakeDraftFiles';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeId } from './createFakeId';
import { createFakeIdentity } from './createFakeIdentity';
import { createFakeImageCache } from './createFakeImageCache';
import { createFakeLinks } from './createFakeLinks';
import { createFakeMediaPicker } from './createFakeMediaPicker';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakeSecureStorage } from './createFakeSecureStorage';
import { createFakeSharing } from './createFakeSharing';
import { createFakeStorage } from './createFakeStorage';
import { createFakeUploader } from './createFakeUploader';
import { createFakeWebSockets } from './createFakeWebSockets';

/**
 * Every service except `fetch` and the views (see `addFakeViews`). In each fake the service's
 * methods come first, then its control methods and recorded state. Nothing imports react-native.
 */
export function createFakeServices({
  now,
  timeZone = 'UTC',
  platform = 'ios',
} = {}) {
  const clock = createFakeClock({ now, timeZone });
  const network = createFakeNetwork();
  const appState = createFakeAppState();
  const links = createFakeLinks();
  const notifications = createFakeNotifications({ clock, appState, platform });
  const backgroundTask = createFakeBackgroundTask();
  const { openWebSocket, ...webSockets } = createFakeWebSockets();

  clock.addListener(notifications.deliverDueNotifications);

  /** Ends the app's process: drops its listeners, handlers and sockets, and keeps the OS state. */
  function terminateApp() {
    for (const service of [clock, network, appState, links]) {
      service.removeAllListeners();
    }
    notifications.setEventHandler(null);
    backgroundTask.setHandler(null);
    webSockets.dropConnections();
    clock.addListener(notifications.deliverDueNotifications);
  }

  return {
    config: { apiUrl: 'https://alongside.test', appVersion: '1.0.0', platform },
    clock,
    createId: createFakeId,
    openWebSocket,
    storage: createFakeStorage(),
    secureStorage: createFakeSecureStorage(),
    network,
    appState,
    links,
    notifications,
    backgroundTask,
    clipboard: createFakeClipboard(),
    haptics: createFakeHaptics(),
    sharing: createFakeSharing(),
    camera: createFakeCamera(),
    mediaPicker: createFakeMediaPicker(),
    draftFiles: createFakeDraftFiles(),
    uploader: createFakeUploader(network),
    imageCache: createFakeImageCache(network),
    identity: createFakeIdentity(),
    crashReporter: createFakeCrashReporter(),
    display: createFakeDisplay(),

    webSockets,
    terminateApp,
  };
}
