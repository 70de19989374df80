import type { ReactElement } from "react";

import { Button } from "@/components/kit/Button";
import type { IconName } from "@/components/kit/Icon";
import { RecordRow } from "@/components/kit/RecordRow";
import { MaxScaleContext } from "@/components/kit/Text";
import { useWording } from "@/lib/i18n/useWording";
import type { Day } from "@/lib/rules/calendar/days";
import { sumOf } from "@/lib/rules/lists";
import type { Entry } from "@/lib/rules/prayers/history";

const ICONS = {
  missed: "add-circle-outline",
  madeUp: "checkmark-circle-outline",
  correction: "remove-circle-outline",
  excused: "leaf-outline",
} satisfies Record<string, IconName>;

type EntryRowProps = { entry: Entry; today: Day; onUndo(entry: Entry): void };

export function EntryRow({ entry, today, onUndo }: EntryRowProps): ReactElement {
  const { t, list, nearDate } = useWording();
  const kind = entry.source === "excused" ? "excused" : entry.kind;
  const names = list(entry.events.map(({ prayer }) => t(`prayers.names.${prayer}`)));
  const count = sumOf(entry.events, (event) => event.count);
  const what = t(`history.kinds.${kind}`);
  const when = nearDate(entry.date, today);

  return (
    <RecordRow
      title={names}
      captions={[
        {
          icon: ICONS[kind],
          text:
            count > 1
              ? t("common.named", { action: what, name: t("units.prayers", { count }) })
              : what,
        },
        { icon: "calendar-outline", text: when },
      ]}
      trailing={
        kind !== "excused" && (
          <MaxScaleContext value={1.3}>
            <Button
              look="plain"
              label={t("common.undo")}
              spokenLabel={t("common.named", {
                action: t("common.undo"),
                name: list([names, what, when]),
              })}
              onPress={() => onUndo(entry)}
            />
          </MaxScaleContext>
        )
      }
    />
  );
}
