import { useOverlays } from "@/components/overlays/overlay-store";
import { ProblemDialog } from "@/components/overlays/ProblemDialog";
import { useConfirm } from "@/components/overlays/useConfirm";
import { useLongWork } from "@/components/overlays/useLongWork";
import { BackupComparison } from "@/components/settings/BackupComparison";
import { useWording } from "@/lib/i18n/useWording";
import { createWording } from "@/lib/i18n/wording";
import { BackupFault } from "@/lib/rules/backup/format";
import { reckoningOf } from "@/lib/rules/calendar/hijri";
import { pickBackup } from "@/lib/store/backup-transfer";
import { useRuntime } from "@/lib/store/hooks";

export function useRestore(): () => Promise<void> {
  const { t, date } = useWording();
  const { store, services } = useRuntime();
  const { open, say } = useOverlays();
  const confirm = useConfirm();
  const longWork = useLongWork();

  async function restore(): Promise<void> {
    const file = await longWork(t("backup.reading"), (onProgress) =>
      pickBackup(services.files, onProgress),
    );
    if (!file) return;
    const { phase, ledger, today } = store.getState();
    const agreed = await confirm({
      title: t("backup.replaceTitle"),
      text: t("backup.replaceText", { date: date(file.backup.exportedOn ?? today) }),
      details: <BackupComparison file={file} device={phase === "ready" ? ledger : null} />,
      yes: t("backup.replace"),
    });
    if (!agreed) return;
    await longWork(t("backup.restoring"), (onProgress) => store.replace(file, onProgress));
    // The backup brings its own language.
    say({ text: createWording(file.settings, reckoningOf(file)).t("backup.restored") });
  }

  function explain(error: unknown): void {
    if (!(error instanceof BackupFault)) {
      open(
        <ProblemDialog title={t("backup.restoreFailed")} text={t("backup.restoreFailedText")} />,
      );
      return;
    }
    const title = t(error.reason === "newer" ? "backup.newer" : "backup.invalid");
    open(
      <ProblemDialog
        title={title}
        text={`${t(`backup.causes.${error.reason}`)} ${t("backup.unchanged")}`}
        where={error.where}
      />,
    );
  }

  return () => restore().catch(explain);
}
