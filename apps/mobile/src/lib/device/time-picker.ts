import type { ComponentType } from "react";

export type TimePickerProps = {
  /** `HH:mm`, on the 24-hour clock. */
  value: string;
  label: string;
  language: "ar" | "en";
  dark: boolean;
  onChange(time: string): void;
  /** Only a picker with its own dialog calls this. */
  onCancel(): void;
};

export type TimePicker = {
  /**
   * True where mounting the view opens the system's dialog, whose `onChange` is the final answer.
   * Otherwise the view is a wheel for the app's own dialog, and `onChange` reports every turn.
   */
  hasOwnDialog: boolean;
  View: ComponentType<TimePickerProps>;
};
