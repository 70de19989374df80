import type { ReactElement } from "react";

import { MakeUpReminderScreen } from "@/screens/reminders/MakeUpReminderScreen";

export default function PrayerReminderRoute(): ReactElement {
  return <MakeUpReminderScreen type="prayerMakeup" />;
}
