import { readFile } from "node:fs/promises";

import { expect, type Locator } from "@playwright/test";

import type { NotificationResponse, ScheduledNotification } from "@/lib/device/notifier";
import { wallClock } from "@/lib/rules/calendar/zone";

import type { App } from "./app";

type Action = NotificationResponse["action"];
type Listed = ScheduledNotification & { at: string };

/** What the phone holds, soonest first. It asks nothing of the app, so poll it. */
export async function notifications(
  app: App,
  list: "scheduled" | "delivered",
  idStart = "",
): Promise<Listed[]> {
  const state = await app.page.evaluate(() => window.preview.notifier.state.getState());
  return state[list]
    .filter(({ id }) => id.startsWith(idStart))
    .sort((a, b) => a.fireAt - b.fireAt || a.id.localeCompare(b.id))
    .map((item) => {
      const { day, time } = wallClock(item.fireAt, "Asia/Riyadh");
      return { ...item, at: `${day}T${time}` };
    });
}

export async function scheduledTimes(app: App, idStart: string): Promise<string[]> {
  return (await notifications(app, "scheduled", idStart)).map(({ at }) => at);
}

export async function expectNext(app: App, idStart: string, next: Partial<Listed>): Promise<void> {
  await expect
    .poll(async () => (await notifications(app, "scheduled", idStart))[0] ?? {})
    .toMatchObject(next);
}

/** Lets time pass until the next such notification has come. */
export async function receive(app: App, idStart: string): Promise<Listed> {
  await expect.poll(() => scheduledTimes(app, idStart)).not.toEqual([]);
  await app.settle();
  const [time = ""] = await scheduledTimes(app, idStart);
  await app.moveClock(time);
  const received = (await notifications(app, "delivered", idStart)).at(-1);
  if (!received) throw new Error(`${idStart} was not delivered`);
  return received;
}

export function tapNotification(app: App, item: Listed, action?: Action): Promise<void> {
  return app.page.evaluate((tap) => window.preview.notifier.tap(tap.item, tap.action), {
    item,
    action,
  });
}

/** The tap starts the app, and is waiting before the stored data has loaded. */
export async function launchByTap(app: App, item: Listed, action?: Action): Promise<void> {
  const script = await app.page.addInitScript(
    (tap) =>
      Object.defineProperty(window, "preview", {
        configurable: true,
        set(value: Window["preview"]) {
          Object.defineProperty(window, "preview", { value });
          value.notifier.tap(tap.item, tap.action);
        },
      }),
    { item, action },
  );
  await app.launch();
  await script.dispose();
}

export function loadSample(app: App, days: number): Promise<void> {
  return app.page.evaluate((length) => window.preview.loadSample(length), days);
}

export async function download(button: Locator): Promise<{ name: string; text: string }> {
  const [file] = await Promise.all([button.page().waitForEvent("download"), button.click()]);
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), "utf8") };
}

export async function chooseFile(button: Locator, text: string): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent("filechooser"), button.click()]);
  await chooser.setFiles({ name: "copy.txt", mimeType: "text/plain", buffer: Buffer.from(text) });
}
