import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { Platform } from "react-native";

import type { TimePicker, TimePickerProps } from "../time-picker";

// The picker trades in instants. Both sides read them in UTC, because after travel Hermes and the
// system disagree about the local zone.
const ZONE = "UTC";
const toInstant = (time: string): Date => new Date(`2001-01-15T${time}:00Z`);
const toTime = (instant: Date): string => instant.toISOString().slice(11, 16);

/**
 * The library's own component resets the open dialog whenever a callback changes, so this one opens
 * it directly.
 */
function AndroidDialog({ value, onChange, onCancel }: TimePickerProps): null {
  const choose = useEffectEvent(onChange);
  const cancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: "time",
      value: toInstant(value),
      timeZoneName: ZONE,
      onValueChange: (_event, instant) => choose(toTime(instant)),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    });
    return () => void DateTimePickerAndroid.dismiss("time");
  }, [value]);

  return null;
}

function IosWheel({ value, label, language, dark, onChange }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={toInstant(value)}
      timeZoneName={ZONE}
      locale={language}
      themeVariant={dark ? "dark" : "light"}
      accessibilityLabel={label}
      onValueChange={(_event, instant) => onChange(toTime(instant))}
    />
  );
}

export const expoTimePicker: TimePicker =
  Platform.OS === "android"
    ? { hasOwnDialog: true, View: AndroidDialog }
    : { hasOwnDialog: false, View: IosWheel };
