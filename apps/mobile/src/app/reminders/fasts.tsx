import type { ReactElement } from "react";

import { MakeUpReminderScreen } from "@/screens/reminders/MakeUpReminderScreen";

export default function FastReminderRoute(): ReactElement {
  return <MakeUpReminderScreen type="fastMakeup" />;
}
