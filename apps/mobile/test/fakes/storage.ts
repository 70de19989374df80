import type { KeyValueStore } from "@/lib/device/key-value-store";

const MB = 1024 * 1024;
const ANDROID_READABLE_BYTES = 2 * MB;
const IOS_INLINE_CHARACTERS = 1024;

export type FakeStorage = KeyValueStore & {
  values: Map<string, string>;
  /** Android's database limit, as the app's Gradle property sets it. */
  capacity: number;
  /** The size in bytes of each value written, in order. */
  writes: number[];
  /** Called before each step that changes the disk. Throwing from it stops the write there. */
  beforeStep(key: string): void;
};

const bytesIn = (text = ""): number => new TextEncoder().encode(text).length;

/** AsyncStorage with the limits of both platforms at once. */
export function createFakeStorage(initial: Iterable<readonly [string, string]> = []): FakeStorage {
  const values = new Map(initial);
  let used = [...values.values()].reduce((sum, value) => sum + bytesIn(value), 0);

  function step(key: string, value?: string): void {
    storage.beforeStep(key);
    used += bytesIn(value) - bytesIn(values.get(key));
    if (value === undefined) values.delete(key);
    else values.set(key, value);
  }

  const storage: FakeStorage = {
    values,
    capacity: 128 * MB,
    writes: [],
    beforeStep: () => undefined,
    async getItem(key) {
      const value = values.get(key);
      if (bytesIn(value) > ANDROID_READABLE_BYTES) throw new Error("Row too big for CursorWindow");
      return value ?? null;
    },
    async setItem(key, value) {
      const old = values.get(key) ?? "";
      if (used - bytesIn(old) + bytesIn(value) > storage.capacity) throw new Error("Disk is full");
      // iOS deletes a value's own file before it writes the shrunken value into its manifest.
      if (old.length > IOS_INLINE_CHARACTERS && value.length <= IOS_INLINE_CHARACTERS) step(key);
      step(key, value);
      storage.writes.push(bytesIn(value));
    },
    getAllKeys: async () => [...values.keys()],
    multiRemove: async (keys) => keys.forEach((key) => step(key)),
  };
  return storage;
}
