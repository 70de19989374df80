import { router } from "expo-router";
import type { ReactElement } from "react";

import { Tile, TileTray } from "@/components/kit/Tile";
import { describeDue } from "@/components/zakat/ZakatCard";
import { useWording } from "@/lib/i18n/useWording";
import { pendingFasts } from "@/lib/rules/fasts/overview";
import { trackedTotal } from "@/lib/rules/prayers/progress";
import { datedDues } from "@/lib/rules/zakat/dues";
import { useLedger, useReminderStatus, useToday } from "@/lib/store/hooks";

function ZakatTile(): ReactElement {
  const wording = useWording();
  const { t, reckoning } = wording;
  const today = useToday();
  const unpaid = useLedger(({ zakatDues }) => zakatDues.filter(({ status }) => status !== "paid"));
  const [next] = datedDues(unpaid, today, reckoning);
  const words = next && describeDue(next, today, wording);
  const overdue = next?.standing === "overdue";
  return (
    <Tile
      icon="wallet-outline"
      gold={overdue}
      label={t(overdue ? "home.zakatOverdue" : "home.nextZakat")}
      value={words?.own ?? t("home.notSet")}
      caption={words?.status}
      onPress={() => router.push("/zakat")}
    />
  );
}

function ReminderTile(): ReactElement {
  const { t, list, nearDate, time } = useWording();
  const today = useToday();
  const { permission, next } = useReminderStatus((status) => ({
    permission: status.permission,
    next: status.coming[0],
  }));
  const due = permission === "granted" ? next : undefined;
  const none =
    permission === "granted" ? t("home.noReminder") : permission && t("reminders.modes.off");
  return (
    <Tile
      icon="notifications-outline"
      label={t("home.nextReminder")}
      value={due ? nearDate(due.day, today) : (none ?? "…")}
      caption={due && list([time(due.time), t(`reminderTypes.${due.type}`)])}
      onPress={() => router.push("/reminders")}
    />
  );
}

export function Overview(): ReactElement {
  const { t } = useWording();
  const debts = useLedger(({ fastDebts }) => fastDebts);
  const prayers = useLedger((ledger) => trackedTotal(ledger, "pending"));
  const figure = (value: number): { value: number; caption?: string } => ({
    value,
    caption: value === 0 ? t("home.nothingOwed") : undefined,
  });
  return (
    <TileTray>
      <Tile
        icon="moon-outline"
        label={t("fasts.remaining")}
        {...figure(pendingFasts(debts))}
        onPress={() => router.navigate("/fasts")}
      />
      <Tile
        icon="time-outline"
        label={t("prayers.remaining")}
        {...figure(prayers)}
        onPress={() => router.navigate("/prayers")}
      />
      <ZakatTile />
      <ReminderTile />
    </TileTray>
  );
}
