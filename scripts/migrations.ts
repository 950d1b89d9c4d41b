import { parseDocument, requirementSchema } from '@barsati/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';

import { linkContact } from '../functions/src/auth/contactLinks';
import { hashContact } from '../functions/src/auth/hashes';
import type { ServerContext } from '../functions/src/core/context';
import { readPages } from '../functions/src/core/pagination';
import { buildLocalityFields } from '../functions/src/requirements/requirementFields';

/** Links each account that has no contact link to its contact in Auth, and returns their count. */
export async function backfillContactLinks(
  context: Pick<ServerContext, 'auth' | 'firestore' | 'getHmacSecret'>,
): Promise<number> {
  let linkCount = 0;
  let pageToken: string | undefined;
  do {
    const page = await context.auth.listUsers(undefined, pageToken);
    for (const { uid, email, phoneNumber } of page.users) {
      const contactValue = email ?? phoneNumber;
      if (contactValue === undefined) continue;
      const contactHash = hashContact(context, contactValue);
      if (await linkContact(context.firestore, uid, contactHash)) linkCount += 1;
    }
    pageToken = page.pageToken;
  } while (pageToken !== undefined);
  return linkCount;
}

function snapLocalities(requirementRef: DocumentReference): Promise<boolean> {
  return requirementRef.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(requirementRef);
    if (!snapshot.exists) return false;
    const { localities } = parseDocument(requirementSchema, snapshot);
    const fields = buildLocalityFields(localities);
    if (isDeepStrictEqual(fields.localities, localities)) return false;
    transaction.update(requirementRef, fields);
    return true;
  });
}

/** Snaps the localities of each requirement to the public grid, and returns the count of changes. */
export async function snapRequirementLocalities(firestore: Firestore): Promise<number> {
  let changeCount = 0;
  for await (const page of readPages(firestore.collection('requirements').select())) {
    const results = await Promise.all(page.map(({ ref }) => snapLocalities(ref)));
    changeCount += results.filter(Boolean).length;
  }
  return changeCount;
}
