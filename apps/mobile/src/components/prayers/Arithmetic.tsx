import type { ReactElement } from "react";

import { RowGroup } from "@/components/kit/Card";
import { PlainRow } from "@/components/kit/SettingRow";
import { Text } from "@/components/kit/Text";
import { useWording } from "@/lib/i18n/useWording";
import type { Estimate, Stretch } from "@/lib/rules/prayers/estimate";

type ArithmeticProps = {
  stretch: Stretch;
  excusedPerMonth: number;
  estimate: Estimate;
  prayersADay: number;
};

/** Each step from what was typed to what will be added. */
export function Arithmetic({
  stretch,
  excusedPerMonth,
  estimate,
  prayersADay,
}: ArithmeticProps): ReactElement {
  const { t } = useWording();
  const { parts, months, excusedDays, owedDays } = estimate;
  return (
    <RowGroup>
      {(["years", "months", "days"] as const).map(
        (unit) =>
          stretch[unit] > 0 && (
            <PlainRow
              key={unit}
              label={
                unit === "days"
                  ? t("backlog.units.days")
                  : t(`units.${unit}`, { count: stretch[unit] })
              }
              value={t("units.days", { count: parts[unit] })}
            />
          ),
      )}
      {excusedDays > 0 && (
        <PlainRow
          label={t("excused.title")}
          caption={t("backlog.excusedSum", { days: excusedPerMonth, months })}
          value={t("backlog.less", { count: excusedDays })}
        />
      )}
      <PlainRow label={t("backlog.product", { days: owedDays, prayers: prayersADay })}>
        <Text variant="figure" color="brand" aria-live="polite">
          {t("units.prayers", { count: owedDays * prayersADay })}
        </Text>
      </PlainRow>
    </RowGroup>
  );
}
