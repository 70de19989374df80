import { useDeferredValue, type ReactElement } from "react";

import { Progress } from "@/components/kit/Progress";
import { Column } from "@/components/kit/Stack";
import { Text } from "@/components/kit/Text";
import { useWording } from "@/lib/i18n/useWording";
import { finishDate, madeUpOn, trackedTotal } from "@/lib/rules/prayers/progress";
import { useLedger, useToday } from "@/lib/store/hooks";

/** Today's share of the daily goal, and the day on which that pace finishes. */
export function GoalProgress({ goal }: { goal: number }): ReactElement {
  const { t, date } = useWording();
  const today = useToday();
  // The prayer that was tapped is drawn first.
  const { done, pending } = useDeferredValue(
    useLedger((ledger, day) => ({
      done: madeUpOn(ledger, day),
      pending: trackedTotal(ledger, "pending"),
    })),
  );
  return (
    <Column gap="xs">
      <Progress named label={t("progress.todaysGoal")} done={done} total={goal} />
      {pending > 0 && (
        <Text variant="note" color="inkSoft">
          {t("progress.finish", { date: date(finishDate(pending, goal, done, today)) })}
        </Text>
      )}
    </Column>
  );
}
