import { GrpcStatus } from 'firebase-admin/firestore';

import { retryOnConflict } from './preconditions';

function createPreconditionError(message) {
  return Object.assign(new Error(message), { code: GrpcStatus.FAILED_PRECONDITION });
}

test('repeats an operation whose document changed', async () => {
  const operation = jest
    .fn()
    .mockRejectedValueOnce(createPreconditionError('the stored version does not match'))
    .mockResolvedValue('written');

  expect(await retryOnConflict(operation)).toBe('written');
});

test.each([
  'The query requires an index.',
  'The query requires a COLLECTION_ASC index for collection messages and field body.',
])('rejects at once with %j', async (message) => {
  const operation = jest.fn().mockRejectedValue(createPreconditionError(message));

  await expect(retryOnConflict(operation)).rejects.toThrow(message);
  expect(operation).toHaveBeenCalledTimes(1);
});
