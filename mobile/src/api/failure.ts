import { refusalSchema, type Refusal, type RefusalReason } from '@barsati/domain';
import { z } from 'zod';

export type FailureReason = RefusalReason | 'network' | 'unknown';

/** Why a request failed, in a form that Redux can hold. */
export interface Failure extends Omit<Refusal, 'reason'> {
  reason: FailureReason;
}

export class RequestError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure, message: string) {
    super(message);
    this.failure = failure;
  }
}

const REASONS_BY_ERROR_CODE: Record<string, FailureReason> = {
  'permission-denied': 'not_allowed',
  unavailable: 'network',
  aborted: 'network',
  'deadline-exceeded': 'network',
  'auth/network-request-failed': 'network',
  'functions/unavailable': 'network',
  'functions/deadline-exceeded': 'network',
  // The Functions SDK reports a failed fetch with this code.
  'functions/internal': 'network',
};

const firebaseErrorSchema = z.object({ code: z.string(), details: refusalSchema.optional() });

export function toFailure(error: unknown): Failure {
  if (error instanceof RequestError) return error.failure;
  const firebaseError = firebaseErrorSchema.safeParse(error).data;
  if (firebaseError === undefined) return { reason: 'unknown' };
  return (
    firebaseError.details ?? { reason: REASONS_BY_ERROR_CODE[firebaseError.code] ?? 'unknown' }
  );
}
