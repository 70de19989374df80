import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { Platform } from "react-native";

import { createWording } from "@/lib/i18n/wording";
import { changeSettings } from "@/lib/rules/settings";
import { RuntimeContext } from "@/lib/store/hooks";
import { createRuntime } from "@/lib/store/runtime";
import { createFakeServices } from "@test/fakes/services";
import { seededHistory } from "@test/support/seeded-history";

jest.setTimeout(180_000);

let stop;
afterEach(() => {
  stop();
  jest.restoreAllMocks();
});

async function launch(language, days) {
  const services = createFakeServices();
  services.system.firstLanguage = () => language;
  services.system.vibrate = jest.fn();
  const runtime = createRuntime(services);
  stop = runtime.start();
  await runtime.store.open();
  if (days)
    await runtime.store.replace(seededHistory({ days, today: "2027-01-07", language, seed: 1 }));
  await runtime.reminders.run();
  await renderRouter("./src/app", {
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
  const { t } = createWording({ language, digits: "arabic" }, { offset: 0, sightings: [] });
  return { ...services, runtime, t };
}

const press = async (name, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));
const go = (path) => act(async () => router.navigate(path));

const SCREENS = {
  "/fasts": "tabs.fasts",
  "/prayers": "tabs.prayers",
  "/supplications": "tabs.supplications",
  "/more": "tabs.more",
  "/about": "about.title",
  "/backlog": "backlog.title",
  "/counter": "counter.title",
  "/excused": "excused.title",
  "/hadith/abudawud:5081": "hadith.gradings",
  "/history": "history.title",
  "/progress": "progress.title",
  "/ramadan": "ramadan.title",
  "/reference": "reference.title",
  "/reference/fidya": "reference.evidence",
  "/reminders": "reminders.title",
  "/reminders/fasts": "reminderTypes.fastMakeup",
  "/reminders/prayers": "reminderTypes.prayerMakeup",
  "/zakat": "zakat.title",
};

test.each(["ar", "en"])("every screen renders in %s, and nothing warns", async (language) => {
  const complaints = [jest.spyOn(console, "error"), jest.spyOn(console, "warn")];
  const { t } = await launch(language, 400);
  expect(await screen.findByRole("heading", { name: t("home.makeUps") })).toBeTruthy();
  for (const [path, title] of Object.entries(SCREENS)) {
    await go(path);
    expect(await screen.findByRole("heading", { name: t(title) })).toBeTruthy();
  }
  expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]);
});

test("a new user adds three fasts, and makes one up with a screen-reader action", async () => {
  // The bottom sheet passes Reanimated dependency lists, which it warns about in development.
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
  await launch("en");
  await press("Skip");
  await press("Fasts", Platform.OS === "ios" ? "button" : "tab");
  await press("Add missed fast");
  await fireEvent.changeText(await screen.findByDisplayValue("1"), "3");
  await press("Add");
  expect(await screen.findByLabelText("Fasts remaining: 3")).toBeTruthy();

  const row = await screen.findByRole("button", { name: /^Fast 1 of 3/ });
  await fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "Mark made up" } });
  expect(await screen.findByLabelText("Fasts remaining: 2")).toBeTruthy();
  expect(screen.getByText("Made up on 7 January 2027")).toBeTruthy();
});

test("a finished supplication vibrates, and a missing recording leaves its count alone", async () => {
  const { runtime, player, system } = await launch("en");
  await act(() => runtime.store.act(changeSettings({ onboarded: true })));
  await go("/supplications");
  await fireEvent.press(await screen.findByText("Ayat al-Kursi"));
  expect(system.vibrate.mock.calls).toEqual([["success"]]);

  player.markMissing("OD-075.mp3");
  await press("Play: Ayat al-Kursi");
  expect(await screen.findByText("This recording couldn't be played.")).toBeTruthy();
  expect(runtime.store.getState().ledger.dhikrProgress).toMatchObject([{ count: 1 }]);
});

test("the screen stays awake only while the counter is open", async () => {
  const { system } = await launch("en", 30);
  const release = jest.fn();
  system.keepAwake = jest.fn(() => release);
  await go("/counter");
  await screen.findByRole("heading", { name: "Counter" });
  expect([system.keepAwake.mock.calls.length, release.mock.calls.length]).toEqual([1, 0]);
  await press("Back");
  expect(release).toHaveBeenCalledTimes(1);
});
