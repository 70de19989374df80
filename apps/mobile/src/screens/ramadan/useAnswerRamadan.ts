import { useConfirm } from "@/components/overlays/useConfirm";
import { useWording } from "@/lib/i18n/useWording";
import type { Day } from "@/lib/rules/calendar/days";
import { answerOn, answerRamadan, type Answer } from "@/lib/rules/fasts/ramadan";
import { useRuntime } from "@/lib/store/hooks";
import { useAddDatedFasts } from "@/screens/fasts/useAddDatedFasts";
import { usePerform } from "@/screens/usePerform";

export function useAnswerRamadan(): (date: Day, answer: Answer) => Promise<void> {
  const { t, hijriDate } = useWording();
  const { store } = useRuntime();
  const confirm = useConfirm();
  const perform = usePerform();
  const addDatedFasts = useAddDatedFasts(perform);

  return async (date, answer) => {
    if (answerOn(store.getState().ledger, date) === answer) return;
    const text = t(`ramadan.recorded.${answer}`, { date: hijriDate(date) });
    if (answer === "missed") {
      await addDatedFasts(answerRamadan(date, answer), [date], text);
      return;
    }
    const settled = (await store.preview(answerRamadan(date, answer))) === "settledAlready";
    const question = {
      title: t("ramadan.settledTitle"),
      text: t("ramadan.settledText"),
      yes: t("ramadan.changeAnswer"),
      danger: true,
    };
    if (settled && !(await confirm(question))) return;
    await perform(answerRamadan(date, answer, { dropSettled: settled }), { text });
  };
}
