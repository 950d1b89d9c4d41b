import { blockSchema, getBlockPath, type Block } from '@barsati/domain';
import { collection, deleteDoc, doc, or, query, setDoc, where } from 'firebase/firestore';

import type { FirebaseClients } from './clients';
import { watchDocuments, type Subscription } from './reads';
import { applyTimeout } from './timeout';

export interface BlocksApi {
  /** The blocks by `userId` and against `userId`. */
  watchBlocks: (userId: string) => Subscription<Block[]>;
  createBlock: (block: Block) => Promise<void>;
  removeBlock: (block: Block) => Promise<void>;
}

export function createBlocksApi({ firestore }: FirebaseClients): BlocksApi {
  return {
    watchBlocks: (userId) =>
      watchDocuments(
        query(
          collection(firestore, 'blocks'),
          or(where('blockerId', '==', userId), where('blockedId', '==', userId)),
        ),
        blockSchema,
      ),
    createBlock: (block) =>
      applyTimeout(setDoc(doc(firestore, getBlockPath(block.blockerId, block.blockedId)), block)),
    removeBlock: (block) =>
      applyTimeout(deleteDoc(doc(firestore, getBlockPath(block.blockerId, block.blockedId)))),
  };
}
