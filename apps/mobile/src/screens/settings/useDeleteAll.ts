import { useConfirm } from "@/components/overlays/useConfirm";
import { useWording } from "@/lib/i18n/useWording";
import { useRuntime } from "@/lib/store/hooks";

export function useDeleteAll(): () => Promise<void> {
  const { t } = useWording();
  const { deleteEverything } = useRuntime();
  const confirm = useConfirm();

  return async () => {
    let question = {
      title: t("settings.deleteTitle"),
      text: t("settings.deleteText"),
      yes: t("settings.deleteConfirm"),
    };
    while (await confirm({ ...question, danger: true })) {
      if (
        await deleteEverything().then(
          () => true,
          () => false,
        )
      )
        return;
      question = {
        title: t("settings.deleteFailed"),
        text: t("settings.deleteFailedText"),
        yes: t("common.retry"),
      };
    }
  };
}
