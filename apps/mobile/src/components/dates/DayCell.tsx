import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/kit/Icon";
import { Row } from "@/components/kit/Stack";
import { Text } from "@/components/kit/Text";
import { Touch } from "@/components/kit/Touch";
import { useWording } from "@/lib/i18n/useWording";
import { weekdayOf, type Day } from "@/lib/rules/calendar/days";
import { dateIn } from "@/lib/rules/calendar/hijri";
import type { CalendarName } from "@/lib/rules/records";
import { corner, space } from "@/theme/scales";
import { themedStyles } from "@/theme/useTheme";

/** What is known about a day. The icon says it too, so that colour never stands alone. */
export type DayMark = { label: string; icon: IconName; tone: "brand" | "goldInk" | "inkSoft" };

export type DayLook = { chosen?: boolean; disabled?: boolean; mark?: DayMark };

type DayCellProps = DayLook & {
  day: Day;
  today: Day;
  calendar: CalendarName;
  /** Writes the weekday over the number. */
  named?: boolean;
  onPress(day: Day): void;
};

export function DayCell({
  day,
  today,
  calendar,
  named,
  chosen,
  disabled,
  mark,
  onPress,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const { t, list, digits, fullDate, hijriDate, weekday, reckoning } = useWording();
  const numberIn = (name: CalendarName): string => digits(dateIn(name, day, reckoning)?.day ?? "");
  const spoken = [
    fullDate(day),
    hijriDate(day),
    day === today && t("dates.today"),
    mark?.label,
    chosen && t("dates.chosen"),
  ];

  return (
    <Touch
      aria-label={list(spoken.filter((part) => typeof part === "string"))}
      disabled={disabled}
      onPress={() => onPress(day)}
      style={styles.cell}
    >
      {named ? (
        <Text variant="caption" color="inkSoft" maxScale={1.3} centered>
          {weekday(weekdayOf(day), "short")}
        </Text>
      ) : null}
      <View
        style={[
          styles.circle,
          mark && styles[mark.tone],
          day === today && styles.today,
          chosen && styles.chosen,
        ]}
      >
        <Text variant="strong" color={chosen ? "onBrand" : "ink"} maxScale={1.2} centered>
          {numberIn(calendar)}
        </Text>
      </View>
      <View style={styles.foot}>
        {mark ? (
          <Icon name={mark.icon} size={14} color={mark.tone} />
        ) : (
          <Text variant="caption" color="inkSoft" maxScale={1.2} centered>
            {numberIn(calendar === "hijri" ? "gregorian" : "hijri")}
          </Text>
        )}
      </View>
    </Touch>
  );
}

export function Legend({ marks }: { marks: readonly DayMark[] }): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap gap="lg" lineGap="xs" justify="center" style={styles.legend}>
      {marks.map(({ label, icon, tone }) => (
        <Row key={label} gap="xs">
          <Icon name={icon} size={14} color={tone} />
          <Text variant="label" color="inkSoft">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: { alignItems: "center", flex: 1, minWidth: 0, paddingVertical: 2 },
  circle: {
    alignItems: "center",
    borderRadius: corner.pill,
    height: 34,
    justifyContent: "center",
    width: 34,
  },
  brand: { backgroundColor: colors.brandTint },
  goldInk: { backgroundColor: colors.goldTint, borderColor: colors.gold, borderWidth: 1 },
  inkSoft: { backgroundColor: colors.well },
  today: { borderColor: colors.brand, borderWidth: 1.5 },
  chosen: { backgroundColor: colors.brand },
  foot: { justifyContent: "center", minHeight: 19 },
  legend: { padding: space.sm },
}));
