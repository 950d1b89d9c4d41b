import { memoizeByKey } from './memoize';

test('memoizeByKey recomputes only an evicted key', () => {
  const compute = jest.fn((key: string) => key.length);
  const getLength = memoizeByKey(compute, 2);

  for (const key of ['a', 'b', 'c', 'b', 'a']) getLength(key);

  expect(compute.mock.calls.flat()).toEqual(['a', 'b', 'c', 'a']);
});
