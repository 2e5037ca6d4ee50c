const path = require('node:path');

const { version } = require('./package.json');
const { findFirebaseFiles } = require('./plugins/findFirebaseFiles');
const { readBuildSettings } = require('./plugins/readBuildSettings');
const { withMainActivitySetup } = require('./plugins/withMainActivitySetup');
const { withNotificationIcon } = require('./plugins/withNotificationIcon');

const BACKGROUND_COLOR = '#0B5A73';

const APP_LINK_PATHS = ['/join', '/sign-in'];

// Absolute, because Gradle resolves this entry from every subproject.
const NOTIFEE_MAVEN_REPOSITORY = path.join(
  path.dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

const { isRelease, buildNumber, appId, apiUrl, appLinkHost, clientIds } =
  readBuildSettings(process.env);
const firebaseFiles = findFirebaseFiles();

module.exports = {
  name: 'Alongside',
  slug: 'alongside',
  scheme: 'alongside',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: BACKGROUND_COLOR,
  icon: './assets/images/icon.png',
  extra: { apiUrl, clientIds, isCrashReportingEnabled: Boolean(firebaseFiles) },

  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    googleServicesFile: firebaseFiles?.ios,
    // An empty list would still add the entitlement, which a free Apple account cannot sign.
    associatedDomains: appLinkHost && [`applinks:${appLinkHost}`],
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: !isRelease,
      },
      NSPhotoLibraryUsageDescription:
        'Alongside opens your photos so you can choose a picture or video for a story or your profile.',
    },
  },

  android: {
    package: appId,
    versionCode: Number(buildNumber),
    allowBackup: false,
    googleServicesFile: firebaseFiles?.android,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon-foreground.png',
      backgroundImage: './assets/images/adaptive-icon-background.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
    },
    // Google Play restricts these, and the system picker and optional exact alarms need none.
    blockedPermissions: [
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.USE_EXACT_ALARM',
      ...(isRelease ? ['android.permission.SYSTEM_ALERT_WINDOW'] : []),
    ],
    intentFilters: appLinkHost && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: APP_LINK_PATHS.map((linkPath) => ({
          scheme: 'https',
          host: appLinkHost,
          path: linkPath,
        })),
      },
    ],
  },

  plugins: [
    'expo-background-task',
    [
      'expo-build-properties',
      {
        android: {
          extraMavenRepos: [NOTIFEE_MAVEN_REPOSITORY],
          usesCleartextTraffic: !isRelease,
        },
        ios: {
          // Required by Xcode 27.
          enableSceneSupport: true,
          // React Native Firebase uses Swift Package Manager, which requires dynamic frameworks.
          ...(firebaseFiles && { useFrameworks: 'dynamic' }),
        },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission:
          'Alongside uses the camera to scan an invite, or to take a photo or video that you choose to share.',
        microphonePermission:
          'Alongside uses the microphone to record sound for your videos.',
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: !isRelease }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    [withNotificationIcon, { image: './assets/images/notification-icon.png' }],
    withMainActivitySetup,
    ...(firebaseFiles
      ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
      : []),
  ],
};
