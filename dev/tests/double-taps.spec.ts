import { expect, type Locator } from "@playwright/test";

import { test } from "./support/app";
import {
  addFasts,
  expectFastsHeader,
  expectHome,
  expectPending,
  historyEntries,
  logMark,
  madeUpOne,
  pickDay,
  tapQuickly,
} from "./support/steps";

const doubleTap = (target: Locator) => tapQuickly(target, 2);

/** On a slow phone both taps reach the button before anything is drawn. */
async function queuedTaps(target: Locator) {
  await target.hover();
  await target.evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
}

test.beforeEach(({ app }) => app.start());

for (const [name, tapTwice] of [
  ["a double tap", doubleTap],
  ["a pair of queued taps", queuedTaps],
] as const) {
  test(`${name} submits each form once`, async ({ app }) => {
    const twice = (key) => tapTwice(app.get("button", app.t(key)));

    await twice("fasts.add");
    await app.field("fasts.ways.count").fill("4");
    await twice("common.add");
    await expectHome(app, 4, 0);

    await app.press("home.madeUpFast");
    await app.press("home.madeUpFast");
    await twice("fasts.recordAnyway");
    await expectHome(app, 2, 0);

    await app.press("prayers.add");
    await app.press("prayers.names.asr", "checkbox");
    await twice("common.add");
    await expectHome(app, 2, 1);

    await app.tab("prayers");
    await app.press("log.logDay");
    await logMark(app, "asr", "missed").click();
    await twice("common.save");
    await expectPending(app, "asr", 2);

    await app.press("backlog.title");
    await app.field("backlog.units.days").fill("10");
    await twice("backlog.save");
    await expectPending(app, "asr", 12);

    await app.launch("/excused");
    await app.press("excused.add");
    await twice("common.save");
    await expect(app.text(app.t("excused.ongoing"))).toHaveCount(1);
    await app.press("common.undo");
    await expect(app.text(app.t("excused.emptyTitle"))).toBeVisible();

    await app.launch("/counter");
    await app.press("counter.add");
    await app.field("counter.name").fill("Tasbih");
    await twice("common.save");
    await expect(app.get("radio", "Tasbih")).toHaveCount(1);

    await app.launch("/zakat");
    await app.press("zakat.add");
    await pickDay(app, "zakat.dueDate", "2027-01-08");
    await twice("common.save");
    await twice("zakat.markPaid");
    await expect(app.get("button", app.t("zakat.edit"))).toHaveCount(2);
  });
}

test("a double tap spares the row that moves under it, while counting takes every tap", async ({
  app,
}) => {
  await app.tab("fasts");
  await addFasts(app, 3);
  await doubleTap(app.row(app.t("common.delete")).first());
  await expectFastsHeader(app, 2);

  await app.tab("prayers");
  await tapQuickly(app.get("button", app.literal("Increase Fajr", "زيادة الفجر")), 3);
  await doubleTap(madeUpOne(app, "fajr"));
  await expectPending(app, "fajr", 1);
  await app.press("history.title");
  await doubleTap(historyEntries(app).first());
  await expect(historyEntries(app)).toHaveCount(4);
});
