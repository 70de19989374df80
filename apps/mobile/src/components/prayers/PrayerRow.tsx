import type { ReactElement } from "react";

import { Button } from "@/components/kit/Button";
import { Column, Row } from "@/components/kit/Stack";
import { Stepper } from "@/components/kit/Stepper";
import { Text } from "@/components/kit/Text";
import { useWording } from "@/lib/i18n/useWording";
import type { Prayer } from "@/lib/rules/records";
import { space } from "@/theme/scales";
import { themedStyles } from "@/theme/useTheme";

type PrayerRowProps = {
  prayer: Prayer;
  pending: number;
  onStep(prayer: Prayer, step: 1 | -1): void;
  onMakeUp(prayers: Prayer[]): void;
};

export function PrayerRow({ prayer, pending, onStep, onMakeUp }: PrayerRowProps): ReactElement {
  const styles = useStyles();
  const { t, number } = useWording();
  const name = t(`prayers.names.${prayer}`);
  const action = t("prayers.madeUpOne");

  return (
    <Row wrap role="group" aria-label={name} style={styles.row}>
      <Column accessible style={styles.count}>
        <Text variant="action" color="inkSoft">
          {name}
        </Text>
        <Text variant="figure">{number(pending)}</Text>
      </Column>
      <Stepper name={name} onStep={(step) => onStep(prayer, step)} />
      <Button
        grow
        look="soft"
        label={action}
        spokenLabel={t("common.named", { action, name })}
        disabled={pending === 0}
        onPress={() => onMakeUp([prayer])}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    borderColor: colors.rule,
    borderTopWidth: 1,
    paddingEnd: space.md,
    paddingStart: space.lg,
    paddingVertical: space.sm,
  },
  // The count takes the spare room, so the button grows only on a line of its own.
  count: { flexGrow: 1000 },
}));
