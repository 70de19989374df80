export type Track = {
  /** The supplication's id. */
  id: string;
  /** Shown on the lock screen, with `subtitle` under it. */
  title: string;
  subtitle: string;
  /** A recording's file name, such as `OD-075.mp3`. */
  audioFile: string;
};

export type Repeat = "off" | "item" | "list";

export type PlayerStatus = {
  /** Null while stopped. */
  trackId: string | null;
  playing: boolean;
  /** In seconds. */
  position: number;
  duration: number;
  hasPrevious: boolean;
  hasNext: boolean;
  repeat: Repeat;
  speed: number;
};

export type Player = {
  /** Plays the list from `index`. False if a recording is missing or the phone refuses. */
  start(tracks: readonly Track[], index: number): Promise<boolean>;
  play(): void;
  pause(): void;
  seek(seconds: number): void;
  next(): void;
  previous(): void;
  repeat(mode: Repeat): void;
  setSpeed(speed: number): void;
  /** Also takes the controls off the lock screen. */
  stop(): void;
  /** The same object until something changes. */
  getStatus(): PlayerStatus;
  subscribe(listener: () => void): () => void;
};
