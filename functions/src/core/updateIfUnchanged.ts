import { GrpcStatus, type DocumentData, type DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';

const conflictErrorSchema = z.object({
  code: z.literal([GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND]),
});

/** Resolves to false, and writes nothing, when the document changed or was deleted after `snapshot`. */
export async function updateIfUnchanged(
  snapshot: DocumentSnapshot,
  fields: DocumentData,
): Promise<boolean> {
  try {
    await snapshot.ref.update(fields, { lastUpdateTime: snapshot.updateTime });
    return true;
  } catch (error) {
    if (conflictErrorSchema.safeParse(error).success) return false;
    throw error;
  }
}
