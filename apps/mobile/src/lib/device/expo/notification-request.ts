import {
  SchedulableTriggerInputTypes,
  type NotificationRequest,
  type NotificationRequestInput,
} from "expo-notifications";
import * as z from "zod";

import { CHANNELS, type ScheduledNotification } from "../notifier";

export const YES_NO_CATEGORY = "yesNo";

const payloadSchema = z.object({
  fireAt: z.number(),
  details: z.object({
    channel: z.enum(CHANNELS),
    date: z.string(),
    destination: z.string(),
    asks: z.boolean(),
    dailyAt: z.string().optional(),
  }),
});

/**
 * iOS turns a date trigger into a number of seconds and never gives the date back, so `fireAt`
 * travels with the details. They go as one string, which neither platform converts or reorders.
 */
export function toRequest(notification: ScheduledNotification): NotificationRequestInput {
  const { id, fireAt, title, body, details } = notification;
  const { channel: channelId, dailyAt } = details;
  return {
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      data: { payload: JSON.stringify({ fireAt, details }) },
      ...(details.asks && { categoryIdentifier: YES_NO_CATEGORY }),
    },
    trigger: dailyAt
      ? {
          type: SchedulableTriggerInputTypes.DAILY,
          hour: Number(dailyAt.slice(0, 2)),
          minute: Number(dailyAt.slice(3)),
          channelId,
        }
      : { type: SchedulableTriggerInputTypes.DATE, date: fireAt, channelId },
  };
}

/** Null for a request that `toRequest` did not write. */
export function fromRequest(request: NotificationRequest): ScheduledNotification | null {
  const { title, body, data } = request.content;
  try {
    const payload: unknown = JSON.parse(String(data?.payload));
    if (!isPayload(payload)) return null;
    const { fireAt, details } = payload;
    return { id: request.identifier, fireAt, title: title ?? "", body: body ?? "", details };
  } catch {
    return null;
  }
}

function isPayload(value: unknown): value is z.infer<typeof payloadSchema> {
  return payloadSchema.safeParse(value).success;
}

/** Lists a request that cannot be understood. No plan holds its time, so the app cancels it. */
export function unplanned(id: string): ScheduledNotification {
  return {
    id,
    fireAt: 0,
    title: "",
    body: "",
    details: { channel: "makeUp", date: "1970-01-01", destination: "/", asks: false },
  };
}
