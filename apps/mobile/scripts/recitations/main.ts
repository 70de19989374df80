import path from "node:path";

import { CLIPS, PUBLISHER } from "./clips";
import { runCommand } from "./command";

void runCommand(process.argv.slice(2), {
  clips: CLIPS,
  publisher: PUBLISHER,
  assetsFolder: path.resolve(__dirname, "../../assets/recitations"),
  // npm runs scripts from the package's root, and keeps the caller's folder in INIT_CWD.
  workingFolder: process.env.INIT_CWD ?? process.cwd(),
  output: console,
}).then((exitCode) => {
  process.exitCode = exitCode;
});
