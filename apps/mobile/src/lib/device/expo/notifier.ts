import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getExactAlarmPermissionsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse as ExpoResponse,
} from "expo-notifications";
import { Platform } from "react-native";

import { createQueue } from "@/lib/queue";

import {
  CHANNELS,
  type NotificationResponse,
  type Notifier,
  type NotifierLabels,
  type Permission,
  type ScheduledNotification,
} from "../notifier";
import { bestEffort } from "./best-effort";
import { fromRequest, toRequest, unplanned, YES_NO_CATEGORY } from "./notification-request";

const ANSWERS = ["yes", "no"] as const;

export function createExpoNotifier(): Notifier {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let armed: "exact" | "inexact" | null = null;
  // Calls take turns, so that `rearm` cannot bring back what was just cancelled or replaced.
  const inTurn = createQueue();

  /**
   * On Android the list is the library's own file, not the system's alarms. A force stop,
   * hibernation or losing the exact-alarm permission drops the alarms and leaves the file, and the
   * library sets them again only after a reboot or an update. Gaining the permission leaves them
   * inexact. So they are set again once in each process, and whenever that permission changes.
   */
  async function rearm(notifications: ScheduledNotification[]): Promise<void> {
    const wanted = (await isPunctual()) ? "exact" : "inexact";
    if (armed === wanted) return;
    const accepted = await Promise.all(notifications.map(submit));
    if (accepted.every(Boolean)) armed = wanted;
  }

  return {
    prepare,
    schedule: (id, fireAt, title, body, details) =>
      inTurn(async () => {
        // The library accepts a notification that the system will never show.
        if ((await getPermission()) !== "granted") return false;
        // Android also accepts a time in the past, and then drops it.
        if (fireAt <= Date.now()) return false;
        return submit({ id, fireAt, title, body, details });
      }),
    cancel: (id) => inTurn(() => cancelScheduledNotificationAsync(id)),
    cancelAll: () =>
      inTurn(async () => {
        await cancelAllScheduledNotificationsAsync();
        await dismissAllNotificationsAsync();
      }),
    listScheduled: () =>
      inTurn(async () => {
        const requests = await getAllScheduledNotificationsAsync();
        const understood = requests.map(fromRequest);
        if (Platform.OS === "android") await rearm(understood.filter((item) => item !== null));
        return requests.map(({ identifier }, index) => understood[index] ?? unplanned(identifier));
      }),
    getPermission,
    async requestPermission() {
      const { status } = await requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowBadge: false },
      });
      return status === "granted" ? "granted" : "denied";
    },
    isPunctual,
    async requestPunctuality() {
      await requestExactAlarmPermissionsAsync();
    },
    onResponse,
  };
}

async function prepare(labels: NotifierLabels): Promise<void> {
  if (Platform.OS === "android") {
    await Promise.all(
      CHANNELS.map((channel) =>
        setNotificationChannelAsync(channel, {
          name: labels.channels[channel],
          importance: AndroidImportance.HIGH,
        }),
      ),
    );
  }
  await setNotificationCategoryAsync(
    YES_NO_CATEGORY,
    ANSWERS.map((answer) => ({
      identifier: answer,
      buttonTitle: labels[answer],
      // Without this, iOS can suspend the app before the answer is saved.
      options: { opensAppToForeground: true },
    })),
  );
}

async function submit(notification: ScheduledNotification): Promise<boolean> {
  try {
    await scheduleNotificationAsync(toRequest(notification));
    return true;
  } catch {
    return false;
  }
}

async function getPermission(): Promise<Permission> {
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  if (status === "granted") return "granted";
  // Android 13 reports "denied" before it has ever asked. It can also report `granted` while
  // notifications are switched off, and then asking shows nothing.
  return canAskAgain && !granted ? "undetermined" : "denied";
}

async function isPunctual(): Promise<boolean> {
  return (await getExactAlarmPermissionsAsync()).granted;
}

function onResponse(listener: (response: NotificationResponse) => void): () => void {
  function report({ actionIdentifier, notification: { request } }: ExpoResponse): void {
    const tapped = fromRequest(request);
    if (tapped) {
      const action = ANSWERS.find((answer) => answer === actionIdentifier) ?? "open";
      listener({ id: tapped.id, action, details: tapped.details });
    }
    clearLastNotificationResponse();
    // Android leaves a notification in the shade after one of its buttons is pressed.
    bestEffort(dismissNotificationAsync(request.identifier));
  }

  const subscription = addNotificationResponseReceivedListener(report);
  const launching = getLastNotificationResponse();
  if (launching) report(launching);
  return () => subscription.remove();
}
