import AsyncStorage from '@react-native-async-storage/async-storage';
import { MIGRATIONS } from './migrations';
import { lifetimes, stateRestored, type Lifetime } from './slices';
import { store } from './store';

const PREFIX = 'state:';

/** Each slice has its own entry, so a small change never rewrites a large cache. */
interface Entry {
  version: number;
  lifetime: Lifetime;
  state: unknown;
}

/** Each slice as the disk has it. Null until the disk is read, when nothing may be written. */
let onDisk: Record<string, unknown> | null = null;
let lastWrite: Promise<void> = Promise.resolve();
let nextWrite: Promise<void> | null = null;

function versionOf(name: string): number {
  return 1 + (MIGRATIONS[name]?.length ?? 0);
}

/** Null for an entry that is damaged, or that a newer app wrote. */
function openEntry(name: string, text: string | null): Omit<Entry, 'version'> | null {
  try {
    const { version, lifetime, state }: Entry = JSON.parse(text ?? '');
    if (!(version <= versionOf(name))) return null;
    const steps = MIGRATIONS[name]?.slice(version - 1) ?? [];
    return { lifetime, state: steps.reduce((older, migrate) => migrate(older), state) };
  } catch {
    return null;
  }
}

async function writeChanges(): Promise<void> {
  if (!onDisk) return;
  const state = store.getState();
  const changed: [key: string, text: string][] = [];
  const gone: string[] = [];
  for (const [name, lifetime] of lifetimes) {
    if (state[name] === onDisk[name]) continue;
    const entry: Entry = { version: versionOf(name), lifetime, state: state[name] };
    if (name in state) changed.push([PREFIX + name, JSON.stringify(entry)]);
    else gone.push(PREFIX + name);
  }
  if (gone.length > 0) await AsyncStorage.multiRemove(gone);
  if (changed.length > 0) await AsyncStorage.multiSet(changed);
  onDisk = state;
}

/** Resolves once the present state is on disk, and rejects if the disk refuses it. */
export function flushSavedState(): Promise<void> {
  if (!nextWrite) {
    nextWrite = lastWrite.then(() => {
      nextWrite = null;
      return writeChanges();
    });
    // What failed still differs from `onDisk`, so the next write tries it again.
    lastWrite = nextWrite.catch(() => undefined);
  }
  return nextWrite;
}

/** Replaces the store's state with what is on disk, and saves every change from then on. */
export async function restoreSavedState(): Promise<void> {
  onDisk = null;
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  const restored: Record<string, unknown> = {};
  for (const [key, text] of await AsyncStorage.multiGet(keys)) {
    const name = key.slice(PREFIX.length);
    const entry = openEntry(name, text);
    if (!entry) {
      await AsyncStorage.removeItem(key);
      continue;
    }
    restored[name] = entry.state;
    if (!lifetimes.has(name)) lifetimes.set(name, entry.lifetime);
  }
  onDisk = restored;
  store.dispatch(stateRestored(restored));
}

store.subscribe(() => void flushSavedState());
