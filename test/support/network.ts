import { once } from 'node:events';
import { setTimeout as setNodeTimeout } from 'node:timers';

import { createListenerCleanup, isListenHandshake } from './listenerCleanup';

const nodeFetch = globalThis.fetch;
const listenerCleanup = createListenerCleanup(nodeFetch);
let connection = new AbortController();
let stalledConnection = null;

/** While the network is down, every open and new request of the client SDKs fails. */
export function setNetworkDown(isDown: boolean) {
  if (isDown) connection.abort(new TypeError('Network request failed'));
  else if (connection.signal.aborted) connection = new AbortController();
}

/** New requests get no reply until `setNetworkDown(true)` fails them. */
export function stallNetwork() {
  stalledConnection = connection;
}

async function sendRequest(input, init) {
  const { signal } = connection;
  if (connection === stalledConnection && !signal.aborted) await once(signal, 'abort');
  return nodeFetch(input, { ...init, signal });
}

async function sendFirestoreRequest(request: Request, init) {
  // The Firestore emulator closes WebChannel sockets that Node's fetch would reuse.
  request.headers.set('connection', 'close');
  const body = await request.clone().text();
  await listenerCleanup.handleRequest(request.url, body);
  const response = await sendRequest(request, init);
  if (isListenHandshake(request.url))
    listenerCleanup.handleHandshake(request.url, body, await response.clone().text());
  return response;
}

globalThis.fetch = (input, init) =>
  input instanceof Request ? sendFirestoreRequest(input, init) : sendRequest(input, init);

beforeEach(listenerCleanup.removeAllListeners);
afterAll(listenerCleanup.removeAllListeners);

// WebChannel leaves timeouts pending after deleteApp(). An unreferenced timer lets Jest exit.
globalThis.setTimeout = (...parameters) => setNodeTimeout(...parameters).unref();
