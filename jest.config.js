const shared = { moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' } };

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testMatch: ['<rootDir>/tests/**/*.test.ts'],
    },
    {
      ...shared,
      displayName: 'screens',
      preset: 'jest-expo/android',
      roots: ['<rootDir>/tests/screens'],
    },
  ],
};
