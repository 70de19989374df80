import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import * as z from "zod";

import { Button } from "@/components/kit/Button";
import { FormField } from "@/components/kit/FormField";
import { useClose } from "@/components/overlays/overlay-store";
import { PrayerChips } from "@/components/prayers/PrayerChips";
import { requiredNumber } from "@/lib/i18n/field-schemas";
import { useWording } from "@/lib/i18n/useWording";
import { keyed, toggled } from "@/lib/rules/lists";
import { addMissedPrayers, trackedPrayers } from "@/lib/rules/prayers/counts";
import { MAX_PRAYER_COUNT, type Prayer } from "@/lib/rules/records";
import { useLedger } from "@/lib/store/hooks";
import { FormSheet } from "@/screens/FormSheet";
import { useSubmit } from "@/screens/usePerform";

export function AddPrayersSheet(): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const close = useClose();
  const submit = useSubmit();
  const prayers = useLedger(({ settings }) => trackedPrayers(settings));
  const [chosen, setChosen] = useState<Prayer[]>([]);
  const schema = z.object({ count: requiredNumber(wording, { min: 1, max: MAX_PRAYER_COUNT }) });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { count: wording.digits(1) },
  });

  const add = handleSubmit(async ({ count }) => {
    const text = t("prayers.added", { count: count * chosen.length });
    if (await submit(addMissedPrayers(keyed(chosen, () => count)), { text })) close();
  });

  function estimate(): void {
    close();
    router.push("/backlog");
  }

  return (
    <FormSheet title={t("prayers.add")} dirty={formState.isDirty}>
      <PrayerChips
        label={t("prayers.which")}
        options={prayers}
        value={chosen}
        onChoose={(prayer) => setChosen(toggled(chosen, prayer))}
      />
      <FormField numeric control={control} name="count" label={t("prayers.howMany")} />
      <Button label={t("common.add")} disabled={chosen.length === 0} onPress={add} />
      <Button look="soft" icon="calculator-outline" label={t("backlog.title")} onPress={estimate} />
    </FormSheet>
  );
}
