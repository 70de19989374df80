import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Polygon, Polyline } from "react-native-svg";

import { Column, Row } from "@/components/kit/Stack";
import { Text } from "@/components/kit/Text";
import { useWording } from "@/lib/i18n/useWording";
import { daysBetween } from "@/lib/rules/calendar/days";
import type { Remaining } from "@/lib/rules/prayers/progress";
import { useTheme } from "@/theme/useTheme";

const WIDTH = 300;
const HEIGHT = 130;
const INSET = 2;
const MOST_POINTS = 60;

/** What was owed over time. Time runs in the direction of reading. */
export function RemainingChart({ points }: { points: readonly Remaining[] }): ReactElement {
  const { colors } = useTheme();
  const { t, date, number, rightToLeft } = useWording();
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last)
    return (
      <Text variant="note" color="inkSoft">
        {t("progress.chartEmpty")}
      </Text>
    );

  const highest = Math.max(1, ...points.map(({ remaining }) => remaining));
  const span = daysBetween(first.day, last.day);
  const every = Math.ceil(points.length / MOST_POINTS);
  const line = points
    .filter((point, index) => index % every === 0 || point === last)
    .map(({ day, remaining }) =>
      [
        (daysBetween(first.day, day) / span) * WIDTH,
        HEIGHT - INSET - (remaining / highest) * (HEIGHT - 2 * INSET),
      ].join(),
    )
    .join(" ");

  return (
    <Column
      accessible
      gap="sm"
      role="img"
      aria-label={t("progress.chartSpoken", {
        from: first.remaining,
        since: date(first.day),
        to: last.remaining,
      })}
    >
      <View style={rightToLeft && styles.mirrored}>
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Polygon points={`0,${HEIGHT} ${line} ${WIDTH},${HEIGHT}`} fill={colors.brandTint} />
          <Line x1={0} x2={WIDTH} y1={HEIGHT} y2={HEIGHT} stroke={colors.edge} strokeWidth={2} />
          <Polyline
            points={line}
            fill="none"
            stroke={colors.brand}
            strokeLinejoin="round"
            strokeWidth={2.5}
          />
        </Svg>
      </View>
      <Row justify="space-between" align="flex-start">
        {[first, last].map(({ day, remaining }, index) => (
          <Column key={day} fill align={index === 0 ? "flex-start" : "flex-end"}>
            <Text variant="heading" maxScale={1.7}>
              {number(remaining)}
            </Text>
            <Text variant="caption" color="inkSoft">
              {index === 0 ? date(day) : t("dates.today")}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
