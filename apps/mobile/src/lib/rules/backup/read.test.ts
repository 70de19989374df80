import sample from "@test/frozen/backup-v1.json";
import { finish } from "@test/support/stores";

import { BackupFault, MAX_BACKUP_BYTES } from "./format";
import { readBackup } from "./read";

const text = JSON.stringify(sample, null, 2);
const read = (contents) => finish(readBackup(Buffer.from(contents)));
const nested = (depth) => "[".repeat(depth) + "]".repeat(depth);

function faultOf(contents) {
  try {
    read(contents);
    return "accepted";
  } catch (error) {
    if (!(error instanceof BackupFault)) throw error;
    return `${error.reason} ${error.where}`.trim();
  }
}

/** The sample with the value at a place, such as `fastDebts[3].date`, changed. */
function withValue(where, value) {
  const file = JSON.parse(text);
  const path = where.match(/\w+/g);
  path.slice(0, -1).reduce((parent, key) => parent[key], file)[path.at(-1)] = value;
  return JSON.stringify(file);
}

const reverseKeys = (_, value) =>
  value && typeof value === "object" && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
const escaped = (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, "0")}`;

test.each([
  ["a byte-order mark", `\ufeff${text}`],
  ["CRLF", text.replaceAll("\n", "\r\n")],
  ["tabs", JSON.stringify(sample, null, "\t")],
  ["no indentation", JSON.stringify(sample)],
  ["blank lines around it", `\n\n${text}\n \n`],
  ["another key order", JSON.stringify(sample, reverseKeys)],
  ["escaped Arabic", text.replace(/[\u0080-\uffff]/g, escaped)],
  ["logs in another order", withValue("dailyLogs", sample.dailyLogs.toReversed())],
])("a file with %s gives the same result", (_, contents) => {
  expect(read(contents)).toEqual(read(text));
});

test.each([
  ["nothing", "", "empty"],
  ["only a mark and spaces", "\ufeff \r\n", "empty"],
  ["plain text", "Fajr: 12", "notJson"],
  ["a picture", [0xff, 0xd8, 0xff, 0xe0, 0, 0x10], "notJson"],
  ["a stray comma", text.replace('"wafa",', '"wafa",,'), "notJson"],
  ["two backups", text + text, "notJson"],
  ["another app's JSON", '{"version": 7, "todos": ["[[["]}', "otherApp"],
  ["a bare list", "[1, 2]", "otherApp"],
  ["null", "null", "otherApp"],
  ["deep nesting", nested(200_000), "tooDeep"],
  ["deep nesting in a field", text.replace('"dark"', nested(5000)), "tooDeep"],
  ["a newer version", `{"app": "wafa", "version": 2, "other": ${nested(30)}}`, "newer"],
  ["over 50 MB", new ArrayBuffer(MAX_BACKUP_BYTES + 1), "tooLarge"],
  ["a __proto__ field", text.replace("{", '{"__proto__": {},'), "unknownField __proto__"],
  [
    "a __proto__ prayer",
    text.replace('"prayers": {', '$&"__proto__": "missed",'),
    "unknownField dailyLogs[0].prayers.__proto__",
  ],
])("a file that holds %s is refused", (_, contents, fault) => {
  expect(faultOf(contents)).toBe(fault);
});

test("a file cut at any byte, even inside a letter, is truncated", () => {
  const bytes = Buffer.from(JSON.stringify({ app: "wafa", zakatDues: sample.zakatDues }));
  const faults = Array.from(bytes.subarray(1), (_, index) => faultOf(bytes.subarray(0, index + 1)));
  expect(new Set(faults)).toEqual(new Set(["truncated"]));
});

test.each([
  ["fastDebts[7].date", "2027-02-30", "date"],
  ["fastDebts[0].madeUpOn", "08/10/2026", "date"],
  ["fastDebts[0].createdAt", "2026-10-05T25:00:00Z", "date"],
  ["fastDebts[2].hijriYear", 2027, "date"],
  ["prayerEvents[1].date", "9999-01-01", "date"],
  ["dailyLogs[0].date", "2026-13-01", "date"],
  ["zakatDues[0].dueDate", "1448-09-31", "date"],
  ["zakatDues[1].dueDate", "2027-02-29", "date"],
  ["prayerEvents[0].count", -3, "count"],
  ["prayerEvents[0].count", 0, "count"],
  ["prayerEvents[0].count", 100_000, "count"],
  ["prayerCounters[0].pending", -1, "count"],
  ["counters[0].count", 1e30, "count"],
  ["zakatDues[0].leadDays", 31, "count"],
  ["zakatDues[0].note", "ن".repeat(201), "longText"],
  ["counters[0].name", "n".repeat(41), "longText"],
  ["prayerEvents[0].id", "0".repeat(65), "longText"],
  ["prayerEvents[0].count", 2.5, "badValue"],
  ["prayerEvents[0].count", "4252", "badValue"],
  ["prayerEvents[0].prayer", "duha", "badValue"],
  ["fastDebts[0].madeUpOn", null, "badValue"],
  ["ramadanDays[1].fastDebtId", null, "badValue"],
  ["zakatDues[0].paidOn", null, "badValue"],
  ["zakatDues[0].originalDay", 12, "badValue"],
  ["reminders[0].time", "24:30", "badValue"],
  ["prayerEvents[2]", null, "badValue"],
  ["version", "1", "badValue"],
  ["fastDebts", undefined, "missingField"],
  ["prayerEvents[0].date", undefined, "missingField"],
  ["settings.language", undefined, "missingField"],
  ["fastDebts[0].colour", "green", "unknownField"],
  ["dailyLogs[0].prayers.duha", "missed", "unknownField"],
])("a wrong %s is named with its cause (%#)", (where, value, cause) => {
  expect(faultOf(withValue(where, value))).toBe(`${cause} ${where}`);
});

const { fastDebts, prayerEvents, zakatDues } = sample;
const fullYear = Array.from({ length: 30 }, (_, id) => ({ ...fastDebts[5], id: `${id}` }));

test.each([
  ["fastDebts[1].id", fastDebts[0].id, "duplicate fastDebts[1]"],
  ["fastDebts[6].date", fastDebts[7].date, "duplicate fastDebts[7]"],
  ["prayerEvents[12].id", prayerEvents[0].id, "duplicate prayerEvents[12]"],
  ["prayerEvents[13]", { ...prayerEvents[8], id: "twin" }, "duplicate prayerEvents[13]"],
  ["dailyLogs[2]", sample.dailyLogs[0], "duplicate dailyLogs[2]"],
  ["ramadanDays[2].date", "2027-02-09", "duplicate ramadanDays[2]"],
  ["reminders[1].type", "fastMakeup", "duplicate reminders[1]"],
  ["zakatDues[1].successorId", zakatDues[2].id, "duplicate zakatDues[1]"],
  ["reminders", sample.reminders.slice(1), "missingField reminders"],
  ["ramadanDays[1].fastDebtId", "gone", "danglingLink ramadanDays[1]"],
  ["ramadanDays[1].fastDebtId", fastDebts[0].id, "danglingLink ramadanDays[1]"],
  ["zakatDues[0].successorId", "gone", "danglingLink zakatDues[0]"],
  ["zakatDues[0].successorId", zakatDues[0].id, "danglingLink zakatDues[0]"],
  ["zakatDues[2].successorId", zakatDues[0].id, "danglingLink zakatDues[0]"],
  ["dailyLogs[0].prayers.asr", "prayed", "danglingLink prayerEvents[8]"],
  ["dailyLogs[1].prayers.asr", "missed", "danglingLink dailyLogs[1]"],
  ["excusedPeriods", [], "danglingLink prayerEvents[9]"],
  ["fastDebts", [...fastDebts, ...fullYear], "count fastDebts"],
  ["ramadanSightings[0].start", "2027-03-09", "date ramadanSightings[0]"],
  ["excusedPeriods[0].end", "2026-12-01", "date excusedPeriods"],
  ["excusedPeriods[1].start", "2026-12-05", "date excusedPeriods"],
  ["prayerCounters[0].pending", 4251, "mismatch fajr"],
  ["prayerEvents", prayerEvents.slice(0, -1), "mismatch witr"],
])("a %s that contradicts the rest is refused (%#)", (where, value, fault) => {
  expect(faultOf(withValue(where, value))).toBe(fault);
});
