import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Segmented } from "@/components/kit/Choices";
import { Row } from "@/components/kit/Stack";
import { Text } from "@/components/kit/Text";
import { useWording } from "@/lib/i18n/useWording";
import type { Mark, Prayer } from "@/lib/rules/records";
import { TOUCH_TARGET } from "@/theme/scales";
import { useTheme } from "@/theme/useTheme";

const MARKS = ["prayed", "missed"] as const;

type MarkRowProps = { prayer: Prayer; mark: Mark | "excused"; onChange(mark: Mark): void };

/** Pressing the chosen mark again clears it. */
export function MarkRow({ prayer, mark, onChange }: MarkRowProps): ReactElement {
  const { t } = useWording();
  const { cramped } = useTheme();
  const name = t(`prayers.names.${prayer}`);
  return (
    <Row wrap lineGap="none" justify="space-between" style={styles.row}>
      <Text variant="strong">{name}</Text>
      {mark === "excused" ? (
        <Text color="inkSoft">{t("log.notOwed")}</Text>
      ) : (
        <View style={cramped ? styles.whole : styles.choice}>
          <Segmented
            label={name}
            options={MARKS}
            nameOf={(option) => t(`log.marks.${option}`)}
            value={mark}
            onChoose={(option) => onChange(option === mark ? "unset" : option)}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignContent: "center", minHeight: TOUCH_TARGET },
  choice: { width: "66%" },
  whole: { width: "100%" },
});
