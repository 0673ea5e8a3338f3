const iosPreset = require('jest-expo/ios/jest-preset');

const [nodeModulesPattern, ...otherIgnorePatterns] = iosPreset.transformIgnorePatterns;
const ES_MODULE_PACKAGES = 'd3-|internmap';

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    nodeModulesPattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ...otherIgnorePatterns,
  ],
  // The presets' pattern leaves out .mjs, which d3 uses.
  transform: { '\\.mjs$': 'babel-jest' },
  roots: ['<rootDir>/src', '<rootDir>/test'],
};

// A .test.ts file runs once, in Node. A .test.tsx or .native.test.ts file runs under both phone presets.
function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx', '<rootDir>/test/**/*.native.test.ts'],
    setupFiles: ['<rootDir>/test/support/setupNativeMocks.tsx'],
    fakeTimers: { enableGlobally: true },
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      transform: { '\\.(mjs|[jt]sx?)$': 'babel-jest' },
      testMatch: ['<rootDir>/test/**/*.test.ts', '!**/*.native.test.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
