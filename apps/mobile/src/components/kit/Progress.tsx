import { use, type ReactElement } from "react";
import { View } from "react-native";

import { useWording } from "@/lib/i18n/useWording";
import { corner } from "@/theme/scales";
import { MAX_TEXT_SCALE } from "@/theme/typography";
import { themedStyles, useTheme } from "@/theme/useTheme";

import { Column, Row } from "./Stack";
import { MaxScaleContext, Text } from "./Text";

export function ProgressBar({ label, share }: { label: string; share: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.min(1, share || 0) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      {percent > 0 && <View style={[styles.bar, { width: `${percent}%` }]} />}
    </View>
  );
}

type ProgressProps = {
  label: string;
  done: number;
  total: number;
  /** Writes the label too, and puts the bar under the words. */
  named?: boolean;
};

/** "3 / 7" with a thin bar. */
export function Progress({ label, done, total, named }: ProgressProps): ReactElement {
  const { t } = useWording();
  const styles = useStyles();
  const { cramped } = useTheme();
  const stacked = use(MaxScaleContext) === MAX_TEXT_SCALE && cramped;
  const bar = <ProgressBar label={label} share={done / total} />;
  return (
    <Column gap="xs">
      <Row gap="md" wrap justify="space-between" lineGap="xs">
        {named && (
          <Text variant="action" style={stacked && styles.ownLine}>
            {label}
          </Text>
        )}
        <Text variant="action" color="brand">
          {t("common.outOf", { done, total })}
        </Text>
        {!named && bar}
      </Row>
      {named && bar}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  ownLine: { width: "100%" },
  track: {
    backgroundColor: colors.rule,
    borderRadius: corner.pill,
    flexGrow: 1,
    height: 6,
    maxHeight: 6,
    minWidth: 64,
  },
  bar: { backgroundColor: colors.brand, borderRadius: corner.pill, height: 6, minWidth: 6 },
}));
