import { setTimeout as sleep } from "node:timers/promises";

import { expect, type Locator } from "@playwright/test";

import type { Standing } from "@/lib/content/types";
import type { TextKey } from "@/lib/i18n/wording";
import type { Day } from "@/lib/rules/calendar/days";
import type { Prayer } from "@/lib/rules/records";

import { App } from "./app";

/** Waits until the element can be pressed, and gives its middle. */
async function middleOf(target: Locator): Promise<{ x: number; y: number }> {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error("The element is not on screen");
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Taps one spot ten times a second, whatever comes to lie under it. */
export async function tapQuickly(target: Locator, times: number): Promise<void> {
  const { x, y } = await middleOf(target);
  const { mouse } = target.page();
  // A finger does not wait for the app, so no tap waits for the one before it.
  await Promise.all(
    Array.from({ length: times }, (_, tap) => sleep(tap * 100).then(() => mouse.click(x, y))),
  );
}

export async function drag(target: Locator, distance: number): Promise<void> {
  const { x, y } = await middleOf(target);
  const { mouse } = target.page();
  await mouse.move(x - distance / 2, y);
  await mouse.down();
  await mouse.move(x + distance / 2, y, { steps: 12 });
  await mouse.up();
}

/** Opens a date field, turns so many months on or back, and presses the day. */
export async function pickDay(app: App, field: TextKey, day: Day, months = 0): Promise<void> {
  await app.row(app.t(field)).click();
  for (let turn = 0; turn < Math.abs(months); turn++) {
    await app.press(months < 0 ? "dates.previousMonth" : "dates.nextMonth");
  }
  await dayCell(app, day).click();
}

export function dayCell(app: App, day: Day): Locator {
  return app.row(app.words.fullDate(day));
}

export async function setTime(app: App, row: Locator, time: string): Promise<void> {
  await row.click();
  await app.dialog().locator("input").fill(time);
  await app.press("common.save");
}

/** From Home or Fasts. The choices are the names of a year's or a reason's chip. */
export async function addFasts(app: App, count: number, ...choices: string[]): Promise<void> {
  await app.press("fasts.add");
  await app.field("fasts.ways.count").fill(String(count));
  for (const choice of choices) await app.get("radio", choice).click();
  await app.press("common.add");
  await expect(app.dialog()).toBeHidden();
}

export function fastTick(app: App, position: number, total: number): Locator {
  return app.named("fasts.statuses.madeUp", app.t("fasts.nth", { position, total }), "checkbox");
}

export async function expectFastsHeader(app: App, pending: number): Promise<void> {
  await expect(app.named("fasts.remaining", app.words.number(pending), "heading")).toBeVisible();
}

export async function expectHome(app: App, fasts: number, prayers: number): Promise<void> {
  const { number } = app.words;
  await expect(app.row(`${app.t("fasts.remaining")}: ${number(fasts)}`)).toBeVisible();
  await expect(app.row(`${app.t("prayers.remaining")}: ${number(prayers)}`)).toBeVisible();
}

export async function expectPending(app: App, prayer: Prayer, count: number): Promise<void> {
  const counter = app.get("group", app.t(`prayers.names.${prayer}`));
  await expect(counter.getByText(app.words.number(count), { exact: true })).toBeVisible();
}

export function step(app: App, way: "increase" | "decrease", prayer: Prayer): Promise<void> {
  const name = app.t(`prayers.names.${prayer}`);
  return app.get("button", app.t(`common.${way}`, { name })).click();
}

export function madeUpOne(app: App, prayer: Prayer): Locator {
  return app.named("prayers.madeUpOne", app.t(`prayers.names.${prayer}`));
}

export function logMark(app: App, prayer: Prayer, mark: "prayed" | "missed"): Locator {
  const choice = app.get("radiogroup", app.t(`prayers.names.${prayer}`));
  return app.get("radio", app.t(`log.marks.${mark}`), choice);
}

/** From Prayers: marks one prayer of today, or of another day in this month. */
export async function logPrayer(
  app: App,
  prayer: Prayer,
  mark: "prayed" | "missed",
  day?: Day,
): Promise<void> {
  await app.press("log.logDay");
  if (day) await pickDay(app, "dates.date", day);
  await logMark(app, prayer, mark).click();
  await app.press("common.save");
}

/** The Undo button of each entry in the history, which also names the entry. */
export function historyEntries(app: App): Locator {
  return app.get("button", new RegExp(`^${app.t("common.undo")}: `));
}

/** From Excused days: fills in a period of this month, and leaves it unsaved. */
export async function enterPeriod(app: App, first: Day, last: Day): Promise<void> {
  await app.press("excused.add");
  await pickDay(app, "dates.firstDay", first);
  await app.press("excused.ended", "switch");
  await pickDay(app, "dates.lastDay", last);
}

/** Chooses the language that is not in use. The result drives the app from then on. */
export async function switchLanguage(app: App): Promise<App> {
  const other = app.words.language === "en" ? "ar" : "en";
  await app.press(`settings.languages.${other}`, "radio");
  return new App(app.page, other);
}

export function hadithChip(app: App, standing: Standing, within?: Locator): Locator {
  return app.get("button", new RegExp(app.t(`hadith.standings.${standing}`)), within).first();
}
