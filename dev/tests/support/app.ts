import { test as base, expect, type Locator, type Page } from "@playwright/test";

import { createWording, type TextKey, type Wording } from "@/lib/i18n/wording";
import type { Language } from "@/lib/rules/records";

type Role = Parameters<Page["getByRole"]>[0];

/** Noon in Riyadh on Thursday 7 January 2027, which is 29 Rajab 1448. */
const FIRST_DAY = "2027-01-07T12:00";

/** The preview, driven as a user would drive it: by the roles and names of what is on screen. */
export class App {
  readonly words: Wording;
  readonly t: Wording["t"];

  constructor(
    readonly page: Page,
    language: Language,
  ) {
    this.words = createWording({ language, digits: "arabic" }, { offset: 0, sightings: [] });
    this.t = this.words.t;
  }

  /** Only what is within reach: not under a sheet, and not on a screen that is out of view. */
  get(role: Role, name?: string | RegExp, within: Page | Locator = this.page): Locator {
    return within.getByRole(role, { name, exact: true }).and(this.page.locator(":not([inert] *)"));
  }

  text(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(":not([inert] *):visible"));
  }

  press(key: TextKey, role: Role = "button"): Promise<void> {
    return this.get(role, this.t(key)).click();
  }

  /** Text that is spelled out in a test, so that it does not depend on the catalogues. */
  literal(english: string, arabic: string): string {
    return this.words.language === "en" ? english : arabic;
  }

  /** A control whose name says what it acts on, such as "Made up one: Asr". */
  named(action: TextKey, name: string, role: Role = "button"): Locator {
    return this.get(role, this.t("common.named", { action: this.t(action), name }));
  }

  /** A row, tile or field whose name goes on with its value or its caption. */
  row(start: string, within?: Locator): Locator {
    const escaped = start.replace(/[$()*+.?[\\\]^{|}]/g, "\\$&");
    return this.get("button", new RegExp(`^${escaped}([:,،] |$)`), within);
  }

  title(key: TextKey): Locator {
    return this.get("heading", this.t(key)).and(this.page.locator("h1"));
  }

  /** The sheet or the dialog on top. */
  dialog(title?: TextKey): Locator {
    return this.get("dialog", title && this.t(title));
  }

  get message(): Locator {
    return this.get("status");
  }

  field(label: TextKey): Locator {
    return this.page
      .getByLabel(this.t(label), { exact: true })
      .and(this.page.locator(":is(input, textarea):not([inert] *)"));
  }

  /** It waits for the tab, since the one before may have a button of the same name. */
  async tab(name: "index" | "fasts" | "prayers" | "supplications" | "more"): Promise<void> {
    const tab = this.get("tab", this.t(`tabs.${name}`));
    await tab.click();
    await expect(tab).toHaveAttribute("aria-selected", "true");
  }

  /** Moves to a wall-clock time in Riyadh, delivering what falls due on the way. */
  moveClock(time: string): Promise<void> {
    return this.page.evaluate((instant) => window.preview.moveClock(instant), `${time}+03:00`);
  }

  /** Waits until the reminders are in line and everything is saved. */
  settle(): Promise<void> {
    return this.page.evaluate(async () => {
      await window.preview.runtime.reminders.run();
      await window.preview.runtime.store.save();
    });
  }

  /** A cold start at this address. */
  async launch(path = "/"): Promise<void> {
    if (this.page.url() !== "about:blank") await this.settle();
    await this.page.goto(path);
    await this.page.locator("h1:visible").first().waitFor();
  }

  /** A fresh install, left on the welcome screen. */
  async install(time = FIRST_DAY): Promise<void> {
    await this.launch();
    await this.moveClock(time);
  }

  /** A fresh install with notifications allowed, left on Home. */
  async start(time = FIRST_DAY): Promise<void> {
    await this.install(time);
    await this.press("permission.allow");
    await this.get("tablist").waitFor();
  }
}

/** Every test also fails on an uncaught error, and on a request that leaves this machine. */
export const test = base.extend<{ app: App }>({
  app: async ({ page, locale }, provide) => {
    const faults: string[] = [];
    page.on("pageerror", (error) => faults.push(error.message));
    await page.context().route(
      ({ hostname }) => hostname !== "localhost",
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await provide(new App(page, locale === "en" ? "en" : "ar"));
    expect(faults).toEqual([]);
  },
});
