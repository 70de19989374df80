import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/kit/Stack";
import { Text } from "@/components/kit/Text";
import { useWording } from "@/lib/i18n/useWording";
import { daysThrough, weekdayOf, type Day } from "@/lib/rules/calendar/days";
import type { MonthSpan } from "@/lib/rules/calendar/hijri";
import type { CalendarName } from "@/lib/rules/records";

import { DayCell, type DayLook } from "./DayCell";

export type MonthGridProps = {
  month: MonthSpan;
  calendar: CalendarName;
  today: Day;
  /** Always six weeks high, so that in a sheet the buttons above stay under the thumb. */
  steady?: boolean;
  lookOf(day: Day): DayLook;
  onPress(day: Day): void;
};

/** A month by weeks. Each day shows its number in the other calendar under its own. */
export function MonthGrid({ month, steady, lookOf, ...cell }: MonthGridProps): ReactElement {
  const { weekday, weekdays } = useWording();
  const days = daysThrough(month.first, month.last);
  const lead = weekdays.indexOf(weekdayOf(month.first));
  const weeks = Array.from(
    { length: steady ? 6 : Math.ceil((lead + days.length) / 7) },
    (_, week) => weekdays.map((_weekday, column) => days[week * 7 + column - lead]),
  );

  return (
    <Column>
      <Row gap="none" aria-hidden>
        {weekdays.map((index) => (
          <Column key={index} fill>
            <Text variant="caption" color="inkSoft" maxScale={1.2} centered>
              {weekday(index, "short")}
            </Text>
          </Column>
        ))}
      </Row>
      {weeks.map((week, row) => (
        <Row key={row} gap="none" style={styles.week}>
          {week.map((day, column) =>
            day ? (
              <DayCell key={day} day={day} {...cell} {...lookOf(day)} />
            ) : (
              <Column key={column} fill />
            ),
          )}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ week: { minHeight: 58 } });
