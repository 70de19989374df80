import type { ReactElement } from "react";

import { Chips } from "@/components/kit/Choices";
import { useWording } from "@/lib/i18n/useWording";
import type { Prayer } from "@/lib/rules/records";

type PrayerChipsProps<Option> = {
  label: string;
  options: readonly Option[];
  value: Option | readonly Option[];
  onChoose(prayer: Option): void;
};

export function PrayerChips<Option extends Prayer>(props: PrayerChipsProps<Option>): ReactElement {
  const { t } = useWording();
  return <Chips {...props} nameOf={(prayer: Prayer) => t(`prayers.names.${prayer}`)} />;
}
