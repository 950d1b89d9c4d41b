// The configuration of `npm test`. Jest loads the app and the SDKs again for each test file, and V8
// compiles them again, so here the emulator tests run in batches of many files.
const { globSync } = require('tinyglobby');

// A memory limit would make Jest start a worker in spite of --runInBand.
const { projects, workerIdleMemoryLimit, ...sharedOptions } = require('./jest.config');

const [unit, server, ios, android, ...otherProjects] = projects;

function listTestPaths(project) {
  const patterns = project.testMatch.map((pattern) => pattern.replace('<rootDir>/', ''));
  return globSync(patterns, { cwd: __dirname }).sort();
}

function createBatch(displayName, project, testPaths = listTestPaths(project)) {
  return {
    ...project,
    displayName,
    testMatch: ['<rootDir>/test/support/batch.ts'],
    globals: { BATCH_TEST_PATHS: testPaths },
  };
}

// Jest starts concurrent tests when their batch starts, where they would overlap other files.
const RACES_PATH = 'test/functions/transactionRaces.test.ts';
const serverPaths = listTestPaths(server).filter((path) => path !== RACES_PATH);
const iosPaths = listTestPaths(ios);
const middleIndex = Math.floor(iosPaths.length / 2);

module.exports = {
  ...sharedOptions,
  testSequencer: '<rootDir>/test/support/projectSequencer.js',
  // Otherwise a process with one batch lists each of its tests.
  verbose: false,
  projects: [
    createBatch('server', server, serverPaths),
    // Before ios-1, so that it runs while the process of ios-2 fills the Babel cache.
    createBatch('races', server, [RACES_PATH]),
    createBatch('ios-1', ios, iosPaths.slice(0, middleIndex)),
    createBatch('ios-2', ios, iosPaths.slice(middleIndex)),
    createBatch('android', android),
    unit,
    ...otherProjects,
  ],
};
