import type { ReactElement } from "react";

import { Button, IconButton } from "@/components/kit/Button";
import { Section } from "@/components/kit/Card";
import { EmptyState } from "@/components/kit/EmptyState";
import { ListScreen } from "@/components/kit/Screen";
import { useOverlays } from "@/components/overlays/overlay-store";
import { ZakatCard } from "@/components/zakat/ZakatCard";
import { useServices } from "@/lib/device/useServices";
import { useWording } from "@/lib/i18n/useWording";
import type { ZakatDue } from "@/lib/rules/records";
import { zakatCalendarFile } from "@/lib/rules/zakat/calendar-file";
import { datedDues, markZakatPaid, undoZakatPaid, type DatedDue } from "@/lib/rules/zakat/dues";
import { useLedger, useToday } from "@/lib/store/hooks";
import { PermissionNotice } from "@/screens/reminders/PermissionNotice";
import { usePerform } from "@/screens/usePerform";

import { ZakatSheet } from "./ZakatSheet";

export function ZakatScreen(): ReactElement {
  const { t, reckoning } = useWording();
  const { clock, files } = useServices();
  const { open, say } = useOverlays();
  const perform = usePerform();
  const today = useToday();
  const dues = useLedger(({ zakatDues }) => zakatDues);
  const time = useLedger(({ reminders }) => reminders.zakat.time);

  const dated = datedDues(dues, today, reckoning);
  const items = [
    ...dated.filter(({ standing }) => standing !== "paid"),
    ...dated.filter(({ standing }) => standing === "paid").reverse(),
  ];
  const add = (): void => void open(<ZakatSheet />);

  function addToCalendar(due: ZakatDue): void {
    const timestamp = new Date(clock.now()).toISOString();
    const text = zakatCalendarFile(due, {
      today,
      timestamp,
      reckoning,
      time,
      summary: t("zakat.event"),
    });
    files
      .share("zakat.ics", "text/calendar", text)
      .catch(() => say({ text: t("zakat.shareFailed"), problem: true }));
  }

  function render(item: DatedDue): ReactElement {
    const { due, standing } = item;
    const card = (
      <ZakatCard
        dated={item}
        today={today}
        onEdit={() => open(<ZakatSheet due={due} />)}
        onPay={() =>
          perform(markZakatPaid(due.id), {
            text: t("zakat.paid"),
            detail: due.repeatYearly ? t("zakat.nextAdded") : undefined,
          })
        }
        onUndoPay={() => perform(undoZakatPaid(due.id), { text: t("zakat.unpaid") })}
        onAddToCalendar={() => addToCalendar(due)}
      />
    );
    const opensSection = items.find((other) => other.standing === standing) === item;
    return opensSection ? <Section title={t(`zakat.sections.${standing}`)}>{card}</Section> : card;
  }

  return (
    <ListScreen
      pushed
      title={t("zakat.title")}
      subtitle={t("zakat.subtitle")}
      actions={
        dues.length > 0 && (
          <IconButton look="solid" icon="add" label={t("zakat.add")} onPress={add} />
        )
      }
      items={items}
      keyOf={({ due }) => due.id}
      render={render}
    >
      {dues.length > 0 ? (
        <PermissionNotice />
      ) : (
        <EmptyState
          icon="wallet-outline"
          title={t("zakat.emptyTitle")}
          caption={t("zakat.emptyText")}
        >
          <Button icon="add" label={t("zakat.add")} onPress={add} />
        </EmptyState>
      )}
    </ListScreen>
  );
}
