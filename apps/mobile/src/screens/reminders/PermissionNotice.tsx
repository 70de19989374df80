import type { ReactElement } from "react";

import { Button } from "@/components/kit/Button";
import { Notice } from "@/components/kit/Notice";
import { useWording } from "@/lib/i18n/useWording";
import { useReminderStatus, useRuntime } from "@/lib/store/hooks";

export function PermissionNotice(): ReactElement | null {
  const { t } = useWording();
  const { reminders, services } = useRuntime();
  const permission = useReminderStatus((status) => status.permission);
  if (permission === null || permission === "granted") return null;

  return (
    <Notice
      icon="notifications-off-outline"
      title={t("permission.title")}
      caption={t("permission.text")}
    >
      {permission === "denied" ? (
        <Button grow label={t("permission.openSettings")} onPress={services.system.openSettings} />
      ) : (
        <Button grow label={t("permission.allow")} onPress={reminders.askPermission} />
      )}
    </Notice>
  );
}
