import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { daySchema } from "@/lib/rules/records";
import { PrayersScreen } from "@/screens/prayers/PrayersScreen";

export default function PrayersRoute(): ReactElement {
  const { log } = useLocalSearchParams();
  return <PrayersScreen dayToLog={daySchema.safeParse(log).data} />;
}
