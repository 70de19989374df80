import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/kit/Button";
import { Chips } from "@/components/kit/Choices";
import { Text } from "@/components/kit/Text";
import { useWording } from "@/lib/i18n/useWording";
import { earlier, FIRST_DAY, later, type Day } from "@/lib/rules/calendar/days";
import { dateIn, monthSpan } from "@/lib/rules/calendar/hijri";
import { space } from "@/theme/scales";

import { CalendarCard } from "./CalendarCard";
import { MonthGrid, type MonthGridProps } from "./MonthGrid";

const YEARS_ON_A_PAGE = 20;
const LAST_OFFERED_DAY = "2099-12-31";

export type DayRange = { min?: Day; max?: Day };

type MonthCalendarProps = Omit<MonthGridProps, "month"> &
  DayRange & {
    /** Any day of the month on show. */
    shown: Day;
    onShow(day: Day): void;
    children?: ReactNode;
  };

/** A month of either calendar, with the way to other months and years. */
export function MonthCalendar({
  shown,
  onShow,
  min = FIRST_DAY,
  max = LAST_OFFERED_DAY,
  lookOf,
  children,
  ...grid
}: MonthCalendarProps): ReactElement {
  const { t, digits, month: monthName, reckoning } = useWording();
  const [lastYearShown, setLastYearShown] = useState<number | null>(null);
  const { calendar } = grid;
  const [date, first, last] = [shown, min, max].map((day) => dateIn(calendar, day, reckoning));
  const month = date && monthSpan(calendar, date.year, date.month, reckoning);
  if (!month || !first || !last) return <Text color="inkSoft">{t("dates.hijriUnavailable")}</Text>;

  const show = (year: number, monthNumber: number): void => {
    const day = monthSpan(calendar, year, monthNumber, reckoning)?.first;
    if (day) onShow(later(min, earlier(max, day)));
    setLastYearShown(null);
  };

  if (lastYearShown !== null) {
    const years = Array.from(
      { length: YEARS_ON_A_PAGE },
      (_, index) => lastYearShown - YEARS_ON_A_PAGE + 1 + index,
    );
    return (
      <CalendarCard
        heading={
          <Button
            look="plain"
            icon="chevron-up"
            label={monthName(calendar, month)}
            onPress={() => setLastYearShown(null)}
          />
        }
        previous={{
          label: t("dates.earlierYears"),
          disabled: lastYearShown - YEARS_ON_A_PAGE < first.year,
          onPress: () => setLastYearShown(lastYearShown - YEARS_ON_A_PAGE),
        }}
        next={{
          label: t("dates.laterYears"),
          disabled: lastYearShown >= last.year,
          onPress: () => setLastYearShown(lastYearShown + YEARS_ON_A_PAGE),
        }}
      >
        <View style={styles.years}>
          <Chips
            label={t("dates.chooseYear")}
            options={years.filter((year) => year >= first.year && year <= last.year)}
            nameOf={(year) => digits(year)}
            value={month.year}
            onChoose={(year) => show(year, month.month)}
          />
        </View>
      </CalendarCard>
    );
  }

  const other = calendar === "hijri" ? "gregorian" : "hijri";
  const otherMonths = [month.first, month.last]
    .flatMap((day) => dateIn(other, day, reckoning) ?? [])
    .map((parts) => monthName(other, parts));
  const name = monthName(calendar, month);
  return (
    <CalendarCard
      heading={
        <Button
          look="plain"
          icon="chevron-down"
          label={name}
          spokenLabel={t("common.named", { action: t("dates.chooseYear"), name })}
          onPress={() => setLastYearShown(Math.min(last.year, month.year + 4))}
        />
      }
      previous={{
        label: t("dates.previousMonth"),
        disabled: month.first <= min,
        onPress: () => show(month.year, month.month - 1),
      }}
      next={{
        label: t("dates.nextMonth"),
        disabled: month.last >= max,
        onPress: () => show(month.year, month.month + 1),
      }}
    >
      <Text variant="label" color="inkSoft" centered style={styles.otherMonths}>
        {[...new Set(otherMonths)].join(" – ")}
      </Text>
      <MonthGrid
        {...grid}
        month={month}
        lookOf={(day) => ({ disabled: day < min || day > max, ...lookOf(day) })}
      />
      {children}
    </CalendarCard>
  );
}

const styles = StyleSheet.create({
  years: { padding: space.md },
  otherMonths: { paddingBottom: space.sm, paddingHorizontal: space.sm },
});
