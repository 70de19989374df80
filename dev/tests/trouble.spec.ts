import { expect } from "@playwright/test";

import { test, type App } from "./support/app";
import { chooseFile, download } from "./support/phone";
import { addFasts, expectHome } from "./support/steps";

const readHead = ({ page }: App) =>
  page.evaluate(() => window.preview.storage.getItem("wafa/head"));
const writeHead = ({ page }: App, text: string) =>
  page.evaluate((value) => window.preview.storage.setItem("wafa/head", value), text);

/** Starts the app on damaged storage, and gives what was there before. */
async function damageStorage(app: App) {
  await app.settle();
  const head = await readHead(app);
  await writeHead(app, "damaged");
  await app.page.reload();
  await expect(app.text(app.t("trouble.unreadableTitle"))).toBeVisible();
  return head;
}

/** Makes one of the phone's services throw, and gives the function that mends it. */
async function breakService({ page }: App, service: string, method: string) {
  const mend = await page.evaluateHandle(
    ([name, key]) => {
      const target = window.preview.runtime.services[name];
      const working = target[key];
      target[key] = () => {
        throw new Error("The stand-in is broken");
      };
      return () => void (target[key] = working);
    },
    [service, method],
  );
  return () => mend.evaluate((run) => run());
}

test.beforeEach(async ({ app }) => {
  await app.start();
  await addFasts(app, 3);
});

test("unreadable data is left alone, and opens once it can be read", async ({ app }) => {
  const head = await damageStorage(app);
  await app.press("common.retry");
  await expect(app.message).toContainText(app.t("trouble.stillUnreadable"));
  expect(await readHead(app)).toBe("damaged");
  await writeHead(app, head);
  await app.press("common.retry");
  await expectHome(app, 3, 0);
  expect(await app.message.textContent()).not.toContain(app.t("trouble.stillUnreadable"));
});

test("unreadable data gives way to a backup, or after a question to a new start", async ({
  app,
}) => {
  await app.tab("more");
  const { text } = await download(app.row(app.t("backup.export")));
  await damageStorage(app);
  await chooseFile(app.get("button", app.t("backup.restore")), text);
  await expect(app.dialog()).toContainText(app.t("backup.unreadable"));
  await app.press("backup.replace");
  await expectHome(app, 3, 0);

  await damageStorage(app);
  await app.press("trouble.startAgain");
  await app.press("common.cancel");
  expect(await readHead(app)).toBe("damaged");
  await app.press("trouble.startAgain");
  await app.press("settings.deleteConfirm");
  await app.press("welcome.skip");
  await expectHome(app, 0, 0);
});

test("a failed write shows a banner on every screen, and loses nothing", async ({ app }) => {
  const mend = await breakService(app, "storage", "setItem");
  await app.press("home.madeUpFast");
  await expectHome(app, 2, 0);
  await app.tab("prayers");
  await expect(app.get("alert")).toContainText(app.t("trouble.saveTitle"));
  await app.press("common.retry");
  await expect(app.get("alert")).toBeVisible();

  await mend();
  await expect(app.get("alert")).toBeHidden();
  await app.page.goto("/");
  await expectHome(app, 2, 0);
});

test("an unexpected error offers the data, and a way back into the app", async ({ app }) => {
  await breakService(app, "system", "keepAwake");
  await app.tab("more");
  await app.press("counter.title");
  await expect(app.text(app.t("trouble.crashTitle"))).toBeVisible();

  const { text } = await download(
    app.get("button", app.literal("Export my data", "تصدير بياناتي")),
  );
  expect(JSON.parse(text).fastDebts).toHaveLength(3);
  await app.get("button", app.literal("Try again", "إعادة المحاولة")).click();
  await app.tab("index");
  await expectHome(app, 3, 0);
});
