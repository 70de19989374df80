type PickedFile = {
  /** In bytes, known before anything is read. */
  size: number;
  read(): Promise<Uint8Array>;
};

export type Files = {
  /** Hands a file to the share sheet. It also resolves when the user cancels. */
  share(name: string, mimeType: string, text: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Removes the copies that sharing and picking leave in the cache. */
  clearCopies(): Promise<void>;
};
