import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/kit/Button";
import { Notice } from "@/components/kit/Notice";
import { useWording } from "@/lib/i18n/useWording";
import { dismissReminderOffer, isOn, type MakeUpType } from "@/lib/rules/reminders/choices";
import { isOwed } from "@/lib/rules/reminders/occasions";
import { useLedger } from "@/lib/store/hooks";
import { usePerform } from "@/screens/usePerform";

export const MAKE_UP_ROUTES = {
  fastMakeup: "/reminders/fasts",
  prayerMakeup: "/reminders/prayers",
} as const;

/** Offers a make-up reminder once there is something to make up, until it is set or declined. */
export function ReminderOffer({ type }: { type: MakeUpType }): ReactElement | null {
  const { t } = useWording();
  const perform = usePerform();
  const offered = useLedger(
    (ledger) =>
      !ledger.settings.offeredReminders.includes(type) &&
      !isOn(ledger.reminders[type]) &&
      isOwed(ledger, type),
  );
  if (!offered) return null;

  return (
    <Notice icon="notifications-outline" title={t("reminders.offer")}>
      <Button
        grow
        label={t("reminders.setOne")}
        onPress={() => router.push(MAKE_UP_ROUTES[type])}
      />
      <Button
        look="plain"
        label={t("common.notNow")}
        onPress={() => perform(dismissReminderOffer(type))}
      />
    </Notice>
  );
}
