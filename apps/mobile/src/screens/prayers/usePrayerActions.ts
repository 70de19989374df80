import { useOverlays } from "@/components/overlays/overlay-store";
import { useWording } from "@/lib/i18n/useWording";
import type { Ledger } from "@/lib/rules/ledger";
import { sumOf } from "@/lib/rules/lists";
import {
  addMissedPrayers,
  correctPrayer,
  makeUpPrayers,
  undoEntry,
} from "@/lib/rules/prayers/counts";
import type { Entry } from "@/lib/rules/prayers/history";
import type { Prayer } from "@/lib/rules/records";
import { useRuntime } from "@/lib/store/hooks";
import { usePerform } from "@/screens/usePerform";

type PrayerActions = {
  makeUp(prayers: readonly Prayer[]): void;
  step(prayer: Prayer, step: 1 | -1): Promise<void>;
  undo(entry: Entry): Promise<void>;
};

export function usePrayerActions(): PrayerActions {
  const { t, list } = useWording();
  const { store, services } = useRuntime();
  const { announce } = useOverlays();
  const perform = usePerform();
  const count = usePerform({ counting: true });

  const left = ({ prayerTotals }: Ledger, prayers: readonly Prayer[]): string =>
    t("common.remaining", { count: sumOf(prayers, (prayer) => prayerTotals[prayer].pending) });

  return {
    makeUp(prayers) {
      const { prayerTotals } = store.getState().ledger;
      const names = list(
        prayers
          .filter((prayer) => prayerTotals[prayer].pending > 0)
          .map((prayer) => t(`prayers.names.${prayer}`)),
      );
      services.system.vibrate("tick");
      void count(makeUpPrayers(prayers), (after) => ({
        text: t("prayers.madeUp", { names }),
        detail: left(after, prayers),
      }));
    },
    async step(prayer, step) {
      const after = await count(
        step > 0 ? addMissedPrayers({ [prayer]: 1 }) : correctPrayer(prayer),
      );
      if (after) announce(list([t(`prayers.names.${prayer}`), left(after, [prayer])]));
    },
    async undo(entry) {
      await perform(undoEntry(entry), { text: t("history.undone") });
    },
  };
}
