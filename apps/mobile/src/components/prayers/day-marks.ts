import type { DayMark } from "@/components/dates/DayCell";
import type { Wording } from "@/lib/i18n/wording";
import type { DayState } from "@/lib/rules/prayers/daily-log";

/** How a calendar shows each state of the daily log. A day with no log has no mark. */
export function logMarks({ t }: Wording): Partial<Record<DayState, DayMark>> {
  return {
    prayed: { label: t("log.states.prayed"), icon: "checkmark", tone: "brand" },
    missed: { label: t("log.states.missed"), icon: "remove-circle-outline", tone: "goldInk" },
    partial: { label: t("log.states.partial"), icon: "ellipsis-horizontal", tone: "inkSoft" },
    excused: { label: t("log.states.excused"), icon: "leaf-outline", tone: "inkSoft" },
  };
}
