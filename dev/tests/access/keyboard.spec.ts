import { expect } from "@playwright/test";

import { stillness } from "./display";
import { layoutFaults } from "./layout-faults";
import { test } from "../support/app";

test.beforeEach(({ app }) => app.start());

test("Tab reaches every control of each tab, with a ring, and nothing out of view", async ({
  app,
  page,
}) => {
  for (const name of ["index", "fasts", "prayers", "more"]) {
    await app.press(`tabs.${name}`, "tab");
    await stillness(page);
    const controls = ["button", "radio", "switch", "slider", "tab"]
      .map((role) => app.get(role).and(page.locator("#root :not([aria-disabled=true])")))
      .reduce((all, some) => all.or(some));
    await controls.last().focus();
    for (const control of (await controls.all()).reverse().slice(1)) {
      await page.keyboard.press("Shift+Tab");
      await expect(control).toBeFocused();
      await expect(control).toHaveCSS("outline-style", "auto");
    }
  }
});

for (const key of ["Space", "Enter"]) {
  test(`${key} works tabs, switches, radios, buttons and checkboxes`, async ({ app }) => {
    async function choose(role, name, state) {
      const control = app.get(role, app.t(name));
      await control.press(key);
      await expect(control).toHaveAttribute(state, "true");
    }
    await choose("tab", "tabs.more", "aria-selected");
    await choose("switch", "settings.witr", "aria-checked");
    await choose("radio", "settings.themes.dark", "aria-checked");
    await choose("tab", "tabs.prayers", "aria-selected");
    await app.get("button", app.t("prayers.add")).press(key);
    await choose("checkbox", "prayers.names.witr", "aria-checked");
  });
}

test("arrows move the slider along the line of reading", async ({ app }) => {
  await app.press("tabs.more", "tab");
  const slider = app.get("slider", app.t("settings.fontSize"));
  await slider.press(app.words.rightToLeft ? "ArrowLeft" : "ArrowRight");
  await expect(slider).toHaveAttribute(
    "aria-valuetext",
    app.t("settings.percent", { percent: 110 }),
  );
  await slider.press("ArrowDown");
  await expect(slider).toHaveAttribute(
    "aria-valuetext",
    app.t("settings.percent", { percent: 100 }),
  );
});

test("a sheet takes the focus, keeps it, and gives it back on Escape", async ({ app, page }) => {
  const opener = app.get("button", app.t("fasts.add"));
  await opener.press("Enter");
  await expect(app.get("dialog", app.t("fasts.add"))).toBeFocused();
  await page.keyboard.press("Tab");
  await expect(app.get("button", app.t("common.close"))).toBeFocused();
  await page.keyboard.press("Shift+Tab");
  await expect(page.locator("#root :focus:not([role=dialog] *)")).toHaveCount(0);
  await page.keyboard.press("Escape");
  await expect(opener).toBeFocused();
});

test("Escape closes only the top layer, and asks before losing what was typed", async ({
  app,
  page,
}) => {
  await app.press("fasts.add");
  const field = app.get("textbox", app.t("fasts.ways.count"));
  await field.fill("3");
  await page.keyboard.press("Escape");
  await expect(app.get("dialog", app.t("common.discardTitle"))).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(field).toBeFocused();
  await expect(field).toHaveValue("3");
});

test("a sheet rises clear of an on-screen keyboard", async ({ app, page }) => {
  await app.press("fasts.add");
  await stillness(page);
  await page.setViewportSize({ width: 390, height: 420 });
  await expect.poll(() => page.evaluate(layoutFaults)).toEqual([]);
});

test("a changed count is announced, and Undo waits while it has the focus", async ({
  app,
  page,
}) => {
  const name = app.t("prayers.names.asr");
  const left = (count) => app.t("common.remaining", { count });
  await page.clock.install();
  await app.press("tabs.prayers", "tab");
  await app.get("button", app.t("common.increase", { name })).press("Enter");
  await expect(app.get("status")).toContainText(left(1));
  await app
    .get("button", app.t("common.named", { action: app.t("prayers.madeUpOne"), name }))
    .press("Enter");
  await expect(app.get("status")).toContainText(left(0));

  const undo = app.get("button", app.t("common.undo"));
  await undo.focus();
  await page.clock.fastForward(60_000);
  await expect(undo).toBeFocused();
  await undo.blur();
  await page.clock.fastForward(60_000);
  await expect(undo).toBeHidden();
});
