import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import * as z from "zod";

import { DateField } from "@/components/dates/DateField";
import { RamadanChips } from "@/components/fasts/RamadanChips";
import { ReasonChips } from "@/components/fasts/ReasonChips";
import { Button } from "@/components/kit/Button";
import { Segmented } from "@/components/kit/Choices";
import { FormField } from "@/components/kit/FormField";
import { useClose } from "@/components/overlays/overlay-store";
import { requiredDay, requiredNumber } from "@/lib/i18n/field-schemas";
import { useWording } from "@/lib/i18n/useWording";
import { earlier } from "@/lib/rules/calendar/days";
import { RAMADAN, toHijri } from "@/lib/rules/calendar/hijri";
import { latestRamadan } from "@/lib/rules/calendar/seasons";
import { addFastOn, addFasts, MAX_EARLIER_FASTS, roomInYear } from "@/lib/rules/fasts/debts";
import type { Reason } from "@/lib/rules/records";
import { useLedger, useToday } from "@/lib/store/hooks";
import { FormSheet } from "@/screens/FormSheet";
import { useSubmit } from "@/screens/usePerform";

import { useAddDatedFasts } from "./useAddDatedFasts";

const WAYS = ["count", "date"] as const;

export function AddFastSheet(): ReactElement {
  const wording = useWording();
  const { t, reckoning } = wording;
  const close = useClose();
  const submit = useSubmit();
  const addDatedFasts = useAddDatedFasts(submit);
  const today = useToday();
  const debts = useLedger(({ fastDebts }) => fastDebts);
  const ramadan = latestRamadan(today, reckoning);
  const [year, setYear] = useState(ramadan?.year ?? null);
  const [reason, setReason] = useState<Reason | null>(null);

  const schema = z.discriminatedUnion("way", [
    z.object({
      way: z.literal("count"),
      count: requiredNumber(wording, { min: 1, max: MAX_EARLIER_FASTS }),
      date: z.string().nullable(),
    }),
    z.object({ way: z.literal("date"), count: z.string(), date: requiredDay(wording) }),
  ]);
  const {
    control,
    handleSubmit,
    setError,
    clearErrors,
    formState: { errors, dirtyFields },
  } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { way: "count", count: wording.digits(1), date: null },
  });
  const { field: way } = useController({ control, name: "way" });
  const { field: date } = useController({ control, name: "date" });

  const addTo = (hijriYear: number | null): (() => Promise<void>) =>
    handleSubmit(async (form) => {
      const text = t("fasts.added", { count: form.way === "date" ? 1 : form.count });
      if (form.way === "date") {
        if (await addDatedFasts(addFastOn(form.date, reason), [form.date], text)) close();
      } else if (hijriYear && form.count > roomInYear(debts, hijriYear)) {
        setError("count", {
          type: "yearFull",
          message: t("fasts.yearFull", { room: roomInYear(debts, hijriYear) }),
        });
      } else if (await submit(addFasts(form.count, hijriYear, reason), { text })) close();
    });

  function chooseYear(hijriYear: number | null): void {
    setYear(hijriYear);
    clearErrors();
  }

  return (
    <FormSheet title={t("fasts.add")} dirty={Boolean(dirtyFields.count || dirtyFields.date)}>
      <Segmented
        label={t("fasts.way")}
        options={WAYS}
        nameOf={(name) => t(`fasts.ways.${name}`)}
        value={way.value}
        onChoose={(name) => way.onChange(name)}
      />
      {way.value === "count" ? (
        <>
          <FormField numeric control={control} name="count" label={t("fasts.ways.count")} />
          {errors.count?.type === "yearFull" && (
            <Button look="soft" label={t("fasts.addToEarlier")} onPress={addTo(null)} />
          )}
          <RamadanChips latest={ramadan?.year ?? null} value={year} onChange={chooseYear} />
        </>
      ) : (
        <DateField
          label={t("dates.date")}
          calendar={ramadan ? "hijri" : "gregorian"}
          value={date.value}
          around={earlier(today, ramadan?.last ?? today)}
          today={today}
          max={today}
          hint={
            date.value && ramadan && toHijri(date.value, reckoning)?.month !== RAMADAN
              ? t("refusals.notRamadan")
              : undefined
          }
          error={errors.date?.message}
          onChange={date.onChange}
        />
      )}
      <ReasonChips value={reason} onChange={setReason} />
      <Button label={t("common.add")} onPress={addTo(year)} />
    </FormSheet>
  );
}
