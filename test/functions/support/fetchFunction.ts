import express from 'express';
import { once } from 'node:events';

/** Sends one request to an HTTP function, served on loopback with `rawBody` as Cloud Functions sets it. */
export async function fetchFunction(httpFunction, path, options = {}) {
  const parseBody = express.raw({
    type: () => true,
    limit: '10mb',
    verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
  });
  const httpServer = express().use(parseBody, httpFunction).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  try {
    const response = await fetch(`http://127.0.0.1:${httpServer.address().port}${path}`, options);
    const body = Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: Object.fromEntries(response.headers), body };
  } finally {
    httpServer.close().closeAllConnections();
  }
}
