import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { HadithScreen } from "@/screens/reference/HadithScreen";

export default function HadithRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HadithScreen id={id} />;
}
