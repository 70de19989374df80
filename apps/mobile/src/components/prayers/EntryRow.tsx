import type { ReactElement } from "react";

import { Button, IconButton } from "@/components/kit/Button";
import type { IconName } from "@/components/kit/Icon";
import { RecordRow } from "@/components/kit/RecordRow";
import { useWording } from "@/lib/i18n/useWording";
import type { Day } from "@/lib/rules/calendar/days";
import { sumOf } from "@/lib/rules/lists";
import type { Entry } from "@/lib/rules/prayers/history";
import { useTheme } from "@/theme/useTheme";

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
  const spoken = t("common.named", { action: t("common.undo"), name: list([names, what, when]) });
  const undo = (): void => onUndo(entry);
  const button = useTheme().cramped ? (
    <IconButton icon="arrow-undo-outline" label={spoken} onPress={undo} />
  ) : (
    <Button look="plain" label={t("common.undo")} spokenLabel={spoken} onPress={undo} />
  );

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
      trailing={kind !== "excused" && button}
    />
  );
}
