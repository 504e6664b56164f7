import nodeConfig from './jest.node.config.js';

export default {
  ...nodeConfig,
  displayName: 'browser',
  testMatch: ['**/*.browser.test.js'],
  testPathIgnorePatterns: ['/node_modules/'],
  // The first page load waits for Metro or Vite to bundle.
  testTimeout: 300_000,
};
