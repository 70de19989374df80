import "intl-pluralrules";

import { createInstance } from "i18next";

import {
  daysBetween,
  partsOf,
  weekdayOf,
  type DateParts,
  type Day,
} from "@/lib/rules/calendar/days";
import { toHijri, type Reckoning } from "@/lib/rules/calendar/hijri";
import type { Time } from "@/lib/rules/calendar/zone";
import type { CalendarName, Language, Settings } from "@/lib/rules/records";

import { ar } from "./ar";
import type { KeysOf } from "./catalogue";
import { en } from "./en";

export type TextKey = KeysOf<typeof en>;

export type Wording = {
  language: Language;
  rightToLeft: boolean;
  reckoning: Reckoning;
  t(key: TextKey, values?: Record<string, string | number>): string;
  /** A quantity, with its thousands grouped. */
  number(value: number): string;
  /** Only changes the digits, as for a year. */
  digits(text: string | number): string;
  list(items: readonly string[]): string;
  weekday(index: number, length?: "long" | "short"): string;
  /** In the order in which this language's calendars set them out. 0 is Sunday. */
  weekdays: readonly number[];
  month(calendar: CalendarName, month: Omit<DateParts, "day">): string;
  date(day: Day): string;
  /** The date with its weekday. */
  fullDate(day: Day): string;
  hijriDate(day: Day): string;
  /** The day in both calendars, on two lines. */
  bothDates(day: Day): string;
  /** "Today" or "Tomorrow" where it can, and no year where it is this year. */
  nearDate(day: Day, today: Day): string;
  /** Names a month or a year once where both ends share it. */
  range(first: Day, last: Day): string;
  time(time: Time): string;
};

export function easternDigits(text: string | number): string {
  return String(text).replace(/\d/g, (digit) => "٠١٢٣٤٥٦٧٨٩".charAt(Number(digit)));
}

export function createWording(
  { language, digits: digitStyle }: Pick<Settings, "language" | "digits">,
  reckoning: Reckoning,
): Wording {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { ar: { translation: ar }, en: { translation: en } },
    initAsync: false,
    // Plural forms are nested under their key, which lets the types demand all six in Arabic.
    pluralSeparator: ".",
    interpolation: { escapeValue: false },
  });

  const plainTexts = new Map<TextKey, string>();
  const t: Wording["t"] = (key, values) => {
    if (values) return i18n.t(key, values);
    if (!plainTexts.has(key)) plainTexts.set(key, i18n.t(key));
    return plainTexts.get(key) ?? key;
  };
  const nameIn = (key: TextKey, index: number): string => t(key).split("|")[index] ?? "";

  const eastern = language === "ar" && digitStyle === "arabic";
  const digits: Wording["digits"] = eastern ? easternDigits : String;
  const [thousands, point] = eastern ? ["٬", "٫"] : [",", "."];
  const number: Wording["number"] = (value) =>
    digits(
      String(value)
        .replace(/\B(?=(\d{3})+$)/g, thousands)
        .replace(".", point),
    );

  // A sentence names the form that it needs: `{{count, number}}`, `{{count, days}}`.
  const { formatter } = i18n.services;
  formatter?.add("number", number);
  formatter?.add("digits", digits);
  for (const unit of Object.keys(en.units) as (keyof typeof en.units)[]) {
    formatter?.add(unit, (count: number) => t(`units.${unit}`, { count }));
  }

  const weekday: Wording["weekday"] = (index, length = "long") =>
    nameIn(`dates.weekdays.${length}`, index);
  const dayAndMonth = (calendar: CalendarName, { day, month }: DateParts): string =>
    `${digits(day)} ${nameIn(`dates.months.${calendar}`, month - 1)}`;
  const written = (calendar: CalendarName, parts: DateParts): string =>
    `${dayAndMonth(calendar, parts)} ${digits(parts.year)}`;
  const list: Wording["list"] = (items) => items.join(t("common.comma"));
  const date: Wording["date"] = (day) => written("gregorian", partsOf(day));
  const fullDate: Wording["fullDate"] = (day) => list([weekday(weekdayOf(day)), date(day)]);
  const hijriDate: Wording["hijriDate"] = (day) => {
    const hijri = toHijri(day, reckoning);
    return hijri ? written("hijri", hijri) : t("dates.hijriUnavailable");
  };

  return {
    language,
    rightToLeft: language === "ar",
    reckoning,
    t,
    number,
    digits,
    list,
    weekday,
    weekdays: language === "ar" ? [6, 0, 1, 2, 3, 4, 5] : [1, 2, 3, 4, 5, 6, 0],
    date,
    month: (calendar, { year, month }) =>
      `${nameIn(`dates.months.${calendar}`, month - 1)} ${digits(year)}`,
    fullDate,
    hijriDate,
    bothDates: (day) => `${fullDate(day)}\n${hijriDate(day)}`,
    nearDate(day, today) {
      const name = (["dates.yesterday", "dates.today", "dates.tomorrow"] as const)[
        daysBetween(today, day) + 1
      ];
      if (name) return t(name);
      const parts = partsOf(day);
      return parts.year === partsOf(today).year ? dayAndMonth("gregorian", parts) : date(day);
    },
    range(first, last) {
      if (first === last) return date(first);
      const [from, to] = [partsOf(first), partsOf(last)];
      const withinYear =
        from.month === to.month ? digits(from.day) : dayAndMonth("gregorian", from);
      return t("dates.range", {
        first: from.year === to.year ? withinYear : date(first),
        last: date(last),
      });
    },
    time(time) {
      const hour = Number(time.slice(0, 2));
      return t(hour < 12 ? "dates.am" : "dates.pm", { time: `${hour % 12 || 12}${time.slice(2)}` });
    },
  };
}
