const SCRIPT_PATTERN = '\\.[jt]sx?$';

// Name prefixes of the packages that publish ES modules, Flow or TypeScript.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'react-redux',
  'immer',
  '@notifee',
  'lucide-react-native',
];

const SHARED_OPTIONS = {
  roots: ['<rootDir>/src', '<rootDir>/bin', '<rootDir>/dev'],
  // Reading a global inside Jest's sandbox is slow, and React reads these for every element.
  sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object'],
};

const SHARED_SETUP_FILES = [
  '<rootDir>/testUtils/setUpConsole.js',
  '<rootDir>/testUtils/setUpI18n.js',
  '<rootDir>/testUtils/setUpTimers.js',
];

/** With Metro's `engine`, Babel keeps the syntax that Hermes runs, which is also much faster. */
function createTransformer(caller) {
  return [
    'babel-jest',
    {
      caller: { ...caller, engine: 'hermes' },
      configFile: require.resolve('./testUtils/babel.config.js'),
    },
  ];
}

function createPlatformProject(platform, directoryPattern) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [, { caller }] = preset.transform[SCRIPT_PATTERN];
  const transformer = createTransformer(caller);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    ...SHARED_OPTIONS,
    testMatch: [`<rootDir>/src/${directoryPattern}/**/*.test.js`],
    resolver: 'react-native-worklets/jest/resolver',
    // Metro's entry of this package. Its `main` has worklets compiled for an older Reanimated.
    moduleNameMapper: {
      '^react-native-draggable-flatlist$':
        'react-native-draggable-flatlist/src',
    },
    transform: { [SCRIPT_PATTERN]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/.+/lib/commonjs/.+\\.js$',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      ...SHARED_SETUP_FILES,
      '<rootDir>/testUtils/setUpNativeLibraries.js',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      ...SHARED_OPTIONS,
      testMatch: [
        '<rootDir>/src/{actions,api,domain,i18n,reducers,selectors,__tests__}/**/*.test.js',
        '<rootDir>/{bin,dev}/**/*.test.js',
      ],
      transform: { [SCRIPT_PATTERN]: createTransformer() },
      setupFilesAfterEnv: SHARED_SETUP_FILES,
    },
    createPlatformProject(
      'ios',
      '{components,containers,routes,services,utils}',
    ),
    createPlatformProject('android', '{routes,services}'),
  ],
};
