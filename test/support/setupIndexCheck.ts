import { v1 } from 'firebase-admin/firestore';

import { findUnindexedShapes } from './indexCoverage';

// The emulator runs any query, whereas production refuses one that has no index. This file fails
// each test during which either SDK sent such a query.

export const sentQueries = [];

for (const methodName of ['runQuery', 'runAggregationQuery']) {
  const sendRequest = v1.FirestoreClient.prototype[methodName];
  v1.FirestoreClient.prototype[methodName] = function recordAndSend(request, ...parameters) {
    sentQueries.push(request);
    return sendRequest.call(this, request, ...parameters);
  };
}

async function recordClientQueries(request: Request) {
  if (request.url.includes(':runAggregationQuery')) sentQueries.push(await request.clone().json());
  if (!request.url.includes('/Listen/')) return;
  for (const [name, value] of new URLSearchParams(await request.clone().text())) {
    if (name.endsWith('__data__')) sentQueries.push(JSON.parse(value).addTarget?.query ?? {});
  }
}

const sendHttpRequest = globalThis.fetch;
globalThis.fetch = async (input, init) => {
  if (input instanceof Request) await recordClientQueries(input);
  return sendHttpRequest(input, init);
};

afterEach(() => {
  expect({ unindexedShapes: sentQueries.splice(0).flatMap(findUnindexedShapes) }).toEqual({
    unindexedShapes: [],
  });
});
