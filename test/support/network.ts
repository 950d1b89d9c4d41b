import { setTimeout as setNodeTimeout } from 'node:timers';

const nodeFetch = globalThis.fetch;
let connection = new AbortController();

/** While the network is down, every open and new request of the client SDKs fails. */
export function setNetworkDown(isDown: boolean) {
  if (isDown) connection.abort(new TypeError('Network request failed'));
  else if (connection.signal.aborted) connection = new AbortController();
}

globalThis.fetch = (input, init) => {
  // The Firestore emulator closes WebChannel sockets that Node's fetch would reuse.
  if (input instanceof Request) input.headers.set('connection', 'close');
  return nodeFetch(input, { ...init, signal: connection.signal });
};

// WebChannel leaves timeouts pending after deleteApp(). An unreferenced timer lets Jest exit.
globalThis.setTimeout = (...parameters) => setNodeTimeout(...parameters).unref();
