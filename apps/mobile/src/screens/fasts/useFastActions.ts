import { useConfirm } from "@/components/overlays/useConfirm";
import { useWording } from "@/lib/i18n/useWording";
import type { Day } from "@/lib/rules/calendar/days";
import { deleteFasts, setFastStatus, setMadeUpDate } from "@/lib/rules/fasts/debts";
import { cautionFor, pendingFasts } from "@/lib/rules/fasts/overview";
import type { Ledger } from "@/lib/rules/ledger";
import type { FastDebt } from "@/lib/rules/records";
import { useRuntime } from "@/lib/store/hooks";
import { usePerform } from "@/screens/usePerform";

type FastActions = {
  /** Asks first where the day looks mistaken for a make-up, unless it is to be done at once. */
  setStatus(
    debt: FastDebt,
    status: FastDebt["status"],
    options?: { atOnce: boolean },
  ): Promise<void>;
  setDate(debt: FastDebt, day: Day): Promise<void>;
  remove(debt: FastDebt): void;
};

export function useFastActions(): FastActions {
  const { t, reckoning } = useWording();
  const { store, services } = useRuntime();
  const confirm = useConfirm();
  const perform = usePerform();

  function cautionOn(debt: FastDebt, day: Day): string | null {
    const others = store.getState().ledger.fastDebts.filter(({ id }) => id !== debt.id);
    const caution = cautionFor(others, day, reckoning);
    return caution && t(`fasts.cautions.${caution}`);
  }
  const insists = (text: string): Promise<boolean | null> =>
    confirm({ title: t("fasts.recordAnywayTitle"), text, yes: t("fasts.recordAnyway") });
  const left = ({ fastDebts }: Ledger): string =>
    t("common.remaining", { count: pendingFasts(fastDebts) });

  return {
    async setStatus(debt, status, options) {
      if (status === debt.status) return;
      const caution =
        status === "madeUp" ? cautionOn(debt, debt.madeUpOn ?? store.getState().today) : null;
      if (caution && !options?.atOnce && !(await insists(caution))) return;
      if (status !== "pending") services.system.vibrate("success");
      await perform(setFastStatus(debt.id, status), (after) => ({
        text: t(`fasts.marked.${status}`),
        detail: (options?.atOnce && caution) || left(after),
      }));
    },
    async setDate(debt, day) {
      if (day === debt.madeUpOn) return;
      const caution = debt.status === "madeUp" && cautionOn(debt, day);
      if (!caution || (await insists(caution))) await perform(setMadeUpDate(debt.id, day));
    },
    remove: (debt) =>
      void perform(deleteFasts([debt.id]), (after) => ({
        text: t("fasts.deleted"),
        detail: left(after),
      })),
  };
}
