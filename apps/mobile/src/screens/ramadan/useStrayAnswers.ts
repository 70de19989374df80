import { useConfirm } from "@/components/overlays/useConfirm";
import { useWording } from "@/lib/i18n/useWording";
import type { Day } from "@/lib/rules/calendar/days";
import { reckoningOf } from "@/lib/rules/calendar/hijri";
import { answerRamadan, strayAnswers } from "@/lib/rules/fasts/ramadan";
import type { Ledger } from "@/lib/rules/ledger";
import { together, type Rule } from "@/lib/rules/rule";
import { useRuntime } from "@/lib/store/hooks";
import { usePerform } from "@/screens/usePerform";

/** The answered days of a year's Ramadan that now lie outside it. */
export function strayDays(ledger: Ledger, year: number): Day[] {
  const answers = ledger.ramadanDays.filter(({ hijriYear }) => hijriYear === year);
  return strayAnswers(answers, reckoningOf(ledger)).map(({ date }) => date);
}

type StrayAnswers = {
  /** Applies a change of offset or sighting, then offers to remove the answers that it strands. */
  moveCalendar(rule: Rule, year?: number): Promise<void>;
  remove(days: readonly Day[]): void;
};

export function useStrayAnswers(): StrayAnswers {
  const { t, list, date } = useWording();
  const { store } = useRuntime();
  const confirm = useConfirm();
  const perform = usePerform();

  function remove(days: readonly Day[]): void {
    const rules = days.map((day) => answerRamadan(day, "unanswered", { dropSettled: true }));
    void perform(together(...rules), { text: t("ramadan.strayRemoved") });
  }

  async function moveCalendar(rule: Rule, year?: number): Promise<void> {
    const before = store.getState().ledger;
    const after = await perform(rule);
    if (!after) return;
    // An offset is set for the present. Older years were answered by the calendar of their time.
    const asked = year ?? Math.max(...before.ramadanDays.map(({ hijriYear }) => hijriYear));
    const days = strayDays(after, asked).filter((day) => !strayDays(before, asked).includes(day));
    if (days.length === 0) return;
    const text = t("ramadan.strayText", { dates: list(days.map(date)) });
    if (
      await confirm({
        title: t("ramadan.strayTitle"),
        text,
        yes: t("ramadan.strayRemove"),
        no: t("ramadan.strayKeep"),
      })
    )
      remove(days);
  }

  return { moveCalendar, remove };
}
