// Runs as native ES modules: Babel would break import() and import.meta.url.
export default {
  displayName: 'node',
  rootDir: '..',
  testEnvironment: 'node',
  testMatch: ['**/*.test.js'],
  testPathIgnorePatterns: ['/node_modules/', '\\.(screen|browser)\\.test\\.js$'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transform: {},
  testTimeout: 60_000,
};
