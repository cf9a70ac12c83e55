const DefaultSequencer = require('@jest/test-sequencer').default;

function getProjectName(test) {
  return test.context.config.displayName.name;
}

/**
 * Starts one screen test of each platform, then the core tests, then the other screen tests. With an empty cache,
 * the first test of a platform transforms most of its modules, and a concurrent one would transform them again.
 */
module.exports = class Sequencer extends DefaultSequencer {
  sort(tests) {
    const slowestFirst = super.sort(tests);
    const firstScreenTests = ['ios', 'android'].flatMap(
      (platform) => slowestFirst.find((test) => getProjectName(test) === platform) ?? [],
    );
    const coreTests = slowestFirst.filter((test) => getProjectName(test) === 'core');
    return [...new Set([...firstScreenTests, ...coreTests, ...slowestFirst])];
  }
};
