import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { createAuthApi, type AuthApi } from './auth';
import { createBlocksApi, type BlocksApi } from './blocks';
import { createCallFunction, type CallFunction } from './callFunction';
import type { FirebaseClients } from './clients';
import { createConversationsApi, type ConversationsApi } from './conversations';
import { createListingsApi, type ListingsApi } from './listings';
import { createMessagesApi, type MessagesApi } from './messages';
import { createPhotosApi, type PhotosApi } from './photos';
import { createProfilesApi, type ProfilesApi } from './profiles';
import { createReportsApi, type ReportsApi } from './reports';
import { createRequirementsApi, type RequirementsApi } from './requirements';
import { createSavedListingsApi, type SavedListingsApi } from './savedListings';
import { createSavedSearchesApi, type SavedSearchesApi } from './savedSearches';

export interface Backend {
  auth: AuthApi;
  blocks: BlocksApi;
  conversations: ConversationsApi;
  listings: ListingsApi;
  messages: MessagesApi;
  photos: PhotosApi;
  profiles: ProfilesApi;
  reports: ReportsApi;
  requirements: RequirementsApi;
  savedListings: SavedListingsApi;
  savedSearches: SavedSearchesApi;
  callFunction: CallFunction;
  getListingPageUrl: (listingId: string) => string;
  /** Replaces Firestore's connection, which can stall for a minute after time in the background. */
  reconnect: () => Promise<void>;
}

export function createBackend(clients: FirebaseClients): Backend {
  return {
    auth: createAuthApi(clients),
    blocks: createBlocksApi(clients),
    conversations: createConversationsApi(clients),
    listings: createListingsApi(clients),
    messages: createMessagesApi(clients),
    photos: createPhotosApi(clients),
    profiles: createProfilesApi(clients),
    reports: createReportsApi(clients),
    requirements: createRequirementsApi(clients),
    savedListings: createSavedListingsApi(clients),
    savedSearches: createSavedSearchesApi(clients),
    callFunction: createCallFunction(clients),
    getListingPageUrl: (listingId) => `${clients.functionsUrl}/getListingPage/${listingId}`,
    async reconnect() {
      await disableNetwork(clients.firestore);
      await enableNetwork(clients.firestore);
    },
  };
}
