import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { Files } from "../files";

export function createExpoFiles(): Files {
  const shared = new Directory(Paths.cache, "Shared");
  // The picker chooses this name for its copies.
  const picked = new Directory(Paths.cache, "DocumentPicker");

  return {
    async share(name, mimeType, text) {
      const file = new File(shared, name);
      file.create({ intermediates: true, overwrite: true });
      await file.write(text);
      // The copy stays, because the receiving app may read it after the sheet has closed.
      await shareAsync(file.uri, { mimeType });
    },

    async pick() {
      // iOS has already made a copy, in a temporary folder that `clearCopies` does not reach. That
      // one is moved to the cache, so that no second copy is left behind.
      const systemCopies = Platform.OS === "ios";
      // Android often labels JSON as something else, so every type is offered.
      const { assets } = await getDocumentAsync({
        type: "*/*",
        copyToCacheDirectory: !systemCopies,
      });
      if (!assets?.[0]) return null;

      const file = new File(assets[0].uri);
      if (systemCopies) {
        picked.create({ idempotent: true });
        await file.move(picked, { overwrite: true });
      }
      // The copy is measured, because some Android providers report no size.
      return { size: file.size, read: () => file.bytes() };
    },

    async clearCopies() {
      // The rest of the cache holds fonts and recordings that are in use.
      for (const folder of [shared, picked]) {
        if (folder.exists) folder.delete();
      }
    },
  };
}
