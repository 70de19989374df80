import { expect } from "@playwright/test";

import { articles } from "@/lib/content/articles";

import { test } from "./support/app";
import { loadSample } from "./support/phone";
import { expectHome, hadithChip } from "./support/steps";

test("every tab is a deep link, and a pushed screen leads back to Home", async ({ app }) => {
  await app.start();
  for (const name of ["fasts", "prayers", "supplications", "more"] as const) {
    await app.launch(`/${name}`);
    await expect(app.title(`tabs.${name}`)).toBeVisible();
    await expect(app.get("tab", app.t(`tabs.${name}`))).toHaveAttribute("aria-selected", "true");
  }
  await app.launch("/");
  await expectHome(app, 0, 0);
  await app.launch("/zakat");
  await app.press("common.back");
  await expectHome(app, 0, 0);
});

test("unknown and malformed links open a working screen", async ({ app }) => {
  await app.start();
  const home = app.literal("29 Rajab 1448", "٢٩ رجب ١٤٤٨");
  for (const [link, title] of [
    ["/no/such/screen", home],
    ["/welcome", home],
    ["/recovery", home],
    ["/hadith/constructor", home],
    ["/reference/%E0%A4%A", app.t("reference.title")],
    ["/prayers?log=2027-02-30", app.t("tabs.prayers")],
    ["/prayers?log=2027-01-05&log=2027-01-06", app.t("tabs.prayers")],
    ["/prayers?log=2027-01-08", app.t("tabs.prayers")],
    ["/ramadan?day=soon", app.t("ramadan.title")],
    ["/ramadan?day=2027-01-05", app.t("ramadan.title")],
    ["/supplications?period=noon", app.t("tabs.supplications")],
  ]) {
    await app.launch(link);
    await app.settle();
    await expect.soft(app.get("heading", title), link).toBeVisible();
    await expect.soft(app.dialog(), link).toBeHidden();
  }
});

test("no link gets past the welcome screen", async ({ app }) => {
  for (const link of ["/fasts", "/no/such/screen"]) {
    await app.launch(link);
    await expect(app.text(app.t("welcome.tagline"))).toBeVisible();
  }
  await app.press("welcome.skip");
  await expectHome(app, 0, 0);
});

// The fixture refuses every request that would leave this machine, and fails the test for it.
test("every screen can be reached and read without a network", async ({ app }) => {
  await app.start();
  await loadSample(app, 30);
  for (const [tab, link, title = link] of [
    ["fasts", "reminders.reminder", "reminderTypes.fastMakeup"],
    ["fasts", "ramadan.title"],
    ["prayers", "reminders.reminder", "reminderTypes.prayerMakeup"],
    ["prayers", "history.title"],
    ["prayers", "progress.title"],
    ["prayers", "backlog.title"],
    ["more", "excused.title"],
    ["more", "zakat.title"],
    ["more", "counter.title"],
    ["more", "settings.allReminders", "reminders.title"],
    ["more", "about.title"],
  ] as const) {
    await app.tab(tab);
    await app.press(link);
    await expect(app.title(title)).toBeVisible();
    await app.press("common.back");
  }

  await app.press("reference.title");
  for (const { title, answer } of articles()) {
    await app.get("button", title[app.words.language]).click();
    await expect(app.text(answer[app.words.language])).toBeVisible();
    await app.press("common.back");
  }
  await app.press("common.back");

  await app.tab("supplications");
  await hadithChip(app, "good").click();
  await expect(app.get("heading", app.t("hadith.context"))).toBeVisible();
});
