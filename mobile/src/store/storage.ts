import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

const FORMAT_VERSION = 'v1';

/** The `scope` of values that outlast a sign-out. Every other scope is a user id. */
export const DEVICE_SCOPE = 'device';

function getStorageKey(scope: string, key: string): string {
  return `${FORMAT_VERSION}/${scope}/${key}`;
}

/** Resolves to undefined when the value is missing, unreadable or invalid. */
export async function loadValue<Value>(
  scope: string,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  try {
    const json = await AsyncStorage.getItem(getStorageKey(scope, key));
    return json === null ? undefined : schema.parse(JSON.parse(json));
  } catch (error) {
    console.warn(`Ignoring the invalid stored value of key "${key}"`, error);
    return undefined;
  }
}

export function saveValue(scope: string, key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(scope, key), JSON.stringify(value));
}

export async function clearAccountStorage(userId: string): Promise<void> {
  const storageKeys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    storageKeys.filter((storageKey) => storageKey.startsWith(getStorageKey(userId, ''))),
  );
}
