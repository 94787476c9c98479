import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { keyValueStorage } from '../../src/adapters/key-value-storage';
import { secureStorage } from '../../src/adapters/secure-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => {
  const { getItem, setItem, removeItem } =
    require('../fakes/fake-storage').createFakeSecureStorage();
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
    getItemAsync: getItem,
    setItemAsync: jest.fn(setItem),
    deleteItemAsync: removeItem,
  };
});

describe.each([
  ['secureStorage', secureStorage],
  ['keyValueStorage', keyValueStorage],
])('%s', (_name, storage) => {
  test('returns a stored value', async () => {
    await storage.setItem('stored', 'value');

    expect(await storage.getItem('stored')).toBe('value');
  });

  test('returns null for a removed key', async () => {
    await storage.setItem('removed', 'value');

    await storage.removeItem('removed');

    expect(await storage.getItem('removed')).toBeNull();
  });
});

test('secureStorage keeps values out of backups restored to another phone', async () => {
  await secureStorage.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'this device only',
  });
});

test('keyValueStorage removes only the listed keys', async () => {
  await AsyncStorage.clear();
  await Promise.all(['a', 'b', 'c'].map((key) => keyValueStorage.setItem(key, 'value')));

  await keyValueStorage.multiRemove(['a', 'c']);

  expect(await keyValueStorage.getAllKeys()).toEqual(['b']);
});
