import type { KeyValueStore } from "@/lib/device/key-value-store";

const MB = 1024 * 1024;
const ANDROID_READABLE_BYTES = 2 * MB;
const IOS_INLINE_CHARACTERS = 1024;

export type FakeStorage = KeyValueStore & {
  /** What is on the disk, and so what a new fake needs in order to stand for the next launch. */
  values: Map<string, string>;
  /** Android's database limit, as the app's Gradle property sets it. */
  capacity: number;
  /** The size in bytes of each value written, in order. */
  writes: number[];
  /** The key of each value read, in order. */
  reads: string[];
  /** Called before each step that changes the disk. Throwing from it stops the write there. */
  beforeStep(key: string): void;
  /** Throwing from it makes a write report failure although it has landed. */
  afterStep(key: string): void;
};

const bytesIn = (text = ""): number => new TextEncoder().encode(text).length;
const hasOwnFile = (text: string): boolean => text.length > IOS_INLINE_CHARACTERS;

/** AsyncStorage with the limits of both platforms at once. */
export function createFakeStorage(initial: Iterable<readonly [string, string]> = []): FakeStorage {
  const values = new Map(initial);
  let used = [...values.values()].reduce((sum, value) => sum + bytesIn(value), 0);
  // iOS caches a value that has a file of its own even when writing that file fails.
  const cache = new Map<string, string>();

  function step(key: string, value?: string): void {
    storage.beforeStep(key);
    used += bytesIn(value) - bytesIn(values.get(key));
    if (value === undefined) values.delete(key);
    else values.set(key, value);
    cache.delete(key);
    storage.afterStep(key);
  }

  const storage: FakeStorage = {
    values,
    capacity: 128 * MB,
    writes: [],
    reads: [],
    beforeStep: () => undefined,
    afterStep: () => undefined,
    async getItem(key) {
      storage.reads.push(key);
      const value = cache.get(key) ?? values.get(key);
      if (bytesIn(value) > ANDROID_READABLE_BYTES) throw new Error("Row too big for CursorWindow");
      return value ?? null;
    },
    async setItem(key, value) {
      const old = values.get(key) ?? "";
      if (hasOwnFile(old) && hasOwnFile(value)) cache.set(key, value);
      if (used - bytesIn(old) + bytesIn(value) > storage.capacity) throw new Error("Disk is full");
      // iOS deletes a value's own file before it writes the shrunken value into its manifest.
      if (hasOwnFile(old) && !hasOwnFile(value)) step(key);
      step(key, value);
      storage.writes.push(bytesIn(value));
    },
    getAllKeys: async () => [...values.keys()],
    multiRemove: async (keys) => keys.forEach((key) => step(key)),
  };
  return storage;
}
