// React captures a stack for each element, and the Admin SDK for each request. To see the stack of a
// failure, run its file alone.
beforeAll(() => {
  Error.stackTraceLimit = 0;
});

// Declares the tests of each file that jest.batched.config.js assigns to this batch.
for (const testPath of globalThis.BATCH_TEST_PATHS) {
  describe(testPath, () => {
    jest.requireActual(`../../${testPath}`);
    afterAll(() => jest.restoreAllMocks());
  });
}
