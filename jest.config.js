const ES_MODULE_PACKAGES = '@formatjs|@noble|expo|fast-check|pure-rand';
const NATIVE_PACKAGES =
  'react-native|@react-native|@expo|@react-navigation|standard-navigation|@gorhom|@shopify|toastify';

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/server/', '/dev/.*/dist/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES}|${NATIVE_PACKAGES})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/@formatjs/.*/(locale-data|add-all-tz)',
  ],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

function buildPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: '<rootDir>/__tests__/support/resolver.js',
    testMatch: ['<rootDir>/__tests__/**/*.test.tsx', '<rootDir>/__tests__/native/**/*.test.ts'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/__tests__/support/setUpPhone.ts',
      '<rootDir>/__tests__/support/setUpEach.ts',
    ],
    moduleNameMapper: {
      ...sharedConfig.moduleNameMapper,
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    },
  };
}

module.exports = {
  globalSetup: '<rootDir>/__tests__/support/startServer.ts',
  globalTeardown: '<rootDir>/__tests__/support/stopServer.ts',
  testTimeout: 90_000,
  maxWorkers: '75%',
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/native/'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpEach.ts'],
    },
    buildPhoneProject('ios'),
    buildPhoneProject('android'),
  ],
};
