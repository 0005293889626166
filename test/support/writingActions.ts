import { writeRecords } from '@/hooks/useRecords';
import { requireSyncEngine } from '@/stores/syncEngine';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { createMemoryStorage } from './createMemoryStorage';

export const pressControl = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name }));

export const enterText = async (label, text) => fireEventAsync.changeText(await screen.findByLabelText(label), text);

/** One swipe of a screen reader. `actionName` is "increment" or "decrement". */
export const adjustSlider = (name, actionName) =>
  fireEventAsync(screen.getByRole('adjustable', { name }), 'accessibilityAction', { nativeEvent: { actionName } });

export const storeRecords = (kind, records) => act(() => writeRecords(records.map((record) => ({ kind, ...record }))));

export const readRecords = async (kind) => {
  const { repository } = requireSyncEngine();
  await act(() => repository.loadKind(kind));
  return repository.cache.getRecords(kind);
};

/** While `isFull` is true, each write fails as AsyncStorage does on a full Android device. */
export const createFillableStorage = () => {
  const memoryStorage = createMemoryStorage();
  const guardWrite =
    (write) =>
    async (...writeArguments) => {
      if (storage.isFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      return write(...writeArguments);
    };
  const storage = {
    ...memoryStorage,
    isFull: false,
    setItem: guardWrite(memoryStorage.setItem),
    setItems: guardWrite(memoryStorage.setItems)
  };
  return storage;
};
