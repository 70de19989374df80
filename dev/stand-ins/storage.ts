import { delMany, get, keys, set } from "idb-keyval";

import type { KeyValueStore } from "@/lib/device/key-value-store";

/** IndexedDB, because in a browser AsyncStorage holds only about 5 MB. */
export function createBrowserStorage(): KeyValueStore {
  // A phone runs one copy of the app. Here the newest tab takes the store from any other.
  let held = true;
  navigator.locks
    .request("preview/store", { steal: true }, () => new Promise(() => undefined))
    .catch(() => {
      held = false;
      document.body.textContent = "The preview is open in another tab. Reload to use it here.";
    });
  const whileHeld = (write: () => Promise<void>): Promise<void> =>
    held ? write() : Promise.reject(new Error("Another tab holds the store"));

  return {
    getItem: async (key) => (await get<string>(key)) ?? null,
    setItem: (key, value) => whileHeld(() => set(key, value)),
    getAllKeys: () => keys<string>(),
    multiRemove: (list) => whileHeld(() => delMany([...list])),
  };
}
