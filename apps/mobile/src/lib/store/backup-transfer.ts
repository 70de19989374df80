import type { Files } from "@/lib/device/files";
import { breathe } from "@/lib/queue";
import type { Stepped } from "@/lib/rules/backup/format";
import { noteExport } from "@/lib/rules/backup/freshness";
import { checkBackupSize, readBackup } from "@/lib/rules/backup/read";
import { writeBackup } from "@/lib/rules/backup/write";
import type { Ledger } from "@/lib/rules/ledger";

import type { LedgerStore } from "./ledger-store";
import type { OnProgress } from "./vault";

async function runSteps<Result>(work: Stepped<Result>, onProgress: OnProgress): Promise<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    onProgress(step.value);
    await breathe();
  }
}

/** Rejects, having shared nothing, unless the file is one that Wafa would import. */
export async function exportBackup(
  store: LedgerStore,
  files: Files,
  onProgress: OnProgress,
): Promise<void> {
  const third =
    (index: number): OnProgress =>
    (share) =>
      onProgress((index + share) / 3);
  const whole = await store.readWhole(third(0));
  const { today } = store.getState();
  const text = await runSteps(writeBackup(whole, today), third(1));
  await runSteps(readBackup(new TextEncoder().encode(text)), third(2));
  await files.share(`wafa-backup-${today}.json`, "application/json", text);
  await store.act(noteExport(whole));
}

/** What the file that the user picks holds, or null if they pick none. It changes nothing. */
export async function pickBackup(files: Files, onProgress: OnProgress): Promise<Ledger | null> {
  const file = await files.pick();
  if (!file) return null;
  checkBackupSize(file.size);
  onProgress(0);
  const bytes = await file.read();
  await breathe();
  return runSteps(readBackup(bytes), onProgress);
}
