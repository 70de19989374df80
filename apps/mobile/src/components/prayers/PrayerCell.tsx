import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/kit/Icon";
import { Text } from "@/components/kit/Text";
import { Touch } from "@/components/kit/Touch";
import { useWording } from "@/lib/i18n/useWording";
import type { Prayer } from "@/lib/rules/records";
import { corner, space } from "@/theme/scales";
import { themedStyles, useTheme } from "@/theme/useTheme";

type PrayerCellProps = {
  prayer: Prayer;
  pending: number;
  /** Sets three to a line, where one line will not hold them all. */
  thirds: boolean;
  onMakeUp(prayers: Prayer[]): void;
};

/** One prayer's count. While any is owed, pressing it makes one up. */
export function PrayerCell({ prayer, pending, thirds, onMakeUp }: PrayerCellProps): ReactElement {
  const styles = useStyles();
  const { cramped } = useTheme();
  const { t, list, number } = useWording();
  const name = t(`prayers.names.${prayer}`);
  const spoken = list([name, t("common.remaining", { count: pending })]);
  const style = [styles.cell, thirds && styles.third, cramped && styles.half];
  const figure = (
    <>
      <Text variant="label" color="inkSoft" centered>
        {name}
      </Text>
      <Text variant="heading" centered>
        {number(pending)}
      </Text>
    </>
  );

  if (pending === 0)
    return (
      <View accessible role="group" aria-label={spoken} style={style}>
        {figure}
      </View>
    );
  return (
    <Touch
      aria-label={t("common.named", { action: t("prayers.madeUpOne"), name: spoken })}
      onPress={() => onMakeUp([prayer])}
      style={[style, styles.owed]}
    >
      {figure}
      <Icon name="checkmark-circle-outline" size={24} />
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: {
    alignItems: "center",
    backgroundColor: colors.well,
    borderRadius: corner.tile,
    flexBasis: 0,
    flexGrow: 1,
    gap: 2,
    justifyContent: "flex-start",
    minWidth: 54,
    paddingVertical: space.sm,
  },
  third: { flexBasis: "30%" },
  half: { flexBasis: "45%" },
  owed: { backgroundColor: colors.brandTint },
}));
