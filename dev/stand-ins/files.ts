import type { Files } from "@/lib/device/files";

const copies: string[] = [];

/** Sharing is a download, and picking is the browser's file chooser. */
export const browserFiles: Files = {
  async share(name, mimeType, text) {
    const link = document.createElement("a");
    link.download = name;
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    copies.push(link.href);
    link.click();
  },
  pick: () =>
    new Promise((resolve) => {
      const input = document.createElement("input");
      input.type = "file";
      input.oncancel = input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? { size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) }
            : null,
        );
      };
      input.click();
    }),
  clearCopies: async () => copies.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
