const { projects } = require('../jest.config');

/** @type {import('jest').Config} */
module.exports = {
  // The tests run the app's sync client, so they are compiled like the app's unit tests.
  ...projects.find(({ displayName }) => displayName === 'unit'),
  displayName: 'server',
  rootDir: '..',
  roots: ['<rootDir>/server/test'],
  modulePathIgnorePatterns: [],
  testTimeout: 120_000,
};
