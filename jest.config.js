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
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@shopify/flash-list|'),
    ),
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper,
    modulePathIgnorePatterns,
  };
}

module.exports = {
  // With a cold cache, the first screen test of a worker transforms the whole app.
  testTimeout: 120_000,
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
