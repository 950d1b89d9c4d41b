import {
  GrpcStatus,
  type DocumentData,
  type DocumentSnapshot,
  type WriteResult,
} from 'firebase-admin/firestore';
import { z } from 'zod';

const conflictErrorSchema = z.object({
  code: z.literal([
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.NOT_FOUND,
  ]),
  // A query with no index also fails with FAILED_PRECONDITION.
  message: z.string().refine((message) => !message.includes('query requires')),
});
/** Above the largest rate limit: each conflict means that a competing write succeeded. */
const MAX_CONFLICT_COUNT = 200;

/**
 * Repeats `operation`, a read followed by a write with a precondition, until the precondition
 * holds. It takes no lock, whereas concurrent transactions on one document time out.
 */
export async function retryOnConflict<Result>(operation: () => Promise<Result>): Promise<Result> {
  for (let conflictCount = 0; ; conflictCount += 1) {
    try {
      return await operation();
    } catch (error) {
      const isConflict = conflictErrorSchema.safeParse(error).success;
      if (!isConflict || conflictCount === MAX_CONFLICT_COUNT) throw error;
    }
  }
}

/** Resolves to false when the precondition of `write` fails. */
export async function catchConflict(write: Promise<WriteResult>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if (conflictErrorSchema.safeParse(error).success) return false;
    throw error;
  }
}

/** Resolves to false, and writes nothing, when the document changed or was deleted after `snapshot`. */
export function updateIfUnchanged(
  snapshot: DocumentSnapshot,
  fields: DocumentData,
): Promise<boolean> {
  return catchConflict(snapshot.ref.update(fields, { lastUpdateTime: snapshot.updateTime }));
}
