import "@expo/metro-runtime";

import { startWafa } from "@/start";

import { mountPanel } from "./panel/mount";
import { createPreview } from "./preview";
import { createStandIns } from "./stand-ins";

const standIns = createStandIns();
const preview = createPreview(startWafa(standIns), standIns);
mountPanel(preview);

// The browser tests and the benchmark work the same controls as the panel.
window.preview = preview;
