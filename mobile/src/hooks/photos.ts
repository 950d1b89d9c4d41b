import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { z } from 'zod';

import { useServices } from '../context/ServicesContext';
import type { PhotoSource } from '../services/photos/photoService';
import type { PhotoUpload } from '../services/photos/uploadPhotos';
import { selectUploads } from '../store/slices/draft';
import { loadValue, saveValue } from '../store/storage';
import { useOwnProfile } from './session';
import { useAppSelector } from './store';

export { useSetProfilePhotoMutation } from '../store/endpoints/profilePhoto';

const LAST_PICKER_ID_KEY = 'lastPhotoPickerId';

export type PickerFailure = `${PhotoSource}_denied` | 'picker_failed' | 'import_failed';

interface PhotoPickerOptions {
  /** Identifies the destination of the photos across a restart, such as a listing id. */
  pickerId: string;
  maxCount: number;
  /** Called for each photo once its local file exists. */
  onPhotoAdded: (photoKey: string) => void;
}

export interface PhotoPicker {
  /** The number of picked photos that are still being compressed. */
  importingCount: number;
  failure: PickerFailure | null;
  pickPhotos: (source: PhotoSource) => void;
}

/** Android can kill the app during a pick. The next mount with the same `pickerId` adds its photos. */
export function usePhotoPicker({
  pickerId,
  maxCount,
  onPhotoAdded,
}: PhotoPickerOptions): PhotoPicker {
  const { photoService } = useServices();
  const userId = useOwnProfile().id;
  const isPickingRef = useRef(false);
  const [importingCount, setImportingCount] = useState(0);
  const [failure, setFailure] = useState<PickerFailure | null>(null);
  const remainingCount = maxCount - importingCount;

  async function importPhotos(pickedUris: string[]): Promise<void> {
    // Android's fallback picker ignores the selection limit.
    const uris = pickedUris.slice(0, remainingCount);
    setImportingCount((count) => count + uris.length);
    // Sequential, because a decoded camera photo takes about 50 MB.
    for (const uri of uris) {
      const photoKey = `${userId}/${randomUUID()}`;
      await photoService.importPhoto(uri, photoKey).then(
        () => onPhotoAdded(photoKey),
        () => setFailure('import_failed'),
      );
      setImportingCount((count) => count - 1);
    }
  }

  async function openPicker(source: PhotoSource): Promise<string[]> {
    if (isPickingRef.current) return [];
    isPickingRef.current = true;
    setFailure(null);
    try {
      // AsyncStorage writes in order, so this also waits for a pending save of the draft.
      await saveValue(userId, LAST_PICKER_ID_KEY, pickerId);
      const result = await photoService.pickPhotos(source, remainingCount);
      if (result !== 'denied') return result;
      setFailure(`${source}_denied`);
      return [];
    } finally {
      isPickingRef.current = false;
    }
  }

  async function getPendingPhotos(): Promise<string[]> {
    const lastPickerId = await loadValue(userId, LAST_PICKER_ID_KEY, z.string());
    return lastPickerId === pickerId ? photoService.getPendingPhotos() : [];
  }

  function addPhotos(urisPromise: Promise<string[]>): void {
    urisPromise.then(importPhotos, () => setFailure('picker_failed'));
  }

  const recoverPendingPhotos = useEffectEvent(() => addPhotos(getPendingPhotos()));
  useEffect(() => recoverPendingPhotos(), []);

  return {
    importingCount,
    failure,
    pickPhotos: (source) => addPhotos(openPicker(source)),
  };
}

/** The local file of `photoKey`, or its uploaded image when it has none. */
export function usePhotoPreviewUri(photoKey: string): string {
  const { backend, photoService } = useServices();
  return useMemo(
    () => photoService.getLocalUri(photoKey) ?? backend.photos.getUrl(photoKey, 'card'),
    [backend, photoService, photoKey],
  );
}

export function usePhotoUpload(photoKey: string): PhotoUpload | undefined {
  return useAppSelector((state) => selectUploads(state)[photoKey]);
}
