import AsyncStorage from "@react-native-async-storage/async-storage";

import { createExpoClock } from "@/lib/device/expo/clock";
import { createExpoFiles } from "@/lib/device/expo/files";
import { createExpoNotifier } from "@/lib/device/expo/notifier";
import { createExpoPlayer } from "@/lib/device/expo/player";
import { findBundledRecording } from "@/lib/device/expo/recordings";
import { createExpoSystem } from "@/lib/device/expo/system";
import { expoTimePicker } from "@/lib/device/expo/time-picker";
import { startWafa } from "@/start";

startWafa({
  clock: createExpoClock(),
  files: createExpoFiles(),
  notifier: createExpoNotifier(),
  player: createExpoPlayer(findBundledRecording),
  storage: AsyncStorage,
  system: createExpoSystem(),
  timePicker: expoTimePicker,
});
