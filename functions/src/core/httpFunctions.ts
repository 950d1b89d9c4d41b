import type { Refusal } from '@barsati/domain';
import {
  HttpsError,
  onRequest,
  type HttpsFunction,
  type HttpsOptions,
  type Request,
} from 'firebase-functions/https';

import type { ServerContext } from './context';
import { FUNCTION_OPTIONS } from './functionOptions';

export interface HttpResponse {
  status: number;
  headers?: Record<string, string>;
  body?: Buffer | string;
}

/** An HTTP function. A `RefusalError` becomes its 4xx status, with the `Refusal` as the JSON body. */
export function defineHttpFunction(
  context: ServerContext,
  allowedMethods: string[],
  handler: (context: ServerContext, request: Request) => Promise<HttpResponse>,
  options: HttpsOptions = {},
): HttpsFunction {
  return onRequest({ ...FUNCTION_OPTIONS, ...options }, async (request, response) => {
    response.set('X-Content-Type-Options', 'nosniff');
    if (!allowedMethods.includes(request.method)) {
      const refusal: Refusal = { reason: 'invalid_input' };
      response.status(405).set('Allow', allowedMethods.join(', ')).json(refusal);
      return;
    }
    try {
      const { status, headers = {}, body } = await handler(context, request);
      response.status(status).set(headers).send(body);
    } catch (error) {
      if (!(error instanceof HttpsError)) throw error;
      response.status(error.httpErrorCode.status).json(error.details);
    }
  });
}
