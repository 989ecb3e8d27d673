const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A feature imports only the features before it, so features form no cycle.
const FEATURE_ORDER = [
  'preferences',
  'diagnostics',
  'receivers',
  'now-playing',
  'premium',
  'channels',
  'timers',
  'downloads',
  'recordings',
  'guide',
  'search',
  'player',
  'first-run',
  'settings',
  'startup',
];

// Each directory of src/ with the others that it may import.
const ALLOWED_IMPORTS = {
  enigma2: [],
  playback: ['enigma2'],
  database: [],
  locales: [],
  theme: [],
  components: ['theme', 'locales'],
  services: ['playback', 'enigma2', 'database'],
  platform: ['services', 'playback', 'enigma2', 'database', 'theme'],
  features: ['playback', 'enigma2', 'database', 'services', 'components', 'theme', 'locales'],
  app: ['features', 'components', 'theme', 'locales'],
};

const importZones = [
  { target: './src', from: './dev' },
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories],
  })),
  ...FEATURE_ORDER.map((feature, index) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: FEATURE_ORDER.slice(0, index + 1),
  })),
];

const TEXT_PROPS =
  '/^(title|label|detail|message|placeholder|hint|accessibilityLabel|accessibilityHint)$/';
const restrictedSyntax = [
  { selector: 'JSXText[value=/[A-Za-z]{2}/]', message: 'User text belongs in src/locales.' },
  {
    selector: `JSXAttribute[name.name=${TEXT_PROPS}] > Literal[value=/[A-Za-z]{2}/]`,
    message: 'User text belongs in src/locales.',
  },
  {
    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
    message: 'Colours belong in src/theme.',
  },
  { selector: "Identifier[name='__DEV__']", message: 'The dev entry hands stand-ins in.' },
];

const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  expoConfig,
  { ignores: ['dist/', '**/.expo/', '**/expo-env.d.ts', '{,dev/}{android,ios}/'] },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-empty': 'error',
      // tsc checks these, and the plugin parses every imported package to repeat it.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...restrictedSyntax] },
  },
  {
    files: ['src/{enigma2,playback}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*'] }] },
  },
]);
