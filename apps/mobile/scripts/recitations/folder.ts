import { createHash } from "node:crypto";
import { mkdir, readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import type { Clip, Recording } from "./clips";

export type ReadClip = (name: string) => Promise<Uint8Array>;

function recordingsOf(clip: Clip): readonly Recording[] {
  return clip.parts ?? [clip];
}

function sha256(bytes: Uint8Array): string {
  return createHash("sha256").update(bytes).digest("hex");
}

function verify(recording: Recording, bytes: Uint8Array): void {
  const found = sha256(bytes);
  if (found !== recording.sha256) {
    throw new Error(`the SHA-256 of ${recording.name} should be ${recording.sha256}, not ${found}`);
  }
}

/** The file takes its name only once it is whole, so an interrupted run leaves none to bundle. */
async function save(folder: string, recording: Recording, bytes: Uint8Array): Promise<void> {
  verify(recording, bytes);
  const file = path.join(folder, recording.name);
  const partial = `${file}.partial`;
  try {
    await writeFile(partial, bytes);
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

async function saveClip(folder: string, clip: Clip, bytes: Uint8Array): Promise<void> {
  if (!clip.parts) return save(folder, clip, bytes);
  verify(clip, bytes);
  for (const part of clip.parts) await save(folder, part, bytes.subarray(part.start, part.end));
}

/** Removes damaged and unlisted audio, which the app would bundle, and names what is left. */
async function keepVerified(folder: string, clips: readonly Clip[]): Promise<Set<string>> {
  const checksums = new Map(clips.flatMap(recordingsOf).map((each) => [each.name, each.sha256]));
  const kept = new Set<string>();
  for (const name of await readdir(folder)) {
    if (!/\.mp3(\.partial)?$/.test(name)) continue;
    const file = path.join(folder, name);
    if (checksums.get(name) === sha256(await readFile(file))) kept.add(name);
    else await rm(file);
  }
  return kept;
}

/** Reads only the clips that the folder lacks, and resolves to how many those were. */
export async function fillFolder(
  folder: string,
  clips: readonly Clip[],
  readClip: ReadClip,
): Promise<number> {
  await mkdir(folder, { recursive: true });
  const kept = await keepVerified(folder, clips);
  const needed = clips.filter((clip) => recordingsOf(clip).some(({ name }) => !kept.has(name)));
  for (const clip of needed) {
    try {
      await saveClip(folder, clip, await readClip(clip.name));
    } catch (cause) {
      throw new Error(`Could not add ${clip.name}`, { cause });
    }
  }
  return needed.length;
}
