import { supplicationsOf } from "@/lib/content/supplications";
import { savePeriod } from "@/lib/rules/excused/periods";
import { addFasts, MAX_EARLIER_FASTS } from "@/lib/rules/fasts/debts";
import { answerRamadan } from "@/lib/rules/fasts/ramadan";
import { addMissedPrayers } from "@/lib/rules/prayers/counts";
import { changeSettings } from "@/lib/rules/settings";
import { countRecitation } from "@/lib/rules/tallies";
import backup from "@test/frozen/backup-v1.json";
import { periodOf } from "@test/support/rules";

import { after, full } from "./ledgers";
import * as phone from "./steps";
import type { Tour } from "./tour";

const { importFile, on, open, press, type } = phone;
const close = press("common.close");
const cancel = press("common.cancel");
const save = press("common.save");
const add = press("common.add");
const offsetBack: phone.Step = (app) => app.get("radio", `−${app.words.digits(1)}`).click();
const confirmSix: phone.Step = (app) =>
  app.get("button", app.t("excused.confirm", { count: 6 })).click();
const deleteLast: phone.Step = (app) =>
  app
    .get("button", new RegExp(`^${app.t("common.delete")}`))
    .last()
    .click();

/** Every screen, sheet, dialog and kind of message. A new one gets a line here. */
export const TOURS: Tour[] = [
  {
    name: "first run",
    scenes: [
      ["welcome", "welcome.tagline"],
      ["Home, reminders not yet allowed", "permission.allow", press("welcome.skip")],
      ["no fasts", "fasts.emptyTitle", press("tabs.fasts", "tab")],
      ["no prayers", "prayers.subtitle", press("tabs.prayers", "tab")],
      ["no history", "history.emptyTitle", press("history.title")],
      ["no progress", "progress.chartEmpty", press("common.back"), press("progress.title")],
      ["no excused days", "excused.emptyTitle", press("common.back"), press("excused.title")],
      ["prayer reminder off", "reminders.isOff", press("common.back"), press("reminders.reminder")],
      ["no Zakat", "zakat.emptyTitle", open("/zakat")],
      ["counter at zero", "counter.hint", open("/counter")],
      ["reminders denied", "permission.lateTitle", phone.denyReminders, open("/reminders")],
    ],
  },
  {
    name: "fasts",
    records: full(addFasts(MAX_EARLIER_FASTS, null, null)),
    scenes: [
      ["list", "fasts.leftToMakeUp", press("tabs.fasts", "tab")],
      ["one fast", "fasts.reason", press("fasts.statuses.pending")],
      ["fidya, message over a sheet", "fasts.fidyaText", press("fasts.statuses.fidya", "radio")],
      ["adding by count", "fasts.whichRamadan", close, press("fasts.add")],
      ["year full", "fasts.addToEarlier", type("fasts.ways.count", "261"), add],
      ["adding by date", "fields.noDate", press("fasts.ways.date", "radio"), add],
      ["Hijri picker", "dates.calendars.hijri", press("dates.choose")],
      ["Gregorian picker", "dates.calendars.hijri", press("dates.calendars.gregorian", "radio")],
      ["year list", "dates.chooseYear", press("dates.chooseYear")],
      ["discarding", "common.discardTitle", close, close],
    ],
  },
  {
    name: "prayers",
    records: full(),
    scenes: [
      ["Home", "home.madeUpDay"],
      ["message with Undo", "common.undo", press("home.madeUpDay")],
      ["counters", "prayers.subtitle", press("tabs.prayers", "tab")],
      ["daily log", "log.marks.prayed", press("log.logDay")],
      [
        "adding",
        "prayers.howMany",
        close,
        press("prayers.add"),
        press("prayers.names.asr", "checkbox"),
      ],
      ["history", "history.kinds.madeUp", close, press("history.title")],
      ["progress", "progress.byPrayer", press("common.back"), press("progress.title")],
      ["goal", "progress.goalHint", press("progress.changeGoal")],
    ],
  },
  {
    name: "first debts",
    records: after(
      changeSettings({ witr: true }),
      addFasts(3, 1447, "postnatal"),
      addMissedPrayers({ fajr: 88_888, witr: 88_888 }),
    ),
    scenes: [
      ["Home with Witr", "progress.setGoal"],
      [
        "second fast in a day",
        "fasts.recordAnywayTitle",
        press("home.madeUpFast"),
        press("home.madeUpFast"),
      ],
      ["fast reminder offered", "reminders.offer", cancel, press("tabs.fasts", "tab")],
      ["filtered", "fasts.leftToMakeUp", press("fasts.statuses.madeUp", "radio")],
      ["prayer reminder offered", "prayers.subtitle", press("tabs.prayers", "tab")],
      ["bulk entry in history", "history.kinds.missed", press("history.title")],
      ["bulk entry", "backlog.waiting", press("common.back"), press("backlog.title")],
      [
        "its sums",
        "excused.title",
        type("backlog.units.years", "12"),
        type("backlog.units.days", "36500"),
        type("backlog.excused", "6"),
      ],
      ["refusal", "refusals.tooManyPrayers", press("backlog.save")],
      ["its errors", "fields.notWhole", type("backlog.units.months", "2.5")],
      ["by dates", "dates.lastDay", press("backlog.ways.dates", "radio")],
    ],
  },
  {
    name: "Ramadan on Home",
    records: after(),
    day: "2027-02-07",
    scenes: [
      ["eve", "ramadan.eveTitle"],
      ["first day", "ramadan.notStarted", on("2027-02-08")],
      ["answered", "ramadan.outcome.missed", press("common.no")],
      ["Eid", "ramadan.eidTitle", on("2027-03-09")],
      ["review", "ramadan.reviewTitle", on("2027-03-12")],
      [
        "changing a settled answer",
        "ramadan.settledTitle",
        press("home.madeUpFast"),
        open("/ramadan?day=2027-02-08"),
        press("common.yes"),
      ],
      [
        "thirtieth day",
        "ramadan.eidToday",
        on("2027-03-09"),
        open("/"),
        press("ramadan.stillRamadan"),
      ],
    ],
  },
  {
    name: "Ramadan's calendar",
    records: after(
      addFasts(2, 1448, null),
      answerRamadan("2027-02-08", "fasted"),
      answerRamadan("2027-02-09", "missed"),
    ),
    day: "2027-02-17",
    scenes: [
      ["merging", "fasts.merge.title", press("common.no")],
      ["month", "ramadan.sighting", press("fasts.merge.extra"), press("ramadan.title")],
      ["one day", "ramadan.clearAnswer", press("dates.today")],
      ["stray answer asked about", "ramadan.strayKeep", open("/more"), offsetBack],
      ["stray answer kept", "ramadan.strayTitle", open("/ramadan")],
    ],
  },
  {
    name: "excused days",
    records: after(
      savePeriod(periodOf("2027-02-09", "2027-02-14")),
      savePeriod(periodOf("2027-03-13", null)),
    ),
    day: "2027-03-15",
    scenes: [
      ["notices on Home", "excused.openText"],
      ["fasts to confirm", "excused.confirmText", press("excused.review")],
      ["excused log", "log.notOwed", close, press("tabs.prayers", "tab"), press("log.logDay")],
      ["list", "excused.ongoing", close, press("excused.title")],
      ["ending", "excused.preview", press("excused.end")],
      ["overlapping", "refusals.periodOverlap", close, press("excused.add")],
      ["left open too long", "excused.lapsedText", close, on("2027-08-01")],
      [
        "deleting its fasts",
        "excused.fastsTooTitle",
        press("excused.review"),
        confirmSix,
        deleteLast,
      ],
    ],
  },
  {
    name: "Zakat and the counter",
    records: full(),
    scenes: [
      ["due dates", "zakat.sections.overdue", open("/zakat")],
      ["paid", "zakat.nextAdded", press("zakat.markPaid")],
      ["editing a date", "zakat.leadHint", press("zakat.edit")],
      ["adding a date", "fields.noDate", close, press("zakat.add"), save],
      ["counter", "counter.saved", open("/counter")],
      ["editing a counter", "counter.nameHint", press("counter.edit")],
      ["adding a counter", "counter.needsName", close, press("counter.add"), save],
    ],
  },
  {
    name: "supplications",
    records: after(),
    whole: true,
    scenes: [
      ["morning", "reminderTypes.morning", open("/supplications?period=morning")],
      ["evening", "reminderTypes.evening", press("supplications.periods.evening", "radio")],
    ],
  },
  {
    name: "listening",
    records: after(
      changeSettings({ hideDisputed: true }),
      ...supplicationsOf("morning").map((item) => countRecitation(item, 1)),
    ),
    scenes: [
      ["some recited, some hidden", "common.done", press("tabs.supplications", "tab")],
      ["mini player", "tabs.more", press("player.playAll"), press("player.pause")],
      ["player", "player.speed", press("player.title")],
      ["no recording", "player.failed", close, phone.loseRecordings, press("player.playAll")],
    ],
  },
  {
    name: "reading",
    records: after(),
    scenes: [
      ["contents", "reference.subtitle", open("/reference")],
      ["matches", "reference.subtitle", type("reference.search", "فدية")],
      ["no match", "reference.nothingTitle", type("reference.search", "zzzz")],
      ["article", "reference.differences", open("/reference/fidya")],
      ["narration", "hadith.gradings", open("/hadith/abudawud:5081")],
      ["about", "about.credits", open("/about")],
    ],
  },
  {
    name: "reminders",
    records: full(),
    scenes: [
      ["weekly", "reminders.weekdays", open("/reminders/fasts")],
      ["on dates", "reminders.eveningBefore", press("reminders.modes.dates", "radio")],
      ["time", "common.save", press("dates.time")],
      ["all", "settings.allReminders", open("/reminders")],
      ["short message", "reminders.testSent", press("reminders.test")],
      ["not scheduled", "permission.failedText", phone.failReminders, press("reminders.test")],
    ],
  },
  {
    name: "settings and backups",
    records: full(),
    scenes: [
      ["More", "settings.appearance", press("tabs.more", "tab")],
      ["comparison", "backup.inFile", importFile(JSON.stringify(backup))],
      [
        "invalid file",
        "backup.invalid",
        cancel,
        importFile(
          JSON.stringify({ ...backup, settings: { ...backup.settings, discreetNotifications: 3 } }),
        ),
      ],
      ["newer file", "backup.newer", close, importFile(JSON.stringify({ ...backup, version: 99 }))],
      ["export failed", "backup.exportFailed", close, phone.failSharing, press("backup.export")],
      ["export under way", "backup.exporting", close, phone.stallSharing, press("backup.export")],
    ],
  },
  {
    name: "trouble",
    records: full(),
    scenes: [
      [
        "save failed",
        "trouble.saveTitle",
        phone.failWrites,
        press("home.madeUpDay"),
        press("common.dismiss"),
      ],
      [
        "deleting all",
        "settings.deleteTitle",
        press("tabs.more", "tab"),
        press("settings.deleteAll"),
      ],
      ["deleting failed", "settings.deleteFailed", press("settings.deleteConfirm")],
      ["crash", "trouble.crashTitle", open("/more"), phone.breakCounter, press("counter.title")],
      ["unreadable history", "trouble.unreadableTitle", open("/"), phone.loseHistory],
      // The font size is stored with the rest, so these last three stay at 100%.
      ["newer data", "trouble.newerTitle", phone.storeHolds('{"version":99}')],
      ["unreadable data", "trouble.unreadableTitle", phone.storeHolds("damaged")],
      ["still unreadable", "trouble.stillUnreadable", press("common.retry")],
    ],
  },
];
