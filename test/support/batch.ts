// Declares the tests of each file that jest.batched.config.js assigns to this batch.
for (const testPath of globalThis.BATCH_TEST_PATHS) {
  describe(testPath, () => {
    jest.requireActual(`../../${testPath}`);
    afterAll(() => jest.restoreAllMocks());
  });
}
