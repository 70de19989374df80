export type Clock = {
  /** Milliseconds since the epoch. */
  now(): number;
  /** The IANA time zone as of the latest opening. `Date` keeps a stale one on Hermes. */
  zone(): string;
  /** Calls back each time the app returns to the foreground, when both may have changed. */
  onOpening(listener: () => void): () => void;
};
