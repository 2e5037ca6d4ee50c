const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const i18nextPlugin = require('eslint-plugin-i18next');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

const JEST_FILES = ['**/__tests__/**', 'testUtils/**'];

const ICON_ROOT_IMPORT = {
  name: 'lucide-react-native',
  message:
    'Import lucide-react-native/icons/NAME; the package root bundles every icon.',
};

const NATIVE_LIBRARY_IMPORTS = {
  regex:
    '^(@notifee/|@react-native-(firebase|async-storage)/|@react-native-community/(netinfo|datetimepicker)|react-native-(image-crop-picker|view-shot)|expo-(auth-session|background-task|camera|clipboard|crypto|file-system|haptics|linking|localization|secure-store|sharing|video))',
  message: 'Only src/services imports this library; use the injected service.',
};

function forbidImports(targetDirectory, sourceDirectories) {
  return {
    target: `src/${targetDirectory}`,
    from: sourceDirectories.map((name) => `src/${name}`),
  };
}

const UI_DIRECTORIES = ['components', 'containers', 'routes'];
const STATE_DIRECTORIES = ['actions', 'api', 'reducers', 'selectors'];

module.exports = defineConfig([
  globalIgnores([
    'build',
    '**/dist',
    '**/.expo',
    'server/.venv',
    'src/api/generated',
  ]),
  expoConfig,
  prettierConfig,
  {
    linterOptions: { noInlineConfig: true },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      curly: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'max-lines': ['error', 300],
      'max-params': ['error', 3],
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'no-restricted-imports': ['error', { paths: [ICON_ROOT_IMPORT] }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: JEST_FILES,
    plugins: { i18next: i18nextPlugin },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'aria-label',
              'accessibilityHint',
              'label',
              'title',
              'message',
              'placeholder',
            ],
          },
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['index.js', 'src'], from: ['dev', 'testUtils'] },
            forbidImports('domain', [
              ...UI_DIRECTORIES,
              ...STATE_DIRECTORIES,
              'services',
              'i18n',
            ]),
            forbidImports('components', [
              ...STATE_DIRECTORIES,
              'containers',
              'routes',
              'services',
            ]),
            forbidImports('containers', ['routes', 'services']),
            forbidImports('services', [
              ...STATE_DIRECTORIES,
              'containers',
              'routes',
            ]),
            ...STATE_DIRECTORIES.map((name) =>
              forbidImports(name, [...UI_DIRECTORIES, 'services']),
            ),
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [ICON_ROOT_IMPORT], patterns: [NATIVE_LIBRARY_IMPORTS] },
      ],
    },
  },
  { files: JEST_FILES, ...jestPlugin.configs['flat/recommended'] },
  // Nothing imports a test, and the rule would traverse the whole app again for each one.
  { files: ['**/*.{spec,test}.js'], rules: { 'import/no-cycle': 'off' } },
  {
    files: [
      '*.config.js',
      'bench/**',
      'bin/**',
      'dev/**',
      'e2e/**',
      'plugins/**',
      ...JEST_FILES,
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['bench/**', 'bin/**', 'dev/bin/**'],
    rules: { 'no-console': 'off' },
  },
]);
