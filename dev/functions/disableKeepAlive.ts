import { subscribe } from 'node:diagnostics_channel';
import { ServerResponse } from 'node:http';
import { z } from 'zod';

const requestStartSchema = z.object({ response: z.instanceof(ServerResponse) });

/**
 * With `--inspect-functions`, the emulator names the next function over IPC and then sends its request
 * over HTTP. On a reused connection the request can be read first, and runs the previous function.
 */
export function disableKeepAlive(): void {
  subscribe('http.server.request.start', (message) => {
    requestStartSchema.parse(message).response.setHeader('Connection', 'close');
  });
}
