import type { ReactElement } from "react";

import type { TimePicker, TimePickerProps } from "@/lib/device/time-picker";

function TimeInput({ value, label, onChange }: TimePickerProps): ReactElement {
  return (
    <input
      className="time-picker"
      type="time"
      required
      aria-label={label}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  );
}

export const browserTimePicker: TimePicker = { hasOwnDialog: false, View: TimeInput };
