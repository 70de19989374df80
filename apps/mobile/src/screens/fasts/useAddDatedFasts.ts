import { useConfirm } from "@/components/overlays/useConfirm";
import { useWording } from "@/lib/i18n/useWording";
import type { Day } from "@/lib/rules/calendar/days";
import { mergeCountedDay, undatedTwin } from "@/lib/rules/fasts/debts";
import { together, type Rule } from "@/lib/rules/rule";
import { useRuntime } from "@/lib/store/hooks";
import { usePerform, type Perform } from "@/screens/usePerform";

type AddDatedFasts = (rule: Rule, dates: readonly Day[], report: string) => Promise<boolean>;

/** Applies a rule that adds dated debts, then asks whether a plain count had included them. */
export function useAddDatedFasts(add: Perform): AddDatedFasts {
  const { t } = useWording();
  const { store } = useRuntime();
  const confirm = useConfirm();
  const perform = usePerform();

  async function offerMerge(dates: readonly Day[]): Promise<void> {
    const which = dates.length === 1 ? "day" : "days";
    const counted = await confirm({
      title: t("fasts.merge.title"),
      text: t("fasts.merge.text"),
      yes: t(`fasts.merge.${which}`),
      no: t("fasts.merge.extra"),
    });
    if (counted)
      await perform(together(...dates.map(mergeCountedDay)), { text: t("fasts.merge.done") });
  }

  return async (rule, dates, text) => {
    const held = store.getState().ledger.fastDebts.length;
    const after = await add(rule, { text });
    if (!after) return false;
    // Days added once the year was full have been merged already, and raised no count.
    const added = dates.slice(0, after.fastDebts.length - held);
    if (added.some((date) => undatedTwin(after.fastDebts, date))) void offerMerge(added);
    return true;
  };
}
