import * as Expo from "expo-notifications";
import * as fc from "fast-check";
import { Platform } from "react-native";

import { CHANNELS } from "../notifier";
import { createExpoNotifier } from "./notifier";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date", DAILY: "daily" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestExactAlarmPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const android = Platform.OS === "android";
const TOMORROW = Date.now() + 86_400_000;
const GRANTED = { status: "granted", granted: true, canAskAgain: true };
const DETAILS = { date: "2027-02-17", asks: true, destination: "/ramadan", channel: "ramadan" };
const LABELS = {
  channels: Object.fromEntries(CHANNELS.map((channel) => [channel, `${channel} name`])),
  yes: "نعم",
  no: "لا",
};

let notifier, pending, subscribers, lastResponse;

/** A request as each platform gives it back. iOS has lost the date by then. */
const stored = ({ identifier, content, trigger }) => ({
  identifier,
  content: { ...content, title: content.title || null, body: content.body || null },
  trigger: android
    ? { type: "date", repeats: false, value: trigger.date, channelId: trigger.channelId }
    : { type: "timeInterval", repeats: false, seconds: (trigger.date - Date.now()) / 1000 },
});

const schedule = (id, details = DETAILS) => notifier.schedule(id, TOMORROW, "رمضان", "؟", details);

function tap(request, actionIdentifier) {
  const response = { actionIdentifier, notification: { request } };
  lastResponse = response;
  subscribers.forEach((subscriber) => subscriber(response));
}

beforeEach(() => {
  jest.resetAllMocks();
  pending = new Map();
  subscribers = new Set();
  lastResponse = null;
  Expo.getPermissionsAsync.mockResolvedValue(GRANTED);
  Expo.getExactAlarmPermissionsAsync.mockResolvedValue(GRANTED);
  Expo.dismissNotificationAsync.mockResolvedValue();
  Expo.scheduleNotificationAsync.mockImplementation(async (request) => {
    pending.set(request.identifier, stored(request));
  });
  Expo.cancelScheduledNotificationAsync.mockImplementation(async (id) => pending.delete(id));
  Expo.cancelAllScheduledNotificationsAsync.mockImplementation(async () => pending.clear());
  Expo.getAllScheduledNotificationsAsync.mockImplementation(async () => [...pending.values()]);
  Expo.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Expo.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  Expo.addNotificationResponseReceivedListener.mockImplementation((subscriber) => {
    subscribers.add(subscriber);
    return { remove: () => subscribers.delete(subscriber) };
  });
  notifier = createExpoNotifier();
});

describe("scheduling", () => {
  test("lists exactly what was scheduled, down to the order of the details", () => {
    const notification = fc.record({
      id: fc.uuid(),
      fireAt: fc.nat().map((delay) => TOMORROW + delay),
      title: fc.string({ unit: "grapheme" }),
      body: fc.string({ unit: "grapheme" }),
      details: fc.record({
        asks: fc.boolean(),
        destination: fc.string(),
        date: fc.constant("2027-02-17"),
        channel: fc.constantFrom(...CHANNELS),
      }),
    });
    const property = fc.asyncProperty(notification, async (item) => {
      await notifier.cancelAll();
      await notifier.schedule(item.id, item.fireAt, item.title, item.body, item.details);
      const afterRestart = await createExpoNotifier().listScheduled();
      expect(JSON.stringify(afterRestart)).toBe(JSON.stringify([item]));
    });
    return fc.assert(property, { seed: 1448, numRuns: 50 });
  });

  test("uses a one-shot date trigger, on a channel that Android has named", async () => {
    await notifier.prepare(LABELS);
    expect(await schedule("a")).toBe(true);
    const [{ trigger }] = Expo.scheduleNotificationAsync.mock.lastCall;
    expect(trigger).toEqual({ type: "date", date: TOMORROW, channelId: "ramadan" });
    expect(Expo.setNotificationChannelAsync.mock.calls).toEqual(
      android ? CHANNELS.map((id) => [id, { name: `${id} name`, importance: 6 }]) : [],
    );
  });

  test.each([
    ["06:30", 6, 30],
    ["00:08", 0, 8],
    ["23:00", 23, 0],
  ])(
    "repeats at %s from one daily trigger, and lists it as given",
    async (dailyAt, hour, minute) => {
      const details = { ...DETAILS, channel: "supplications", asks: false, dailyAt };
      expect(await schedule("a", details)).toBe(true);
      expect(await notifier.listScheduled()).toMatchObject([{ fireAt: TOMORROW, details }]);
      // Android's alarm is set again by the first listing, and must still repeat.
      expect(Expo.scheduleNotificationAsync.mock.calls.map(([{ trigger }]) => trigger)).toEqual(
        Array(android ? 2 : 1).fill({ type: "daily", hour, minute, channelId: "supplications" }),
      );
    },
  );

  test("only a question has Yes and No, and both open the app", async () => {
    await notifier.prepare(LABELS);
    await schedule("question");
    await schedule("statement", { ...DETAILS, asks: false });
    const [category, actions] = Expo.setNotificationCategoryAsync.mock.lastCall;
    expect(actions).toEqual([
      { identifier: "yes", buttonTitle: "نعم", options: { opensAppToForeground: true } },
      { identifier: "no", buttonTitle: "لا", options: { opensAppToForeground: true } },
    ]);
    expect(pending.get("question").content.categoryIdentifier).toBe(category);
    expect(pending.get("statement").content).not.toHaveProperty("categoryIdentifier");
  });

  test("is false without permission, for a past time, and when the system refuses", async () => {
    Expo.getPermissionsAsync.mockResolvedValueOnce({ ...GRANTED, status: "denied" });
    expect(await schedule("a")).toBe(false);
    expect(await notifier.schedule("b", Date.now() - 1, "", "", DETAILS)).toBe(false);
    Expo.scheduleNotificationAsync.mockRejectedValueOnce(new Error("refused"));
    expect(await schedule("c")).toBe(false);
    expect(pending.size).toBe(0);
  });

  test.each([null, {}, { payload: "{" }, { payload: '{"fireAt":1,"details":{}}' }])(
    "lists an item whose data is %j, so that it gets cancelled",
    async (data) => {
      pending.set("strange", { identifier: "strange", content: { data }, trigger: null });
      expect(await notifier.listScheduled()).toMatchObject([{ id: "strange", fireAt: 0 }]);
      expect(Expo.scheduleNotificationAsync).not.toHaveBeenCalled();
    },
  );

  test("a failed call is reported and does not block the next", async () => {
    Expo.cancelScheduledNotificationAsync.mockRejectedValueOnce(new Error("busy"));
    await expect(notifier.cancel("a")).rejects.toThrow("busy");
    expect(await schedule("a")).toBe(true);
  });

  test("cancelling all also clears what was delivered", async () => {
    await schedule("a");
    await notifier.cancelAll();
    expect(pending.size).toBe(0);
    expect(Expo.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  test("a notification shows while the app is open, without a badge", async () => {
    const [{ handleNotification }] = Expo.setNotificationHandler.mock.lastCall;
    const behaviour = await handleNotification();
    expect(behaviour).toMatchObject({ shouldShowBanner: true, shouldSetBadge: false });
  });
});

describe("alarms that only Android can lose", () => {
  const ALL = android ? ["a"] : [];

  async function setAgainByListing() {
    Expo.scheduleNotificationAsync.mockClear();
    await notifier.listScheduled();
    return Expo.scheduleNotificationAsync.mock.calls.map(([request]) => request.identifier);
  }

  beforeEach(() => schedule("a"));

  test("are set again once after a start, and when punctuality changes", async () => {
    expect(await setAgainByListing()).toEqual(ALL);
    expect(await setAgainByListing()).toEqual([]);
    Expo.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await setAgainByListing()).toEqual(ALL);
  });

  test("are tried again after a refusal", async () => {
    Expo.scheduleNotificationAsync.mockRejectedValueOnce(new Error("refused"));
    expect(await notifier.listScheduled()).toHaveLength(1);
    expect(await setAgainByListing()).toEqual(ALL);
  });

  test("do not come back when cancelled during a listing", async () => {
    await Promise.all([notifier.listScheduled(), notifier.cancelAll()]);
    expect(pending.size).toBe(0);
  });
});

describe("permission", () => {
  test.each([
    ["allowed", "granted", true, true, "granted"],
    ["new on iOS", "undetermined", false, true, "undetermined"],
    ["new on Android 13", "denied", false, true, "undetermined"],
    ["refused for good", "denied", false, false, "denied"],
    ["allowed but switched off", "denied", true, true, "denied"],
  ])("%s", async (_, status, granted, canAskAgain, expected) => {
    Expo.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });
    expect(await notifier.getPermission()).toBe(expected);
  });

  test.each(["granted", "denied"])("a request reports the answer %s", async (status) => {
    Expo.requestPermissionsAsync.mockResolvedValue({ status, canAskAgain: true });
    expect(await notifier.requestPermission()).toBe(status);
  });

  test("punctuality is the exact-alarm permission", async () => {
    Expo.getExactAlarmPermissionsAsync.mockResolvedValueOnce({ granted: false });
    expect(await notifier.isPunctual()).toBe(false);
    await notifier.requestPunctuality();
    expect(Expo.requestExactAlarmPermissionsAsync).toHaveBeenCalled();
    expect(await notifier.isPunctual()).toBe(true);
  });
});

describe("responses", () => {
  const listener = jest.fn();
  beforeEach(() => schedule("a"));

  test("the launching tap is reported once, and its notification dismissed", () => {
    tap(pending.get("a"), "no");
    notifier.onResponse(listener)();
    notifier.onResponse(listener);
    expect(listener.mock.calls).toEqual([[{ id: "a", action: "no", details: DETAILS }]]);
    expect(Expo.dismissNotificationAsync).toHaveBeenCalledWith("a");
  });

  test("later taps are reported until the listener leaves", () => {
    const leave = notifier.onResponse(listener);
    tap(pending.get("a"), "yes");
    tap(pending.get("a"), "expo.modules.notifications.actions.DEFAULT");
    leave();
    tap(pending.get("a"), "no");
    expect(listener.mock.calls.map(([{ action }]) => action)).toEqual(["yes", "open"]);
  });

  test("a tap that cannot be understood answers for no day", () => {
    tap({ identifier: "strange", content: { data: {} } }, "no");
    notifier.onResponse(listener);
    expect(listener).not.toHaveBeenCalled();
    expect(lastResponse).toBeNull();
  });
});
