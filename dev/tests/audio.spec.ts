import { expect } from "@playwright/test";

import { supplicationsOf } from "@/lib/content/supplications";

import { test, type App } from "./support/app";

const titleAt = (app: App, index: number) =>
  supplicationsOf("morning").at(index).title[app.words.language];

/** What is really sounding, and what the lock screen says of it. */
const sound = ({ page }: App) =>
  page.evaluate(() => ({
    title: navigator.mediaSession.metadata?.title,
    paused: window.audio?.paused,
    speed: window.audio?.playbackRate,
    share: window.audio?.currentTime / window.audio?.duration,
  }));

const expectSound = (app: App, expected) => expect.poll(() => sound(app)).toMatchObject(expected);
const sharePlayed = (app: App) =>
  expect.poll(async () => (await sound(app)).share, { intervals: [50] });

const lockScreen = ({ page }: App, action: MediaSessionAction) =>
  page.evaluate((name) => window.lockScreen[name]({ action: name }), action);

async function skipToEnd(app: App) {
  await sharePlayed(app).toBeGreaterThan(0);
  await app.page.evaluate(() =>
    window.lockScreen.seekto({ seekTime: window.audio.duration - 0.2 }),
  );
}

test.beforeEach(async ({ app, page }) => {
  // The audio element is never in the document, and a page cannot press the system's buttons.
  await page.addInitScript(() => {
    const { mediaSession } = navigator;
    const setHandler = mediaSession.setActionHandler.bind(mediaSession);
    window.lockScreen = {};
    mediaSession.setActionHandler = (action, handler) => {
      window.lockScreen[action] = handler;
      setHandler(action, handler);
    };
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.audio = this;
      return play.call(this);
    };
  });
  await app.start("2027-01-07T07:00");
  await app.tab("supplications");
  await app.named("player.play", titleAt(app, 0)).click();
  await sharePlayed(app).toBeGreaterThan(0);
});

test("audio goes on behind a locked screen, whose controls pause and skip", async ({
  app,
  page,
}) => {
  await page.evaluate(() => {
    Object.defineProperties(document, {
      hidden: { value: true },
      visibilityState: { value: "hidden" },
    });
    document.dispatchEvent(new Event("visibilitychange"));
  });
  await skipToEnd(app);
  await expectSound(app, { title: titleAt(app, 1), paused: false });
  await sharePlayed(app).toBeGreaterThan(0);
  await lockScreen(app, "pause");
  await expectSound(app, { paused: true });
  await lockScreen(app, "nexttrack");
  await expectSound(app, { title: titleAt(app, 2) });

  for (const tab of ["index", "fasts", "prayers", "more", "supplications"] as const) {
    await app.tab(tab);
    await expect(app.named("player.title", titleAt(app, 2))).toBeInViewport();
  }
  await lockScreen(app, "previoustrack");
  await app.press("player.play");
  await expectSound(app, { title: titleAt(app, 1), paused: false });
  await sharePlayed(app).toBeGreaterThan(0);
  await app.press("player.stop");
  await expectSound(app, { title: undefined, paused: true });
  await expect(app.get("region", app.t("player.title"))).toBeHidden();
  await expect(app.text(app.words.digits("0 / 25"))).toBeVisible();
});

test("the player seeks, changes speed, repeats and stops", async ({ app }) => {
  await app.press("player.pause");
  await app.row(app.t("player.title")).click();
  await app.get("slider", app.t("player.position")).click();
  await sharePlayed(app).toBeCloseTo(0.5, 1);

  await app.get("radio", app.literal("0.75×", "٠٫٧٥×")).click();
  await app.press("player.repeats.item", "radio");
  await app.press("player.play");
  await skipToEnd(app);
  await sharePlayed(app).toBeLessThan(0.4);
  await expectSound(app, { title: titleAt(app, 0), paused: false, speed: 0.75 });

  await app.press("player.repeats.list", "radio");
  await app.press("player.previous");
  await expectSound(app, { title: titleAt(app, -1), speed: 0.75 });
  await skipToEnd(app);
  await expectSound(app, { title: titleAt(app, 0), paused: false });
  await sharePlayed(app).toBeGreaterThan(0);
  await app.press("player.next");
  await expect(app.get("dialog", titleAt(app, 1))).toBeVisible();
  await sharePlayed(app).toBeGreaterThan(0);

  await app.press("player.stop");
  await expect(app.dialog()).toBeHidden();
  await expectSound(app, { paused: true });
});

test("deleting all data stops the audio", async ({ app }) => {
  await app.tab("more");
  await app.press("settings.deleteAll");
  await app.press("settings.deleteConfirm");
  await expectSound(app, { title: undefined, paused: true });
});
