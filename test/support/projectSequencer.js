const { default: Sequencer } = require('@jest/test-sequencer');

/** Keeps the order of `projects`. Jest's own order is by file size, which says nothing of a batch. */
module.exports = class ProjectSequencer extends Sequencer {
  sort(tests) {
    return tests;
  }
};
