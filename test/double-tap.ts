import { fireEvent, screen } from '@testing-library/react-native';

import { addDelay } from './add-delay';
import type { MemoryStorage } from './fakes/memory-storage';
import { advanceTime } from './render-app';

const STORAGE_DELAY_MS = 100;

/** Presses a button, and again while the first press is still waiting for `storage`. */
export async function doubleTapButton(name: string | RegExp, storage: MemoryStorage) {
  const { getItem, getAllKeys, setItem } = storage;
  storage.getItem = addDelay(getItem.bind(storage), STORAGE_DELAY_MS);
  storage.getAllKeys = addDelay(getAllKeys.bind(storage), STORAGE_DELAY_MS);
  storage.setItem = addDelay(setItem.bind(storage), STORAGE_DELAY_MS);
  const button = screen.getByRole('button', { name });
  await fireEvent.press(button);
  await fireEvent.press(button);
  Object.assign(storage, { getItem, getAllKeys, setItem });
  await advanceTime(2 * STORAGE_DELAY_MS);
}
