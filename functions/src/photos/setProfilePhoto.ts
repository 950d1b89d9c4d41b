import { getProfilePath, type CallableInput } from '@barsati/domain';

import type { ServerContext } from '../core/context';
import { getActiveProfile } from '../core/profiles';
import { preparePhotoClaims, writePhotoClaims } from './photoClaims';

export async function setProfilePhoto(
  context: ServerContext,
  userId: string,
  { photoKey }: CallableInput<'setProfilePhoto'>,
): Promise<void> {
  const profileRef = context.firestore.doc(getProfilePath(userId));

  await context.firestore.runTransaction(async (transaction) => {
    const profile = await getActiveProfile(context.firestore, userId, transaction);
    const claims = await preparePhotoClaims(context, transaction, {
      userId,
      documentPath: profileRef.path,
      previousKeys: profile.photoKey === null ? [] : [profile.photoKey],
      nextKeys: photoKey === null ? [] : [photoKey],
    });

    writePhotoClaims(context, transaction, claims);
    transaction.update(profileRef, { photoKey });
  });
}
