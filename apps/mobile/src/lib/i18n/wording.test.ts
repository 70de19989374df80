import { TODAY, UMM_AL_QURA } from "@test/support/rules";

import { createWording } from "./wording";

const wording = (language, digits = "arabic", reckoning = UMM_AL_QURA) =>
  createWording({ language, digits }, reckoning);
const [ar, en] = [wording("ar"), wording("en")];

test.each([
  [0, "٠ يوم", "0 days"],
  [1, "يوم واحد", "1 day"],
  [2, "يومان", "2 days"],
  [3, "٣ أيام", "3 days"],
  [11, "١١ يومًا", "11 days"],
  [100, "١٠٠ يوم", "100 days"],
  [103, "١٠٣ أيام", "103 days"],
  [4252, "٤٬٢٥٢ يومًا", "4,252 days"],
])("%d days are %s, alone and in a sentence", (count, arabic, english) => {
  expect(ar.t("units.days", { count })).toBe(arabic);
  expect(ar.t("notifications.fastMakeup", { count })).toContain(` ${arabic} `);
  expect(en.t("notifications.fastMakeup", { count })).toBe(`You have ${english} left to make up`);
});

test("the Arabic dual changes after a preposition", () => {
  expect(ar.t("notifications.zakatSoon", { count: 2 })).toContain("بعد يومين");
});

test("a setting chooses the digits in Arabic, and English ignores it", () => {
  const latin = wording("ar", "latin");
  expect([ar, latin, en].map(({ number }) => number(21_260))).toEqual([
    "٢١٬٢٦٠",
    "21,260",
    "21,260",
  ]);
  expect(latin.t("units.days", { count: 3 })).toBe("3 أيام");
});

test("dates are written in both calendars, with no separator in the year", () => {
  expect(ar.fullDate(TODAY)).toBe("الخميس، ٧ يناير ٢٠٢٧");
  expect(ar.hijriDate("2027-02-08")).toBe("١ رمضان ١٤٤٨");
  const behind = wording("en", "latin", { offset: -1, sightings: [] });
  expect(behind.hijriDate("2027-02-08")).toBe("30 Sha'ban 1448");
});

test.each([
  ["2027-01-06", "Yesterday"],
  [TODAY, "Today"],
  ["2027-01-08", "Tomorrow"],
  ["2027-01-05", "5 January"],
  ["2028-01-09", "9 January 2028"],
])("seen from 7 January 2027, %s is %s", (day, expected) => {
  expect(en.nearDate(day, TODAY)).toBe(expected);
});

test("times use the 12-hour clock", () => {
  expect(["00:05", "09:00", "12:00"].map(en.time)).toEqual(["12:05 AM", "9:00 AM", "12:00 PM"]);
  expect(ar.time("20:30")).toBe("٨:٣٠ م");
});

test("a user's text stays text inside a sentence", () => {
  const name = "{{action}} $t(common.no) <b> $&";
  expect(en.t("common.named", { action: "Delete", name })).toBe(`Delete: ${name}`);
});
