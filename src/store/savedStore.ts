import { createStore } from 'zustand/vanilla';

import { createQueue } from '../services/queue';
import type { KeyValueStorage } from '../services/storage/KeyValueStorage';
import { decode, encode, type StoredFormat } from '../services/storage/storedFormat';

type LoadProblem = 'unreadable' | 'damaged' | 'newer';

interface SavedState<Data> {
  status: 'loading' | 'ready' | LoadProblem;
  /** The empty value, unless the status is `ready`. */
  data: Data;
}

export interface SavedValue<Data> extends StoredFormat<Data> {
  key: string;
  empty: Data;
}

export type SavedStore<Data> = ReturnType<typeof createSavedStore<Data>>;

export class NotLoadedError extends Error {}

/**
 * A store that always equals what is on disk. Zustand's own `persist` is not used, because it
 * writes the empty value over the stored one after a failed read, and shows a change unsaved.
 */
export function createSavedStore<Data>(storage: KeyValueStorage, value: SavedValue<Data>) {
  const { key, empty } = value;
  const store = createStore<SavedState<Data>>(() => ({ status: 'loading', data: empty }));
  const inTurn = createQueue();

  async function loadIfNeeded() {
    if (store.getState().status === 'ready') return;
    const loaded = await storage.getItem(key).then(
      (text) => (text === null ? { status: 'ready' as const } : decode(value, text)),
      () => ({ status: 'unreadable' as const }),
    );
    store.setState(loaded);
  }

  return {
    ...store,

    load: () => inTurn(loadIfNeeded),

    /** Applies the change to the latest data. Rejects, and changes nothing, if it is not saved. */
    update: (change: (data: Data) => Data) =>
      inTurn(async () => {
        await loadIfNeeded();
        const { status, data: current } = store.getState();
        if (status !== 'ready') throw new NotLoadedError(`${key} is ${status}`);
        const data = change(current);
        await storage.setItem(key, encode(value, data));
        store.setState({ data });
      }),

    /** The user's way out of a damaged value, which moves to another key and is not destroyed. */
    startOver: () =>
      inTurn(async () => {
        const damaged = await storage.getItem(key);
        if (damaged === null || store.getState().status !== 'damaged') return;
        await storage.setItem(`${key}.damaged.${Date.now()}`, damaged);
        await storage.removeItem(key);
        await loadIfNeeded();
      }),
  };
}
