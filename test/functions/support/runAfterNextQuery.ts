import { Query } from 'firebase-admin/firestore';

/** Runs `action` after the next query has read its results and before its caller receives them. */
export function runAfterNextQuery(action) {
  const getSpy = jest.spyOn(Query.prototype, 'get').mockImplementation(async function () {
    getSpy.mockRestore();
    const snapshot = await this.get();
    await action();
    return snapshot;
  });
}
