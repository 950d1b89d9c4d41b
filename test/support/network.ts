import { once } from 'node:events';
import { setTimeout as setNodeTimeout } from 'node:timers';

const nodeFetch = globalThis.fetch;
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

globalThis.fetch = async (input, init) => {
  const { signal } = connection;
  if (connection === stalledConnection && !signal.aborted) await once(signal, 'abort');
  // The Firestore emulator closes WebChannel sockets that Node's fetch would reuse.
  if (input instanceof Request) input.headers.set('connection', 'close');
  return nodeFetch(input, { ...init, signal });
};

// WebChannel leaves timeouts pending after deleteApp(). An unreferenced timer lets Jest exit.
globalThis.setTimeout = (...parameters) => setNodeTimeout(...parameters).unref();
