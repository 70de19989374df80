import * as fc from "fast-check";

import { UMM_AL_QURA } from "@test/support/rules";

import { addDays, daysBetween, FIRST_DAY, joinParts, LAST_DAY } from "./days";
import { civilDay, monthSpan, toHijri } from "./hijri";
import { closedDays, latestRamadan, nextRamadan } from "./seasons";
import { HIJRI_YEARS } from "../records";

const hijri = (day, reckoning = {}) => joinParts(toHijri(day, { ...UMM_AL_QURA, ...reckoning }));

test.each([
  ["1999-12-09", "1420-09-01"],
  ["2020-04-24", "1441-09-01"],
  ["2023-07-19", "1445-01-01"],
  ["2024-03-11", "1445-09-01"],
  ["2025-03-30", "1446-10-01"],
  ["2027-02-08", "1448-09-01"],
  ["2027-03-09", "1448-10-01"],
  ["2027-05-16", "1448-12-10"],
])("%s is %s in Umm al-Qura", (day, expected) => {
  expect(hijri(day)).toBe(expected);
});

test("the offset is added to Umm al-Qura's date", () => {
  expect(hijri("2027-02-08", { offset: -1 })).toBe("1448-08-30");
  expect(hijri("2027-02-08", { offset: 2 })).toBe("1448-09-03");
});

test("every day that can be stored comes back from its Hijri date, at any offset", () => {
  const all = daysBetween(FIRST_DAY, LAST_DAY);
  const property = fc.property(fc.nat(all), fc.integer({ min: -2, max: 2 }), (index, offset) => {
    const [day, reckoning] = [addDays(FIRST_DAY, index), { offset, sightings: [] }];
    const date = toHijri(day, reckoning);
    expect(civilDay("hijri", date, reckoning)).toBe(day);
    expect(date.year >= HIJRI_YEARS.first && date.year <= HIJRI_YEARS.last).toBe(true);
  });
  const examples = [
    [0, -2],
    [all, 2],
  ];
  fc.assert(property, { seed: 1448, numRuns: 500, examples });
});

test("a month outside 1 to 12 carries into the year", () => {
  expect(monthSpan("hijri", 1444, 13, UMM_AL_QURA)).toMatchObject({ first: "2023-07-19" });
  expect(monthSpan("gregorian", 2029, -10, UMM_AL_QURA)).toMatchObject({ last: "2028-02-29" });
});

test("the latest Ramadan is the one that has begun", () => {
  expect(latestRamadan("2027-02-07", UMM_AL_QURA).year).toBe(1447);
  expect(latestRamadan("2027-02-08", UMM_AL_QURA).year).toBe(1448);
  expect(nextRamadan("2027-02-07", UMM_AL_QURA)).toMatchObject({ last: "2027-03-08", length: 29 });
});

test("a local Ramadan that starts a day late and lasts 30 days moves Eid al-Fitr only", () => {
  const local = { offset: 0, sightings: [{ hijriYear: 1448, start: "2027-02-09", length: 30 }] };
  expect(hijri("2027-02-08", local)).toBe("1448-08-30");
  expect(hijri("2027-03-10", local)).toBe("1448-09-30");
  const closed = [...closedDays("2027-01-07", "2027-01-07", local)];
  expect(closed.filter(([, why]) => why === "forbidden").map(([day]) => day)).toEqual([
    "2027-03-11",
    "2027-05-16",
    "2027-05-17",
    "2027-05-18",
    "2027-05-19",
  ]);
});

describe("a device's own calendar", () => {
  const Real = Intl.DateTimeFormat;
  afterEach(() => jest.restoreAllMocks());

  function eidOn(createFormatter) {
    let date;
    jest.spyOn(Intl, "DateTimeFormat").mockImplementation(createFormatter);
    jest.isolateModules(() => {
      date = jest.requireActual("./hijri").toHijri("2027-05-16", UMM_AL_QURA);
    });
    return date;
  }

  test.each(["en-GB", "ja-JP", "ar-SA"])("may order its fields as in %s", (other) => {
    const reordered = (locale, options) => new Real(locale.replace("en-US", other), options);
    expect(eidOn(reordered)).toEqual({ year: 1448, month: 12, day: 10 });
  });

  test.each(["gregory", "islamic-civil", "islamic-tbla"])("gives no date if it is %s", (other) => {
    expect(eidOn((_, options) => new Real(`en-US-u-ca-${other}`, options))).toBeNull();
  });

  test("gives no date if it throws", () => {
    expect(eidOn(() => new Real("not a locale"))).toBeNull();
  });
});
