import type { ReactElement } from "react";

import { Button } from "@/components/kit/Button";
import { EmptyState } from "@/components/kit/EmptyState";
import { Screen } from "@/components/kit/Screen";
import { useOverlays } from "@/components/overlays/overlay-store";
import { useWording } from "@/lib/i18n/useWording";
import { useLedgerState, useRuntime } from "@/lib/store/hooks";
import { useDeleteAll } from "@/screens/settings/useDeleteAll";
import { useRestore } from "@/screens/settings/useRestore";

export function RecoveryScreen(): ReactElement {
  const { t } = useWording();
  const { store } = useRuntime();
  const { say } = useOverlays();
  const cause = useLedgerState(({ phase }) => (phase === "newer" ? "newer" : "unreadable"));
  const restore = useRestore();
  const deleteAll = useDeleteAll();

  async function retry(): Promise<void> {
    say(null);
    await store.open();
    if (store.getState().phase !== "ready")
      say({ text: t("trouble.stillUnreadable"), problem: true });
  }

  return (
    <Screen title={t("common.appName")}>
      <EmptyState
        icon="file-tray-outline"
        title={t(`trouble.${cause}Title`)}
        caption={t(`trouble.${cause}Text`)}
      >
        <Button label={t("common.retry")} onPress={retry} />
        <Button look="soft" label={t("backup.restore")} onPress={restore} />
        <Button look="danger" label={t("trouble.startAgain")} onPress={deleteAll} />
      </EmptyState>
    </Screen>
  );
}
