import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import * as z from "zod";

import { Button } from "@/components/kit/Button";
import { FormField } from "@/components/kit/FormField";
import { useClose } from "@/components/overlays/overlay-store";
import { useServices } from "@/lib/device/useServices";
import { limitedText, optionalNumber } from "@/lib/i18n/field-schemas";
import { useWording } from "@/lib/i18n/useWording";
import { MAX_NAME_LENGTH, MAX_TALLY, type Counter } from "@/lib/rules/records";
import { together } from "@/lib/rules/rule";
import { addToCounter, deleteCounter, FREE_COUNTER, saveCounter } from "@/lib/rules/tallies";
import { FormSheet } from "@/screens/FormSheet";
import { useSubmit } from "@/screens/usePerform";

type CounterSheetProps = { counter?: Counter; onSaved(id: string): void };

export function CounterSheet({ counter, onSaved }: CounterSheetProps): ReactElement {
  const wording = useWording();
  const { t, digits } = wording;
  const { system } = useServices();
  const close = useClose();
  const submit = useSubmit();
  const free = counter?.id === FREE_COUNTER.id ? counter : null;

  const schema = z.object({
    name: limitedText(wording, MAX_NAME_LENGTH).min(free ? 0 : 1, t("counter.needsName")),
    target: optionalNumber(wording, { min: 1, max: MAX_TALLY }),
  });
  const defaultValues = { name: counter?.name ?? "", target: digits(counter?.target ?? "") };
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });

  const save = handleSubmit(async (fields) => {
    // Naming the free counter moves its count to a counter of its own.
    const moved = free && fields.name !== "";
    const id = counter && !moved ? counter.id : system.newId();
    const rule = together(
      saveCounter({ id, ...fields }),
      ...(moved ? [addToCounter(id, free.count), deleteCounter(free.id)] : []),
    );
    if (!(await submit(rule))) return;
    onSaved(id);
    close();
  });

  return (
    <FormSheet title={t(counter ? "counter.edit" : "counter.add")} dirty={formState.isDirty}>
      <FormField
        control={control}
        name="name"
        label={t("counter.name")}
        hint={free ? t("counter.nameHint") : undefined}
      />
      <FormField
        numeric
        control={control}
        name="target"
        label={t("counter.target")}
        hint={t("counter.targetHint")}
      />
      <Button label={t("common.save")} onPress={save} />
      {counter && !free && (
        <Button
          look="danger"
          icon="trash-outline"
          label={t("common.delete")}
          onPress={() =>
            submit(deleteCounter(counter.id), { text: t("counter.deleted") }).then(close)
          }
        />
      )}
    </FormSheet>
  );
}
