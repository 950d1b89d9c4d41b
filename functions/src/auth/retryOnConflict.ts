import { GrpcStatus } from 'firebase-admin/firestore';

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];
/** Above the largest rate limit: each conflict means that a competing write succeeded. */
const MAX_CONFLICT_COUNT = 200;

function isWriteConflict(error: unknown): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    CONFLICT_CODES.includes(error.code)
  );
}

/**
 * Repeats `operation`, a read followed by a write with a precondition, until the precondition
 * holds. It takes no lock, whereas concurrent transactions on one document time out.
 */
export async function retryOnConflict(operation: () => Promise<void>): Promise<void> {
  for (let conflictCount = 0; ; conflictCount += 1) {
    try {
      return await operation();
    } catch (error) {
      if (!isWriteConflict(error) || conflictCount === MAX_CONFLICT_COUNT) throw error;
    }
  }
}
