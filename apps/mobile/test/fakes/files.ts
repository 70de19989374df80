import type { Files } from "@/lib/device/files";

export type FakeFiles = Files & {
  /** The copies in the cache: every file shared since they were last cleared. */
  shared: { name: string; mimeType: string; text: string }[];
  /** What the user picks next. Null cancels. */
  toPick: Uint8Array | null;
};

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    shared: [],
    toPick: null,
    share: async (name, mimeType, text) => void files.shared.push({ name, mimeType, text }),
    async pick() {
      const bytes = files.toPick;
      return bytes && { size: bytes.length, read: async () => bytes };
    },
    clearCopies: async () => void files.shared.splice(0),
  };
  return files;
}
