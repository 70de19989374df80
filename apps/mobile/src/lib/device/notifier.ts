export type Permission = "granted" | "denied" | "undetermined";

/** Android lets people silence each channel by itself. */
export const CHANNELS = ["makeUp", "ramadan", "prayerLog", "zakat", "supplications"] as const;
export type Channel = (typeof CHANNELS)[number];

/** What travels with a notification and comes back when it is tapped. */
type NotificationDetails = {
  channel: Channel;
  /** The civil day that the notification is about. */
  date: string;
  /** The route that a tap opens. */
  destination: string;
  /** Shows the Yes and No buttons. */
  asks: boolean;
  /** Repeats every day at this `HH:mm` on the wall clock, from one slot. */
  dailyAt?: string;
};

export type ScheduledNotification = {
  id: string;
  /** Milliseconds since the epoch. */
  fireAt: number;
  title: string;
  body: string;
  details: NotificationDetails;
};

export type NotificationResponse = {
  id: string;
  action: "open" | "yes" | "no";
  details: NotificationDetails;
};

export type NotifierLabels = { channels: Record<Channel, string>; yes: string; no: string };

export type Notifier = {
  /** Names the channels and the Yes and No buttons. Call it before asking or scheduling. */
  prepare(labels: NotifierLabels): Promise<void>;
  /** The same id replaces. Resolves to false when permission is missing or the system refuses. */
  schedule(
    id: string,
    fireAt: number,
    title: string,
    body: string,
    details: NotificationDetails,
  ): Promise<boolean>;
  cancel(id: string): Promise<void>;
  /** Also clears what has been delivered and still shows. */
  cancelAll(): Promise<void>;
  /** The system's own list, each item exactly as it was given to `schedule`. */
  listScheduled(): Promise<ScheduledNotification[]>;
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** False where Android may deliver a reminder up to an hour late. */
  isPunctual(): Promise<boolean>;
  requestPunctuality(): Promise<void>;
  /** Reports taps, starting with the one that launched the app. One tap may be reported twice. */
  onResponse(listener: (response: NotificationResponse) => void): () => void;
};
