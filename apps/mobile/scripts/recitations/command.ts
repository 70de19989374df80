import { readFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs, types } from "node:util";

import type { Clip } from "./clips";
import { fillFolder, type ReadClip } from "./folder";

type Setup = {
  clips: readonly Clip[];
  publisher: string;
  assetsFolder: string;
  /** Where a relative `--from` starts. */
  workingFolder: string;
  output: Pick<Console, "log" | "error">;
};

const DOWNLOAD_TIMEOUT_MS = 120_000;

function downloadFrom(publisher: string): ReadClip {
  return async (name) => {
    const address = new URL(name, publisher);
    const response = await fetch(address, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
    if (!response.ok) throw new Error(`${address} answered ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  };
}

function copyFrom(from: string, { workingFolder, assetsFolder }: Setup): ReadClip {
  const folder = path.resolve(workingFolder, from);
  // Clearing the assets folder of unlisted files would delete the clip that has yet to be cut.
  if (folder === assetsFolder) throw new Error("--from cannot be the app's own recitations folder");
  return (name) => readFile(path.join(folder, name));
}

function explain(error: unknown): string {
  if (!types.isNativeError(error)) return String(error);
  // Node reports a host that refuses on all its addresses as one error with only a code.
  const message = error.message || ("code" in error ? String(error.code) : error.name);
  return error.cause ? `${message}: ${explain(error.cause)}` : message;
}

/** Resolves to the exit code. */
export async function runCommand(args: string[], setup: Setup): Promise<number> {
  const { clips, publisher, assetsFolder, output } = setup;
  try {
    const { from } = parseArgs({ args, options: { from: { type: "string" } } }).values;
    const readClip = from === undefined ? downloadFrom(publisher) : copyFrom(from, setup);
    const added = await fillFolder(assetsFolder, clips, readClip);
    output.log(`Recitations are ready: ${added} added, ${clips.length - added} already in place.`);
    return 0;
  } catch (error) {
    output.error(explain(error));
    output.error("To use a copy of the publisher's clips: npm run recitations -- --from <folder>");
    return 1;
  }
}
