const SOURCE_ROOTS = ['<rootDir>/app', '<rootDir>/dev', '<rootDir>/test'];
const SOURCE_PATTERN = '\\.[jt]sx?$';
const PURE_DIRECTORY_PATTERN = '<rootDir>/app/(domain|data|utils|i18n)/';

/** Screen, service, store and acceptance tests run once for each phone platform. */
function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = preset.transform[SOURCE_PATTERN];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: SOURCE_ROOTS,
    testPathIgnorePatterns: [PURE_DIRECTORY_PATTERN],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '\\.css$': '<rootDir>/test/setup/emptyModule.js' },
    // Tests run the React Compiler's output, as the app does.
    transform: {
      [SOURCE_PATTERN]: [transformer, { caller: { ...caller, supportsReactCompiler: true } }],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@gorhom|'),
    ),
    // Animations and timeouts advance only when a test says so.
    fakeTimers: { enableGlobally: true, doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] },
    setupFilesAfterEnv: ['<rootDir>/test/setup/nativeModules.tsx'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'domain',
      testEnvironment: 'node',
      roots: SOURCE_ROOTS,
      testMatch: [`${PURE_DIRECTORY_PATTERN}**/*.test.ts`],
      transform: {
        '\\.ts$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
