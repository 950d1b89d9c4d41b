// React captures a stack for each element, and the Admin SDK for each request. STACK_TRACE_LIMIT
// restores the stacks of failures.
beforeAll(() => {
  Error.stackTraceLimit = Number(process.env.STACK_TRACE_LIMIT ?? 0);
});

// Declares the tests of each file that jest.batched.config.js assigns to this batch.
for (const testPath of globalThis.BATCH_TEST_PATHS) {
  describe(testPath, () => {
    jest.requireActual(`../../${testPath}`);
    afterAll(() => jest.restoreAllMocks());
  });
}
