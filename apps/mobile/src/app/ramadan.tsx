import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { daySchema } from "@/lib/rules/records";
import { RamadanScreen } from "@/screens/ramadan/RamadanScreen";

export default function RamadanRoute(): ReactElement {
  const { day } = useLocalSearchParams();
  return <RamadanScreen dayToAnswer={daySchema.safeParse(day).data} />;
}
