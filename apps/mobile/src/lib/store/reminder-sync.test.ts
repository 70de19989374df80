import { breathe } from "@/lib/queue";
import { addFasts } from "@/lib/rules/fasts/debts";
import { addMissedPrayers, makeUpPrayers } from "@/lib/rules/prayers/counts";
import { REMINDER_TYPES } from "@/lib/rules/records";
import { changeReminder } from "@/lib/rules/reminders/choices";
import { changeSettings } from "@/lib/rules/settings";
import { addToCounter } from "@/lib/rules/tallies";
import { saveZakat } from "@/lib/rules/zakat/dues";
import { zakatDraft } from "@test/support/rules";
import { startApp } from "@test/support/running-app";

let app;

const scheduled = (prefix = "") =>
  app.notifier.state.getState().scheduled.filter(({ id }) => id.startsWith(prefix));
const bodies = (prefix) => [...new Set(scheduled(prefix).map(({ body }) => body))];
const status = () => app.reminders.status.getState();
const storedIds = () =>
  Object.values(app.store.getState().ledger.reminders).flatMap(({ scheduledIds }) => scheduledIds);
const oneMore = addFasts(1, 1447, null);

async function changesDuring(task) {
  app.notifier.calls.length = 0;
  await task();
  return app.notifier.calls.filter((call) => call === "schedule" || call === "cancel");
}

function failOn(failing) {
  app.notifier.beforeCall = (method) => {
    if (method === failing) throw new Error("The system is busy");
  };
}

beforeEach(async () => {
  app = await startApp();
  await app.act(
    addFasts(2, 1447, "menstruation"),
    addMissedPrayers({ fajr: 77 }),
    saveZakat(zakatDraft({ note: "85 g of gold" })),
    ...REMINDER_TYPES.map((type) => changeReminder(type, { enabled: true })),
  );
});
afterEach(() => app.stop());

describe("what a notification says", () => {
  test("one set for tomorrow at 09:00 with 2 pending arrives then, with the count", async () => {
    await app.act(changeReminder("fastMakeup", { mode: "dates", dates: ["2027-01-08"] }));
    app.clock.set("2027-01-08T09:00+03:00");
    expect(app.notifier.deliverDue().at(-1)).toMatchObject({
      fireAt: app.clock.now(),
      body: "You have 2 days left to make up",
    });
  });

  test("it carries its date and destination, and only Ramadan's asks", () => {
    const ids = ["ramadanConfirm:2027-02-08", "prayerLog:2027-01-08"];
    expect(ids.map((id) => scheduled(id)[0].details)).toMatchObject([
      { date: "2027-02-08", destination: "/ramadan?day=2027-02-08", asks: true },
      { date: "2027-01-08", destination: "/prayers?log=2027-01-08", asks: false },
    ]);
  });

  test("it never holds a reason, a note or the count of prayers", () => {
    expect(JSON.stringify(scheduled())).not.toMatch(/menstruation|gold/i);
    expect(bodies("prayerMakeup")).toEqual([expect.stringMatching(/^\D+$/)]);
    expect(bodies("zakat")).toEqual(["Your Zakat is due in 3 days", "Your Zakat is due today"]);
  });

  test("a change of language or digits rewords all of them, and the buttons", async () => {
    const texts = () => scheduled().map(({ title, body }) => title + body);
    await changesDuring(() => app.act(changeSettings({ language: "ar" })));
    expect(texts()).toEqual(Array(60).fill(expect.not.stringMatching(/[a-z\d]/i)));
    expect(app.notifier.calls).toContain("prepare");
    await app.act(changeSettings({ digits: "latin" }));
    expect(texts().join()).not.toMatch(/[٠-٩]/);
  });

  test("discreet ones all read alike, and ask nothing", async () => {
    await app.act(changeSettings({ discreetNotifications: true }));
    const plain = { title: "Wafa", body: "You have a reminder", details: { asks: false } };
    expect(scheduled()).toMatchObject(Array(60).fill(plain));
  });
});

describe("sending only differences", () => {
  test("a second opening, or a restart, schedules and cancels nothing", async () => {
    expect(await changesDuring(app.open)).toEqual([]);
    app.stop();
    expect(await changesDuring(async () => (app = await startApp(app.services)))).toEqual([]);
  });

  test("a tap that cannot change the plan does not reach the system", async () => {
    await changesDuring(() => app.act(makeUpPrayers(["fajr"]), addToCounter("free", 1)));
    expect(app.notifier.calls).toEqual([]);
  });

  test("cancellations go first", async () => {
    const off = changeReminder("prayerLog", { enabled: false });
    expect((await changesDuring(() => app.act(off))).join("")).toMatch(/^(cancel)+(schedule)+$/);
  });

  test("ten quick changes wait for no slow system, and leave the final count", async () => {
    const slots = scheduled("fastMakeup").length;
    let release;
    const slow = new Promise((resolve) => (release = resolve));
    app.notifier.beforeCall = (method) => method === "schedule" && slow;
    const calls = await changesDuring(async () => {
      for (let change = 0; change < 10; change++) await app.act(oneMore);
      release();
      await breathe();
    });
    expect(bodies("fastMakeup")).toEqual(["You have 12 days left to make up"]);
    expect([scheduled("fastMakeup").length, calls.length]).toEqual([slots, 2 * slots]);
  });

  test("stored ids but an empty system list are all rebuilt on opening", async () => {
    const ids = storedIds();
    app.notifier.state.setState({ scheduled: [] });
    await app.open();
    expect(ids).toHaveLength(60);
    expect(new Set(scheduled().map(({ id }) => id))).toEqual(new Set(ids));
  });

  test("a new time zone sets every one again, the repeating ones included", async () => {
    await app.open(app.clock.now(), "Europe/London");
    expect(scheduled("zakat")[0].fireAt).toBe(Date.parse("2027-12-05T09:00Z"));
    expect(scheduled("morning")[0].fireAt).toBe(Date.parse("2027-01-08T06:30Z"));
  });

  test("a clock that was wrongly a year ahead leaves nothing behind", async () => {
    const before = new Set(scheduled());
    await app.open("2028-01-07T09:00Z");
    await app.open("2027-01-07T09:00Z");
    expect(new Set(scheduled())).toEqual(before);
  });

  test("Delete all cancels every one", async () => {
    await app.deleteEverything().then(breathe);
    expect([scheduled(), storedIds()]).toEqual([[], []]);
  });
});

describe("when the system refuses", () => {
  test.each(["schedule", "cancel", "listScheduled", "getPermission"])(
    "a failed %s is shown, and tried again at the next opening",
    async (method) => {
      failOn(method);
      await app.act(oneMore, changeReminder("prayerLog", { enabled: false }));
      expect(status().failed).toBe(true);
      expect(scheduled().length).toBeLessThanOrEqual(60);
      expect(new Set(storedIds())).toEqual(new Set(scheduled().map(({ id }) => id)));
      failOn(null);
      await app.open();
      expect([status().failed, scheduled().length, bodies("prayerLog")]).toEqual([false, 60, []]);
      expect(bodies("fastMakeup")).toEqual(["You have 3 days left to make up"]);
    },
  );

  test("without permission the app works on, and no stale count waits for its return", async () => {
    app.notifier.state.setState({ permission: "denied" });
    expect(await changesDuring(() => app.act(oneMore))).not.toContain("schedule");
    expect(status()).toMatchObject({ permission: "denied", failed: false });
    expect([bodies("fastMakeup"), scheduled("zakat").length]).toEqual([[], 2]);
    app.notifier.state.setState({ permission: "granted" });
    await app.open();
    expect(bodies("fastMakeup")).toEqual(["You have 3 days left to make up"]);
  });

  test("granting permission schedules at once", async () => {
    app.notifier.state.setState({ permission: "undetermined", scheduled: [] });
    await app.reminders.askPermission().then(breathe);
    expect([status().permission, scheduled().length]).toEqual(["granted", 60]);
  });
});

test("a test notification borrows one of the 60 slots, and gives it back", async () => {
  const before = new Set(scheduled());
  expect(await changesDuring(app.reminders.sendTest)).toEqual(["cancel", "schedule"]);
  expect([scheduled().length, scheduled("zakat").length]).toEqual([60, 2]);
  await app.open(app.clock.now() + 5000);
  expect(app.notifier.state.getState().delivered).toMatchObject([{ id: "test" }]);
  expect(new Set(scheduled())).toEqual(before);
});
