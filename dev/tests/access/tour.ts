import type { TextKey } from "@/lib/i18n/wording";
import type { Day } from "@/lib/rules/calendar/days";
import { TODAY } from "@test/support/rules";

import { stillness } from "./display";
import type { Records } from "./ledgers";
import type { Step } from "./steps";
import type { App } from "../support/app";

/** A state of the app: its name, words that prove it is on show, and the way from the last one. */
export type Scene = [name: string, shows: TextKey, ...steps: Step[]];

export type Tour = {
  name: string;
  /** Without them, the app is freshly installed. */
  records?: Records;
  day?: Day;
  /** Its rows all differ, so its lists are checked to the end. */
  whole?: boolean;
  scenes: Scene[];
};

export async function begin(app: App, { records, day = TODAY }: Tour): Promise<void> {
  await app.install(`${day}T12:00`);
  if (!records) return;
  await app.page.evaluate(
    async (ledger) => {
      await window.preview.runtime.store.replace(ledger);
      window.preview.setAccess({ permission: "granted" });
    },
    records(app.words.language, day),
  );
  await app.get("tablist").waitFor();
}

export async function enter(app: App, [, shows, ...steps]: Scene): Promise<void> {
  const dismiss = app.get("button", app.t("common.dismiss"));
  if (await dismiss.isVisible()) await dismiss.click();
  for (const step of steps) await step(app);
  await app.page
    .getByText(app.t(shows))
    .and(app.page.locator("#root :not([inert] *):visible"))
    .first()
    .waitFor();
  // A message stays for as long as it has the focus.
  if (await dismiss.isVisible()) await dismiss.focus();
  await stillness(app.page);
}
