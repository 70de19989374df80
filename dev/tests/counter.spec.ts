import { expect } from "@playwright/test";

import { test, type App } from "./support/app";
import { tapQuickly } from "./support/steps";

const expectCount = (app: App, name: string, count: number) =>
  expect(app.get("button", `${name}: ${app.words.number(count)}`)).toBeVisible();

test.beforeEach(async ({ app }) => {
  await app.start();
  await app.tab("more");
  await app.press("counter.title");
});

test("ten taps a second lose none, and a reset can be undone", async ({ app }) => {
  const free = app.t("counter.free");
  await tapQuickly(app.row(free), 20);
  await expectCount(app, free, 20);
  await app.press("counter.minus");
  await app.press("counter.reset");
  await expectCount(app, free, 0);
  await app.press("counter.reset");
  await app.press("common.undo");
  await expectCount(app, free, 19);
});

test("a named counter keeps its own count, and vibrates at its target", async ({ app, page }) => {
  const name = "تسبيح $t(tabs.more) {{name}}";
  await app.press("counter.add");
  await app.press("common.save");
  await expect(app.dialog().getByRole("alert")).toHaveText(app.t("counter.needsName"));
  await app.field("counter.name").fill(name);
  await app.field("counter.target").fill("٣");
  await app.press("common.save");

  const felt = await page.evaluateHandle(() => {
    const strengths = [];
    window.preview.runtime.services.system.vibrate = (strength) => strengths.push(strength);
    return strengths;
  });
  await tapQuickly(app.row(name), 4);
  await expect.poll(() => felt.jsonValue()).toEqual(["tick", "tick", "success", "tick"]);

  await app.launch("/counter");
  await expectCount(app, app.t("counter.free"), 0);
  await app.get("radio", name).click();
  await expectCount(app, name, 4);
  await app.press("counter.edit");
  await app.press("common.delete");
  await expectCount(app, app.t("counter.free"), 0);
  await app.press("common.undo");
  await expectCount(app, name, 4);
});
