import { useState, type ReactElement } from "react";

import { Chips } from "@/components/kit/Choices";
import { useWording } from "@/lib/i18n/useWording";
import { partsOf } from "@/lib/rules/calendar/days";
import { ramadanOf } from "@/lib/rules/calendar/seasons";

const FEW_YEARS = 3;
const MORE_YEARS = 12;
const MOST_YEARS = 75;

type Option = number | "more" | "earlier";

type RamadanChipsProps = {
  /** Null where Hijri dates are unavailable. */
  latest: number | null;
  /** Null is "Earlier years". */
  value: number | null;
  onChange(year: number | null): void;
};

export function RamadanChips({ latest, value, onChange }: RamadanChipsProps): ReactElement {
  const { t, reckoning } = useWording();
  const [shown, setShown] = useState(FEW_YEARS);
  const options: Option[] = latest
    ? Array.from({ length: shown }, (_, index) => latest - index)
    : [];
  if (latest && shown < MOST_YEARS) options.push("more");

  function nameOf(option: Option): string {
    if (option === "more") return t("fasts.moreYears");
    const first = option !== "earlier" && ramadanOf(option, reckoning)?.first;
    return first
      ? t("fasts.bothYears", { hijri: option, civil: partsOf(first).year })
      : t("fasts.earlierYears");
  }

  function choose(option: Option): void {
    if (option === "more") setShown(shown + MORE_YEARS);
    else onChange(option === "earlier" ? null : option);
  }

  return (
    <Chips<Option>
      label={t("fasts.whichRamadan")}
      options={[...options, "earlier"]}
      nameOf={nameOf}
      value={value ?? "earlier"}
      onChoose={choose}
    />
  );
}
