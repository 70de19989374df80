import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PERIODS } from "@/lib/content/periods";
import { SupplicationsScreen } from "@/screens/supplications/SupplicationsScreen";

export default function SupplicationsRoute(): ReactElement {
  const { period } = useLocalSearchParams();
  return <SupplicationsScreen linkedPeriod={PERIODS.find((name) => name === period)} />;
}
