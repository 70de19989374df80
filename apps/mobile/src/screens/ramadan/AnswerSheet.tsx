import type { ReactElement } from "react";

import { YesOrNo } from "@/components/fasts/YesOrNo";
import { Button } from "@/components/kit/Button";
import { useClose } from "@/components/overlays/overlay-store";
import { Sheet } from "@/components/overlays/Sheet";
import { useWording } from "@/lib/i18n/useWording";
import type { Day } from "@/lib/rules/calendar/days";
import { answerOn, type Answer } from "@/lib/rules/fasts/ramadan";
import { useLedger } from "@/lib/store/hooks";

import { useAnswerRamadan } from "./useAnswerRamadan";

export function AnswerSheet({ day }: { day: Day }): ReactElement {
  const { t, bothDates } = useWording();
  const close = useClose();
  const current = useLedger((ledger) => answerOn(ledger, day));
  const record = useAnswerRamadan();

  function answer(value: Answer): void {
    close();
    void record(day, value);
  }

  return (
    <Sheet title={t("ramadan.didYouFast")} subtitle={bothDates(day)}>
      <YesOrNo answer={current} onAnswer={answer} />
      {current !== "unanswered" && (
        <Button
          look="plain"
          label={t("ramadan.clearAnswer")}
          onPress={() => answer("unanswered")}
        />
      )}
    </Sheet>
  );
}
