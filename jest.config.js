const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/server/'];

function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const sourcePattern = '\\.[jt]sx?$';
  const [transformer, options] = preset.transform[sourcePattern];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{screens,native}/**/*.test.{ts,tsx}'],
    // The phone bundles run through React Compiler, so the screen tests do too.
    transform: {
      [sourcePattern]: [
        transformer,
        { ...options, caller: { ...options.caller, supportsReactCompiler: true } },
      ],
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper,
    modulePathIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
