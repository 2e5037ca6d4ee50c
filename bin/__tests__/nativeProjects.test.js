import { execFile } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const CONFIGURATION_PATHS = [
  'app.config.js',
  'assets/images',
  'package.json',
  'plugins',
  'react-native.config.js',
];
const PREBUILD_TIMEOUT_MS = 180_000;

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const MAIN_ACTIVITY =
  'android/app/src/main/java/org/example/prayer/MainActivity.kt';
const APP_GRADLE = 'android/app/build.gradle';
const INFO_PLIST = 'ios/Alongside/Info.plist';
const ENTITLEMENTS = 'ios/Alongside/Alongside.entitlements';

const FIREBASE_FILES = {
  'google-services.json': '{}',
  'GoogleService-Info.plist': '<plist version="1.0"><dict></dict></plist>',
};

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));

/** `expo prebuild` rewrites package.json, so it runs in a copy of the configuration. */
function createProjectCopy({ environment = {}, files = {} }) {
  const directory = mkdtempSync(path.join(temporaryDirectory, 'project-'));
  const resolvePath = (relativePath) => path.join(directory, relativePath);

  for (const relativePath of CONFIGURATION_PATHS) {
    cpSync(
      path.join(PROJECT_DIRECTORY, relativePath),
      resolvePath(relativePath),
      { recursive: true },
    );
  }
  for (const [fileName, content] of Object.entries(files)) {
    writeFileSync(resolvePath(fileName), content);
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    resolvePath('node_modules'),
  );

  const runExpoScript = (scriptName, args) =>
    promisify(execFile)(
      process.execPath,
      [`node_modules/expo/bin/${scriptName}`, ...args],
      {
        cwd: directory,
        env: {
          PATH: process.env.PATH,
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          ...environment,
        },
      },
    );

  return {
    runPrebuild: () => runExpoScript('cli', ['prebuild', '--no-install']),
    async listLinkedFirebasePackages() {
      const { stdout } = await runExpoScript('autolinking', [
        'react-native-config',
        '--platform=ios',
        '--json',
      ]);
      return Object.keys(JSON.parse(stdout).dependencies).filter((name) =>
        name.includes('firebase'),
      );
    },
    hasFile: (relativePath) => existsSync(resolvePath(relativePath)),
    /** Removes the whitespace between XML elements. */
    readFile: (relativePath) =>
      readFileSync(resolvePath(relativePath), 'utf8').replace(/>\s+</g, '><'),
  };
}

afterAll(() => {
  rmSync(temporaryDirectory, { recursive: true });
});

describe('a release build with the Firebase files', () => {
  const project = createProjectCopy({
    environment: {
      APP_VARIANT: 'release',
      APP_ID: 'org.example.prayer',
      EXPO_PUBLIC_API_URL: 'https://alongside.test',
    },
    files: FIREBASE_FILES,
  });

  beforeAll(project.runPrebuild, PREBUILD_TIMEOUT_MS);

  it.each([
    ['uses APP_ID', APP_GRADLE, "applicationId 'org.example.prayer'"],
    [
      'disables the recent apps screenshot',
      MAIN_ACTIVITY,
      'setRecentsScreenshotEnabled(false)',
    ],
    [
      'drops the link of a restored task',
      MAIN_ACTIVITY,
      'intent.setData(null)',
    ],
    ['disables Android backup', MANIFEST, 'allowBackup="false"'],
    ['forbids cleartext on Android', MANIFEST, 'usesCleartextTraffic="false"'],
    [
      'forbids cleartext on iOS',
      INFO_PLIST,
      'NSAllowsLocalNetworking</key><false/>',
    ],
    ['verifies app links on Android', MANIFEST, 'autoVerify="true"'],
    ['claims the API host on iOS', ENTITLEMENTS, 'applinks:alongside.test'],
    ['permits the background task', INFO_PLIST, '<string>processing</string>'],
    [
      'follows the system color scheme',
      INFO_PLIST,
      'UIUserInterfaceStyle</key><string>Automatic',
    ],
    ['supports the iPad', INFO_PLIST, 'UISupportedInterfaceOrientations~ipad'],
    [
      "adds notifee's Maven repository",
      'android/gradle.properties',
      '@notifee/react-native/android/libs',
    ],
    [
      'applies the Crashlytics plugin',
      APP_GRADLE,
      'com.google.firebase.crashlytics',
    ],
    [
      'starts Firebase on iOS',
      'ios/Alongside/AppDelegate.swift',
      'FirebaseApp.configure()',
    ],
    [
      'uses dynamic frameworks',
      'ios/Podfile.properties.json',
      '"ios.useFrameworks": "dynamic"',
    ],
  ])('%s', (description, filePath, expectedText) => {
    expect(project.readFile(filePath)).toContain(expectedText);
  });

  it.each(['/join', '/sign-in'])('claims %s on Android', (linkPath) => {
    expect(project.readFile(MANIFEST)).toContain(
      `android:host="alongside.test" android:path="${linkPath}"`,
    );
  });

  it.each([
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VIDEO',
    'SYSTEM_ALERT_WINDOW',
    'USE_EXACT_ALARM',
  ])('blocks the permission %s', (permission) => {
    expect(project.readFile(MANIFEST)).toContain(
      `${permission}" tools:node="remove"`,
    );
  });

  it.each(['Camera', 'Microphone', 'PhotoLibrary'])(
    'has its own text for the %s permission',
    (name) => {
      expect(project.readFile(INFO_PLIST)).toContain(
        `NS${name}UsageDescription</key><string>Alongside`,
      );
    },
  );

  it('adds the notification icon', () => {
    expect(
      project.hasFile(
        'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png',
      ),
    ).toBe(true);
  });

  it('links both Firebase packages', async () => {
    expect(await project.listLinkedFirebasePackages()).toHaveLength(2);
  });
});

describe('a development build without settings or Firebase files', () => {
  const project = createProjectCopy({});

  beforeAll(project.runPrebuild, PREBUILD_TIMEOUT_MS);

  it.each([
    ['uses the default id', APP_GRADLE, "applicationId 'app.alongside.mobile'"],
    ['allows cleartext on Android', MANIFEST, 'usesCleartextTraffic="true"'],
    [
      'allows local cleartext on iOS',
      INFO_PLIST,
      'NSAllowsLocalNetworking</key><true/>',
    ],
    ['registers the scheme on Android', MANIFEST, 'scheme="alongside"'],
    ['registers the scheme on iOS', INFO_PLIST, '<string>alongside</string>'],
  ])('%s', (description, filePath, expectedText) => {
    expect(project.readFile(filePath)).toContain(expectedText);
  });

  it('needs no iOS entitlement', () => {
    expect(project.readFile(ENTITLEMENTS)).not.toContain('<key>');
  });

  it('applies no Google services plugin', () => {
    expect(project.readFile(APP_GRADLE)).not.toContain('google-services');
  });

  it('links no Firebase package', async () => {
    expect(await project.listLinkedFirebasePackages()).toEqual([]);
  });
});

it('names the missing Firebase file when only one exists', async () => {
  const project = createProjectCopy({
    files: { 'google-services.json': '{}' },
  });

  await expect(project.runPrebuild()).rejects.toThrow(
    'GoogleService-Info.plist is missing',
  );
});
