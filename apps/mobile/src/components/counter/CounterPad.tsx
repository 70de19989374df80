import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Text } from "@/components/kit/Text";
import { Touch } from "@/components/kit/Touch";
import { useWording } from "@/lib/i18n/useWording";
import { corner, shadow, space } from "@/theme/scales";
import { themedStyles, useTheme } from "@/theme/useTheme";

const SIZE = 240;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 112, strokeWidth: 10, fill: "none" };
const ROUND = 2 * Math.PI * RING.r;

type CounterPadProps = { name: string; count: number; target: number | null; onPress(): void };

export function CounterPad({ name, count, target, onPress }: CounterPadProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t, number } = useWording();
  const rounds = target ? Math.floor(count / target) : 0;
  // Counting goes on past the target, and the ring fills again for each round.
  const share = target && count ? (((count - 1) % target) + 1) / target : 0;

  return (
    <Touch
      aria-label={t("common.named", { action: name, name: number(count) })}
      accessibilityHint={t("counter.hint")}
      onPress={onPress}
      style={styles.pad}
      pressedStyle={styles.pressed}
    >
      <Text variant="headline" centered>
        {name}
      </Text>
      <View style={styles.dial}>
        <View style={styles.ring}>
          <Svg width={SIZE} height={SIZE}>
            <Circle {...RING} stroke={colors.brandTint} />
            {share > 0 && (
              <Circle
                {...RING}
                stroke={colors.brand}
                strokeLinecap="round"
                strokeDasharray={[share * ROUND, ROUND]}
              />
            )}
          </Svg>
        </View>
        <Text variant={count < 100_000 ? "tally" : "hero"} color="brand" maxScale={1} centered>
          {number(count)}
        </Text>
        {target !== null && (
          <Text color="inkSoft" maxScale={1.4} centered>
            {t("counter.of", { count: target })}
          </Text>
        )}
      </View>
      <Text variant="note" color="inkSoft" centered>
        {rounds > 0 ? t("counter.rounds", { count: rounds }) : t("counter.hint")}
      </Text>
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  pad: {
    alignItems: "center",
    backgroundColor: colors.paper,
    borderColor: colors.rule,
    borderRadius: corner.hero,
    borderWidth: 1,
    boxShadow: shadow.card,
    gap: space.xl,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  pressed: { backgroundColor: colors.well },
  dial: { height: SIZE, justifyContent: "center", width: SIZE },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
}));
