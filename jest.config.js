const shared = {
  roots: ['<rootDir>/src'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

// Code with no screens runs as modern JavaScript, which is several times faster than Babel's output.
const withoutScreens = {
  ...shared,
  transform: { '\\.(m?js|ts)$': '<rootDir>/src/__tests__/support/transform.js' },
  transformIgnorePatterns: [
    '/node_modules/(?!(wgpu-matrix|earcut|potpack|three|property-graph|fast-check|pure-rand)/)',
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...withoutScreens,
      displayName: 'unit',
      testMatch: ['**/*.test.ts', '!**/*.gpu.test.ts'],
    },
    {
      ...withoutScreens,
      displayName: 'gpu',
      testMatch: ['**/*.gpu.test.ts'],
      testEnvironment: '<rootDir>/src/__tests__/support/dawnEnvironment.js',
    },
  ],
};
