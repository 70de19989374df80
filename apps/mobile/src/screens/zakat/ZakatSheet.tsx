import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import * as z from "zod";

import { CalendarChoice, DateField } from "@/components/dates/DateField";
import { Button } from "@/components/kit/Button";
import { RowGroup } from "@/components/kit/Card";
import { FormField } from "@/components/kit/FormField";
import { SwitchRow } from "@/components/kit/SettingRow";
import { useClose } from "@/components/overlays/overlay-store";
import { useServices } from "@/lib/device/useServices";
import { limitedText, requiredDay, requiredNumber } from "@/lib/i18n/field-schemas";
import { useWording } from "@/lib/i18n/useWording";
import { civilDay, dateIn } from "@/lib/rules/calendar/hijri";
import { CALENDARS, MAX_LEAD_DAYS, MAX_NOTE_LENGTH, type ZakatDue } from "@/lib/rules/records";
import { deleteZakat, dueDay, saveZakat } from "@/lib/rules/zakat/dues";
import { useToday } from "@/lib/store/hooks";
import { FormSheet } from "@/screens/FormSheet";
import { useSubmit } from "@/screens/usePerform";

const USUAL_LEAD_DAYS = 7;

export function ZakatSheet({ due }: { due?: ZakatDue }): ReactElement {
  const wording = useWording();
  const { t, digits, reckoning } = wording;
  const { system } = useServices();
  const close = useClose();
  const submit = useSubmit();
  const today = useToday();
  const [id] = useState(() => due?.id ?? system.newId());

  const schema = z.object({
    calendar: z.enum(CALENDARS),
    day: requiredDay(wording),
    dayAfter: z.boolean(),
    repeatYearly: z.boolean(),
    leadDays: requiredNumber(wording, { min: 0, max: MAX_LEAD_DAYS }),
    note: limitedText(wording, MAX_NOTE_LENGTH),
  });
  const savedDay = due ? dueDay(due, reckoning) : null;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      calendar: due?.calendar ?? "hijri",
      day: savedDay,
      dayAfter: Boolean(
        due && savedDay && due.originalDay !== dateIn(due.calendar, savedDay, reckoning)?.day,
      ),
      repeatYearly: due?.repeatYearly ?? true,
      leadDays: digits(due?.leadDays ?? USUAL_LEAD_DAYS),
      note: due?.note ?? "",
    },
  });
  const { field: calendar } = useController({ control, name: "calendar" });
  const { field: day } = useController({ control, name: "day" });
  const { field: dayAfter } = useController({ control, name: "dayAfter" });
  const { field: repeat } = useController({ control, name: "repeatYearly" });

  // The picker shows real days only, so a 30th or a leap day that this year lacks is asked about.
  const picked = day.value ? dateIn(calendar.value, day.value, reckoning) : null;
  const following = picked && { ...picked, day: picked.day + 1 };
  const sometimesExists =
    calendar.value === "hijri" ? following?.day === 30 : following?.day === 29;
  const lacking =
    following && sometimesExists && civilDay(calendar.value, following, reckoning) === day.value
      ? following
      : null;

  const save = handleSubmit(async ({ day: _day, dayAfter: wantsLacking, ...fields }) => {
    const date = (wantsLacking && lacking) || picked;
    if (
      await submit(date ? saveZakat({ id, date, ...fields }) : () => "hijriUnavailable", {
        text: t("zakat.saved"),
      })
    )
      close();
  });

  return (
    <FormSheet title={t(due ? "zakat.edit" : "zakat.add")} dirty={formState.isDirty}>
      <CalendarChoice value={calendar.value} onChoose={calendar.onChange} />
      <DateField
        label={t("zakat.dueDate")}
        calendar={calendar.value}
        value={day.value}
        today={today}
        error={formState.errors.day?.message}
        onChange={day.onChange}
      />
      <RowGroup>
        <SwitchRow label={t("zakat.repeat")} on={repeat.value} onChange={repeat.onChange} />
        {repeat.value && lacking && (
          <SwitchRow
            label={t("zakat.dayAfter", { day: lacking.day })}
            on={dayAfter.value}
            onChange={dayAfter.onChange}
          />
        )}
      </RowGroup>
      <FormField
        numeric
        control={control}
        name="leadDays"
        label={t("zakat.leadDays")}
        hint={t("zakat.leadHint")}
      />
      <FormField
        multiline
        control={control}
        name="note"
        label={t("zakat.note")}
        hint={t("zakat.noteHint")}
      />
      <Button label={t("common.save")} onPress={save} />
      {due && (
        <Button
          look="danger"
          icon="trash-outline"
          label={t("common.delete")}
          onPress={() => submit(deleteZakat(id), { text: t("zakat.deleted") }).then(close)}
        />
      )}
    </FormSheet>
  );
}
