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

export interface ProfilesApi {
  fetchProfile: (userId: string) => Promise<Profile | null>;
  watchProfile: (userId: string) => Subscription<Profile | null>;
  watchSettings: (userId: string) => Subscription<Settings | null>;
  saveProfile: (userId: string, input: ProfileInput) => Promise<void>;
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
    saveProfile: (userId, { budgetMin, budgetMax, ...publicFields }) =>
      applyTimeout(
        writeBatch(firestore)
          .update(doc(firestore, getProfilePath(userId)), publicFields)
          .update(doc(firestore, getSettingsPath(userId)), { budgetMin, budgetMax })
          .commit(),
      ),
    setNotificationToggle: (userId, toggle, isEnabled) =>
      applyTimeout(updateDoc(doc(firestore, getSettingsPath(userId)), { [toggle]: isEnabled })),
  };
}
