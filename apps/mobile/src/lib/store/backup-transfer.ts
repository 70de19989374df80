import type { Files } from "@/lib/device/files";
import { breathe } from "@/lib/queue";
import type { Stepped } from "@/lib/rules/backup/format";
import { noteExport } from "@/lib/rules/backup/freshness";
import { checkBackupSize, readBackup } from "@/lib/rules/backup/read";
import { writeBackup } from "@/lib/rules/backup/write";
import type { Ledger } from "@/lib/rules/ledger";

import type { LedgerStore } from "./ledger-store";
import type { OnProgress } from "./vault";

/** A pause costs a frame, so work goes on for a few frames between two of them. */
const STRETCH_MS = 40;

async function runSteps<Result>(work: Stepped<Result>, onProgress: OnProgress): Promise<Result> {
  let pauseAt = 0;
  for (let step = work.next(); ; step = work.next()) {
    if (step.done) {
      onProgress(1);
      return step.value;
    }
    if (performance.now() < pauseAt) continue;
    onProgress(step.value);
    await breathe();
    pauseAt = performance.now() + STRETCH_MS;
  }
}

/** Rejects, having shared nothing, unless the file is one that Wafa would import. */
export async function exportBackup(
  store: LedgerStore,
  files: Files,
  onProgress: OnProgress,
): Promise<void> {
  const whole = await store.readWhole((share) => onProgress(share / 2));
  const { today } = store.getState();
  const text = await runSteps(writeBackup(whole, today), (share) => onProgress((1 + share) / 2));
  await files.share(`wafa-backup-${today}.json`, "application/json", text);
  await store.act(noteExport(whole));
}

/** What the file that the user picks holds, or null if they pick none. It changes nothing. */
export async function pickBackup(files: Files, onProgress: OnProgress): Promise<Ledger | null> {
  const file = await files.pick();
  if (!file) return null;
  checkBackupSize(file.size);
  onProgress(0);
  return runSteps(readBackup(await file.read()), onProgress);
}
