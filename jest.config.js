const expoPreset = require('jest-expo/jest-preset');

// Tests of these directories render components or call native wrappers, so they run once for each
// platform. All other tests are plain JavaScript and run once, under Node.
const PLATFORM_TEST_PATTERN = '/test/(acceptance|screen|component|services/device)/';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'gifted-charts-core',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  modulePaths: ['<rootDir>/src'],
  testEnvironment: '<rootDir>/test/setup/timeZoneEnvironment.js',
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      // Metro loads this from source. Jest would pick the CommonJS build, in which Babel cannot
      // recognize the gesture callbacks as worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    testRegex: `${PLATFORM_TEST_PATTERN}.*\\.test\\.js$`,
    testMatch: null,
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      ...expoPreset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/failOnConsoleOutput.js',
      '<rootDir>/test/setup/nativeEvents.js',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testRegex: '\\.test\\.js$',
      testPathIgnorePatterns: [PLATFORM_TEST_PATTERN],
      setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsoleOutput.js'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
