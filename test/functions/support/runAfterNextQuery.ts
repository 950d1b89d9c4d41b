import { Query } from 'firebase-admin/firestore';

/** Runs `action` after the next streamed query has read its results, before its caller receives them. */
export function runAfterNextQuery(action) {
  const streamSpy = jest.spyOn(Query.prototype, 'stream').mockImplementation(async function* () {
    streamSpy.mockRestore();
    const snapshots = await this.stream().toArray();
    await action();
    yield* snapshots;
  });
}
