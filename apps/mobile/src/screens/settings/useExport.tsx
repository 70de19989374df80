import { useOverlays } from "@/components/overlays/overlay-store";
import { ProblemDialog } from "@/components/overlays/ProblemDialog";
import { useLongWork } from "@/components/overlays/useLongWork";
import { useWording } from "@/lib/i18n/useWording";
import { BackupFault } from "@/lib/rules/backup/format";
import { exportBackup } from "@/lib/store/backup-transfer";
import { useRuntime } from "@/lib/store/hooks";

/** Says nothing on success: the share sheet does not tell whether the file was kept. */
export function useExport(): () => Promise<void> {
  const { t } = useWording();
  const { store, services } = useRuntime();
  const { open } = useOverlays();
  const longWork = useLongWork();

  return () =>
    longWork(t("backup.exporting"), (onProgress) =>
      exportBackup(store, services.files, onProgress),
    ).catch((error: unknown) => {
      const text = t(
        error instanceof BackupFault ? `backup.causes.${error.reason}` : "backup.exportFailedText",
      );
      open(<ProblemDialog title={t("backup.exportFailed")} text={text} />);
    });
}
