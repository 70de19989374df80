import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/kit/Button";
import { EmptyState } from "@/components/kit/EmptyState";
import { Screen } from "@/components/kit/Screen";
import { useWording } from "@/lib/i18n/useWording";
import { useExport } from "@/screens/settings/useExport";

import { Surroundings } from "./Surroundings";

function Apology({ retry }: Pick<ErrorBoundaryProps, "retry">): ReactElement {
  const { t } = useWording();
  const exportData = useExport();
  return (
    <Screen title={t("common.appName")}>
      <EmptyState
        icon="construct-outline"
        title={t("trouble.crashTitle")}
        caption={t("trouble.crashText")}
      >
        <Button label={t("common.retry")} onPress={retry} />
        <Button look="soft" label={t("trouble.exportData")} onPress={exportData} />
      </EmptyState>
    </Screen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Surroundings>
      <Apology retry={retry} />
    </Surroundings>
  );
}
