import type { TextKey } from "@/lib/i18n/wording";
import { HEAD_KEY } from "@/lib/store/stored-format";

import type { App } from "../support/app";

export type Step = (app: App) => Promise<unknown>;
type Role = Parameters<App["get"]>[0];

export const open =
  (path: string): Step =>
  (app) =>
    app.launch(path);

/** Presses the control with this name, or failing that the first whose name holds it. */
export const press =
  (key: TextKey, role: Role = "button"): Step =>
  async (app) => {
    const loose = app.get(role).and(app.page.getByRole(role, { name: app.t(key) }));
    await loose.first().waitFor();
    const exact = app.get(role, app.t(key));
    await ((await exact.count()) ? exact : loose).first().click();
  };

export const type =
  (key: TextKey, text: string): Step =>
  (app) =>
    app
      .get("textbox", app.t(key))
      .or(app.get("searchbox", app.t(key)))
      .fill(text);

export const on =
  (day: string): Step =>
  (app) =>
    app.moveClock(`${day}T12:00`);

/** Changes the pretend phone. The function runs in the page. */
const phone =
  (change: () => unknown): Step =>
  (app) =>
    app.page.evaluate(change);

export const importFile =
  (text: string): Step =>
  async (app) => {
    const chooser = app.page.waitForEvent("filechooser");
    await app.press("backup.import");
    const file = { name: "wafa.json", mimeType: "application/json", buffer: Buffer.from(text) };
    await (await chooser).setFiles(file);
  };

export const storeHolds =
  (head: string): Step =>
  async (app) => {
    await app.settle();
    await app.page.evaluate(
      ([key, text]) => window.preview.storage.setItem(key, text),
      [HEAD_KEY, head],
    );
    await app.page.goto("/");
  };

export const denyReminders = phone(() =>
  window.preview.setAccess({ permission: "denied", punctual: false }),
);

export const failReminders = phone(() => {
  window.preview.notifier.beforeCall = (method) => {
    if (method === "schedule") throw new Error("Refused");
  };
});

export const failWrites = phone(() => {
  window.preview.storage.setItem = () => Promise.reject(new Error("The disk is full"));
});

export const loseHistory = phone(() => {
  window.preview.storage.getItem = () => Promise.reject(new Error("Damaged"));
  return window.preview.runtime.store.readWhole().catch(() => undefined);
});

export const failSharing = phone(() => {
  window.preview.runtime.services.files.share = () => Promise.reject(new Error("Refused"));
});

export const stallSharing = phone(() => {
  window.preview.runtime.services.files.share = () => new Promise(() => undefined);
});

export const loseRecordings = phone(() => {
  window.preview.player.start = async () => false;
});

/** The counter asks to keep the screen awake as it opens, and will now throw. */
export const breakCounter = phone(() => {
  window.preview.runtime.services.system.keepAwake = () => {
    throw new Error("Broken");
  };
});
