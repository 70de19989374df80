import type { ReactElement } from "react";

import { Button } from "@/components/kit/Button";
import { Card } from "@/components/kit/Card";
import { Column, Row } from "@/components/kit/Stack";
import { Text } from "@/components/kit/Text";
import { useOverlays } from "@/components/overlays/overlay-store";
import { PrayerCell } from "@/components/prayers/PrayerCell";
import { useWording } from "@/lib/i18n/useWording";
import { oldestPendingFast } from "@/lib/rules/fasts/overview";
import { trackedPrayers } from "@/lib/rules/prayers/counts";
import { trackedTotal } from "@/lib/rules/prayers/progress";
import { DAILY_PRAYERS } from "@/lib/rules/records";
import { useLedger } from "@/lib/store/hooks";
import { useFastActions } from "@/screens/fasts/useFastActions";
import { GoalProgress } from "@/screens/prayers/GoalProgress";
import { GoalSheet } from "@/screens/prayers/GoalSheet";
import { usePrayerActions } from "@/screens/prayers/usePrayerActions";
import { useTheme } from "@/theme/useTheme";

/** Fewer prayers than this are soon made up, and need no plan. */
const WORTH_A_PLAN = 25;
const FIVE_CELLS_WIDTH = 360;

/** What is owed of each prayer, and the ways to make up with one tap. */
export function MakeUpCard(): ReactElement {
  const { t } = useWording();
  const { open } = useOverlays();
  const { width, textScale } = useTheme();
  const settings = useLedger((ledger) => ledger.settings);
  const prayerTotals = useLedger((ledger) => ledger.prayerTotals);
  const debts = useLedger(({ fastDebts }) => fastDebts);
  const { makeUp } = usePrayerActions();
  const { setStatus } = useFastActions();

  const prayers = trackedPrayers(settings);
  const pending = trackedTotal({ settings, prayerTotals }, "pending");
  const dayOwed = DAILY_PRAYERS.every((prayer) => prayerTotals[prayer].pending > 0);
  const fast = oldestPendingFast(debts);

  return (
    <Card>
      <Column>
        <Text role="heading" aria-level={2} variant="heading">
          {t("home.makeUps")}
        </Text>
        {pending > 0 && (
          <Text variant="note" color="inkSoft">
            {t("home.tapToMakeUp")}
          </Text>
        )}
      </Column>
      <Row wrap gap="xs" align="stretch">
        {prayers.map((prayer) => (
          <PrayerCell
            key={prayer}
            prayer={prayer}
            pending={prayerTotals[prayer].pending}
            thirds={settings.witr || width / textScale < FIVE_CELLS_WIDTH}
            onMakeUp={makeUp}
          />
        ))}
      </Row>
      {(dayOwed || fast) && (
        <Row wrap>
          {dayOwed && (
            <Button
              grow
              icon="checkmark-done"
              label={t("home.madeUpDay")}
              onPress={() => makeUp(prayers)}
            />
          )}
          {fast && (
            <Button
              grow
              icon="moon-outline"
              look={dayOwed ? "soft" : "solid"}
              label={t("home.madeUpFast")}
              onPress={() => setStatus(fast, "madeUp")}
            />
          )}
        </Row>
      )}
      {pending > 0 && settings.dailyGoal !== null && <GoalProgress goal={settings.dailyGoal} />}
      {pending >= WORTH_A_PLAN && settings.dailyGoal === null && (
        <Button
          look="plain"
          icon="flag-outline"
          label={t("progress.setGoal")}
          onPress={() => open(<GoalSheet current={null} />)}
        />
      )}
    </Card>
  );
}
