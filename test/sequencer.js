const Sequencer = require('@jest/test-sequencer').default;

const getProjectName = (test) => test.context.config.displayName.name;

/**
 * Runs the first file of each project, then the unit tests, then the remaining screen tests.
 * Without a cache, one worker per platform thus compiles the app while the others run unit tests.
 * In the default order, every worker would compile the same modules at the same time.
 */
module.exports = class CompileOnceSequencer extends Sequencer {
  async sort(tests) {
    const sortedTests = await super.sort(tests);
    const names = sortedTests.map(getProjectName);
    const firstTests = sortedTests.filter((_test, index) => names.indexOf(names[index]) === index);
    const unitTests = sortedTests.filter((test) => getProjectName(test) === 'unit');
    return [...new Set([...firstTests, ...unitTests, ...sortedTests])];
  }
};
