import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { appState } from './appState';
import { backgroundTask } from './backgroundTask';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { createCrashReporter } from './crashReporter';
import { createDisplay } from './display';
import { draftFiles } from './draftFiles';
import { fetchResponse } from './fetchResponse';
import { haptics } from './haptics';
import { createIdentity } from './identity';
import { imageCache } from './imageCache';
import { links } from './links';
import { mediaPicker } from './mediaPicker';
import { createNetwork } from './network';
import { createNotifications } from './notifications/createNotifications';
import { openWebSocket } from './openWebSocket';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { TimePicker } from './TimePicker';
import { uploader } from './uploader';
import { VideoPlayer } from './VideoPlayer';

/** @returns {import('./types').Services} */
export function createDeviceServices() {
  // app.config.js validates the build settings and passes them in `extra`.
  const { version, extra } = Constants.expoConfig;

  return {
    crashReporter: createCrashReporter(extra.isCrashReportingEnabled),
    config: {
      apiUrl: extra.apiUrl,
      appVersion: version,
      platform: Platform.OS,
    },
    clock,
    createId: randomUUID,
    fetch: fetchResponse,
    openWebSocket,
    storage: AsyncStorage,
    secureStorage,
    network: createNetwork(),
    appState,
    links,
    notifications: createNotifications(),
    backgroundTask,
    clipboard,
    haptics,
    sharing,
    camera,
    mediaPicker,
    draftFiles,
    uploader,
    imageCache,
    identity: createIdentity(extra),
    display: createDisplay(),
    TimePicker,
    VideoPlayer,
  };
}
