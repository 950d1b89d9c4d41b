import {
  getProfilePath,
  getSettingsPath,
  profileSchema,
  settingsSchema,
  type NotificationToggle,
  type Profile,
  type ProfileInput,
  type Settings,
} from '@barsati/domain';
import { doc, updateDoc, writeBatch } from 'firebase/firestore';

import type { FirebaseClients } from './clients';
import { fetchDocument, watchDocument, type Subscription } from './reads';
import { applyTimeout } from './timeout';

export interface ProfileUpdate extends ProfileInput {
  /** An unedited budget is not written, because the stored one may not have loaded yet. */
  isBudgetEdited: boolean;
}

export interface ProfilesApi {
  fetchProfile: (userId: string) => Promise<Profile | null>;
  watchProfile: (userId: string) => Subscription<Profile | null>;
  watchSettings: (userId: string) => Subscription<Settings | null>;
  saveProfile: (userId: string, update: ProfileUpdate) => Promise<void>;
  setNotificationToggle: (
    userId: string,
    toggle: NotificationToggle,
    isEnabled: boolean,
  ) => Promise<void>;
}

export function createProfilesApi({ firestore }: FirebaseClients): ProfilesApi {
  return {
    fetchProfile: (userId) => fetchDocument(doc(firestore, getProfilePath(userId)), profileSchema),
    watchProfile: (userId) => watchDocument(doc(firestore, getProfilePath(userId)), profileSchema),
    watchSettings: (userId) =>
      watchDocument(doc(firestore, getSettingsPath(userId)), settingsSchema, {
        isOptimistic: true,
      }),
    saveProfile(userId, { isBudgetEdited, budgetMin, budgetMax, ...publicFields }) {
      const batch = writeBatch(firestore);
      batch.update(doc(firestore, getProfilePath(userId)), publicFields);
      if (isBudgetEdited)
        batch.update(doc(firestore, getSettingsPath(userId)), { budgetMin, budgetMax });
      return applyTimeout(batch.commit());
    },
    setNotificationToggle: (userId, toggle, isEnabled) =>
      applyTimeout(updateDoc(doc(firestore, getSettingsPath(userId)), { [toggle]: isEnabled })),
  };
}
