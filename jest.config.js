const SOURCE_PATTERN = '\\.[jt]sx?$';

// These directories import neither React nor Expo, so they run once, in plain Node.
const NODE_DIRECTORIES = [
  'src/database',
  'src/enigma2',
  'src/playback',
  'dev/probe',
  'dev/receiver',
].map((directory) => `<rootDir>/${directory}/`);
const NODE_TEST_PATTERN = '\\.node\\.test\\.ts$';

const sharedOptions = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Metro bundles this source. The CommonJS build that Jest would pick has no worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

function createPlatformProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = transform[SOURCE_PATTERN];
  const caller = { ...babelOptions.caller, supportsReactCompiler: true };
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev,tests/acceptance}/**/*.test.ts?(x)'],
    testPathIgnorePatterns: [...NODE_DIRECTORIES, NODE_TEST_PATTERN],
    testEnvironment: '<rootDir>/tests/support/jest-environment.js',
    setupFiles: ['<rootDir>/tests/support/jest-setup.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest-setup-hooks.js'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      [SOURCE_PATTERN]: [babelJest, { ...babelOptions, caller, presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@exodus/bytes|@shopify/flash-list))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testMatch: [
    ...NODE_DIRECTORIES.map((directory) => `${directory}**/*.test.ts`),
    '<rootDir>/{src,dev}/**/*.node.test.ts',
  ],
  transform: {
    [SOURCE_PATTERN]: [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { platform: 'web', isServer: true } },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!@exodus/bytes)'],
};

// A zone with daylight saving time, so that date tests give the same result on every machine.
process.env.TZ = 'Europe/Berlin';

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
  // The first render of a test file transforms the whole app when the cache is empty.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
};
