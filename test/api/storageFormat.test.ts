import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import * as storage from '../../mobile/src/store/storage';
import { setUpTestApp } from '../support/testApp';
import storageV1 from './storageV1.json';

const app = setUpTestApp();

// storageV1.json is what release 1.0.0 stores. Never edit it: make the code open it.
test('every value of storage format v1 opens whole', async () => {
  await AsyncStorage.multiSet(
    Object.entries(storageV1).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const loadedValues = {};
  const { loadValue } = storage;
  jest.spyOn(storage, 'loadValue').mockImplementation(async (scope, key, schema) => {
    const value = await loadValue(scope, key, schema);
    loadedValues[`v1/${scope}/${key}`] ??= value;
    return value;
  });

  await app.launch();

  await waitFor(() => expect(loadedValues).toMatchObject(storageV1));
});
