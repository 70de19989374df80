import { useState, type ReactElement } from "react";

import { Segmented } from "@/components/kit/Choices";
import { PickerField } from "@/components/kit/Field";
import { useClose, useOverlays } from "@/components/overlays/overlay-store";
import { Sheet } from "@/components/overlays/Sheet";
import { useWording } from "@/lib/i18n/useWording";
import type { Day } from "@/lib/rules/calendar/days";
import { CALENDARS, type CalendarName } from "@/lib/rules/records";

import { MonthCalendar, type DayRange } from "./MonthCalendar";

type DateFieldProps = DayRange & {
  label: string;
  value: Day | null;
  today: Day;
  /** Where the picker opens while there is no value. */
  around?: Day;
  /** The calendar that comes first. The other is always shown with it. */
  calendar?: CalendarName;
  hint?: string;
  error?: string;
  onChange(day: Day): void;
};

export function CalendarChoice({
  value,
  onChoose,
}: {
  value: CalendarName;
  onChoose(calendar: CalendarName): void;
}): ReactElement {
  const { t } = useWording();
  return (
    <Segmented
      label={t("dates.calendar")}
      options={CALENDARS}
      nameOf={(name) => t(`dates.calendars.${name}`)}
      value={value}
      onChoose={onChoose}
    />
  );
}

function DateSheet({
  label,
  value,
  today,
  around,
  min,
  max,
  calendar: preferred,
  onChange,
}: DateFieldProps): ReactElement {
  const close = useClose();
  const [calendar, setCalendar] = useState(preferred ?? "gregorian");
  const [shown, setShown] = useState(value ?? around ?? today);

  function choose(day: Day): void {
    close();
    onChange(day);
  }

  return (
    <Sheet title={label}>
      <CalendarChoice value={calendar} onChoose={setCalendar} />
      <MonthCalendar
        calendar={calendar}
        shown={shown}
        onShow={setShown}
        today={today}
        min={min}
        max={max}
        lookOf={(day) => ({ chosen: day === value })}
        onPress={choose}
        steady
      />
    </Sheet>
  );
}

export function DateField(props: DateFieldProps): ReactElement {
  const { label, value, calendar, hint, error } = props;
  const { t, fullDate, hijriDate } = useWording();
  const { open } = useOverlays();
  const both = value ? [fullDate(value), hijriDate(value)] : [];
  const [main, detail] = calendar === "hijri" ? [both[1], both[0]] : both;
  return (
    <PickerField
      icon="calendar-outline"
      label={label}
      hint={hint}
      error={error}
      value={main ?? t("dates.choose")}
      detail={detail}
      onPress={() => open(<DateSheet {...props} />)}
    />
  );
}
