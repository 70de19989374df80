import { useWording } from "@/lib/i18n/useWording";

import { useConfirm } from "./useConfirm";

/** Asks before a form is left with something unsaved in it. */
export function useDiscardQuestion(): () => Promise<boolean | null> {
  const { t } = useWording();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t("common.discardTitle"),
      yes: t("common.discard"),
      no: t("common.keepEditing"),
      danger: true,
    });
}
