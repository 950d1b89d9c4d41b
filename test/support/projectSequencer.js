const { default: Sequencer } = require('@jest/test-sequencer');

const STARTING_PROJECT_NAMES = ['ios', 'android', 'server', 'unit'];

/**
 * Starts with one file of each project. Each project has its own transform cache, and workers that
 * start in the same project would each compile the whole app into it.
 */
module.exports = class ProjectSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const startingTests = STARTING_PROJECT_NAMES.flatMap(
      (name) => sortedTests.find(({ context }) => context.config.displayName.name === name) ?? [],
    );
    return [...new Set([...startingTests, ...sortedTests])];
  }
};
