import type { Clock } from "./clock";
import type { Files } from "./files";
import type { KeyValueStore } from "./key-value-store";
import type { Notifier } from "./notifier";
import type { Player } from "./player";
import type { System } from "./system";
import type { TimePicker } from "./time-picker";

/** Everything that the app needs from the device. The entry point builds it and hands it in. */
export type Services = {
  clock: Clock;
  files: Files;
  notifier: Notifier;
  player: Player;
  storage: KeyValueStore;
  system: System;
  timePicker: TimePicker;
};
