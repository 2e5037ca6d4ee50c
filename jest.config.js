const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  '@notifee',
  'lucide-react-native',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/bin', '<rootDir>/dev'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPlatformProject(platform, directoryPattern) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/src/${directoryPattern}/**/*.test.js`],
    resolver: 'react-native-worklets/jest/resolver',
    // Metro's entry of this package. Its `main` has worklets compiled for an older Reanimated.
    moduleNameMapper: {
      '^react-native-draggable-flatlist$':
        'react-native-draggable-flatlist/src',
    },
    transform: {
      '\\.mjs$': transform['\\.[jt]sx?$'],
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/testUtils/setUpI18n.js',
      '<rootDir>/testUtils/setUpNativeLibraries.js',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: [
        '<rootDir>/src/{actions,api,domain,i18n,reducers,selectors,__tests__}/**/*.test.js',
        '<rootDir>/{bin,dev}/**/*.test.js',
      ],
      setupFilesAfterEnv: ['<rootDir>/testUtils/setUpI18n.js'],
    },
    createPlatformProject(
      'ios',
      '{components,containers,routes,services,utils}',
    ),
    createPlatformProject('android', '{routes,services}'),
  ],
};
