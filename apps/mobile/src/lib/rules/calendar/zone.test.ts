import { instantOf, wallClock } from "./zone";

afterEach(() => jest.restoreAllMocks());

test.each([
  ["Asia/Riyadh", "2027-01-08", "00:00", "2027-01-07T21:00Z"],
  ["Asia/Kathmandu", "2027-01-07", "09:00", "2027-01-07T03:15Z"],
  ["Pacific/Kiritimati", "2027-01-07", "09:00", "2027-01-06T19:00Z"],
  ["Pacific/Pago_Pago", "2027-01-07", "23:59", "2027-01-08T10:59Z"],
  ["Europe/London", "2027-03-27", "20:00", "2027-03-27T20:00Z"],
  ["Europe/London", "2027-03-28", "20:00", "2027-03-28T19:00Z"],
])("in %s, %s at %s is %s", (zone, day, time, instant) => {
  expect(instantOf(day, time, zone)).toBe(Date.parse(instant));
  expect(wallClock(Date.parse(instant) + 59_999, zone)).toEqual({ day, time });
});

test("a skipped time moves forward with the clocks", () => {
  const skipped = (day, time, zone) => wallClock(instantOf(day, time, zone), zone).time;
  expect(skipped("2027-03-14", "02:30", "America/New_York")).toBe("03:30");
  expect(skipped("2027-10-03", "02:15", "Australia/Lord_Howe")).toBe("02:45");
});

test("a repeated time is its first occurrence", () => {
  expect(instantOf("2027-10-31", "01:30", "Europe/London")).toBe(Date.parse("2027-10-31T00:30Z"));
});

test.each([
  ["insists on a 12-hour clock", "en-US", "h12"],
  ["puts the day first and calls midnight 24", "en-GB", "h24"],
])("the time is read on a device that %s", (_, locale, hourCycle) => {
  const Real = Intl.DateTimeFormat;
  jest
    .spyOn(Intl, "DateTimeFormat")
    .mockImplementation(
      (__, { hour12, ...options }) => new Real(locale, { ...options, hourCycle }),
    );
  jest.isolateModules(() => {
    const device = jest.requireActual("./zone");
    for (const time of ["00:05", "12:05", "20:00"]) {
      const instant = Date.parse(`2027-01-07T${time}+03:00`);
      expect(device.wallClock(instant, "Asia/Riyadh")).toEqual({ day: "2027-01-07", time });
    }
  });
});
