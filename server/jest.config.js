/** @type {import('jest').Config} */
module.exports = {
  // The tests run the app's sync client, so they use the app's Jest and Babel.
  rootDir: '..',
  roots: ['<rootDir>/server/test'],
  testEnvironment: 'node',
  testTimeout: 120_000,
};
