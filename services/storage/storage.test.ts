import AsyncStorage from '@react-native-async-storage/async-storage';

import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

it('lists the entries of a prefix in reads of at most 200 keys', async () => {
  const expectedEntries = Array.from({ length: 450 }, (_, index) => [`a:${index}`, `${index}`] as const);
  await storage.setItems([...expectedEntries, ['b:0', 'other']]);
  AsyncStorage.multiGet.mockClear();

  expect(await storage.listEntries('a:')).toEqual(expectedEntries);
  expect(AsyncStorage.multiGet.mock.calls.map(([keys]) => keys.length)).toEqual([200, 200, 50]);
});

it('restores the previous value after a write that iOS kept in memory only', async () => {
  await storage.setItem('entry', 'stored');
  const writeToMemory = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockImplementationOnce(async (entries) => {
    await writeToMemory(entries);
    throw new Error('Failed to write manifest file.');
  });

  await expect(storage.setItem('entry', 'not stored')).rejects.toThrow();

  expect(await storage.getItem('entry')).toBe('stored');
});
