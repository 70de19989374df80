import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/kit/Icon";
import { Row } from "@/components/kit/Stack";
import { Text } from "@/components/kit/Text";
import { Touch } from "@/components/kit/Touch";
import { useWording } from "@/lib/i18n/useWording";
import type { FastYear } from "@/lib/rules/fasts/overview";
import { space } from "@/theme/scales";

type YearHeaderProps = { year: FastYear; folded: boolean; onPress(): void };

export function YearHeader({
  year: { hijriYear, debts, madeUp, fidya },
  folded,
  onPress,
}: YearHeaderProps): ReactElement {
  const { t, list } = useWording();
  const name = hijriYear ? t("fasts.ramadanOf", { year: hijriYear }) : t("fasts.earlierYears");
  const counts = [t("common.madeUpOf", { done: madeUp, total: debts.length })];
  if (fidya > 0) counts.push(t("fasts.byFidya", { count: fidya }));

  return (
    <Touch
      aria-label={list([name, ...counts])}
      aria-expanded={!folded}
      onPress={onPress}
      style={styles.header}
    >
      <Row>
        <Row fill wrap align="baseline" lineGap="none">
          <Text variant="heading">{name}</Text>
          <Text variant="note" color="inkSoft">
            {list(counts)}
          </Text>
        </Row>
        <Icon name={folded ? "chevron-down" : "chevron-up"} size={18} color="inkSoft" />
      </Row>
    </Touch>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: space.xs } });
