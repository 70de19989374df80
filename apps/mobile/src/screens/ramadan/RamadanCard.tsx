import { router } from "expo-router";
import type { ReactElement } from "react";

import { YesOrNo } from "@/components/fasts/YesOrNo";
import { Button, IconButton } from "@/components/kit/Button";
import { Card } from "@/components/kit/Card";
import { Icon } from "@/components/kit/Icon";
import { Notice } from "@/components/kit/Notice";
import { Column, Row } from "@/components/kit/Stack";
import { Text } from "@/components/kit/Text";
import { absorbSecondTap } from "@/components/overlays/overlay-store";
import { useWording } from "@/lib/i18n/useWording";
import { addDays } from "@/lib/rules/calendar/days";
import { latestRamadan } from "@/lib/rules/calendar/seasons";
import { answerOn, ramadanToReview, setSighting, sightingOf } from "@/lib/rules/fasts/ramadan";
import { fastingRecords } from "@/lib/rules/ledger";
import type { RamadanSighting } from "@/lib/rules/records";
import { changeSettings } from "@/lib/rules/settings";
import { useLedger, useToday } from "@/lib/store/hooks";
import { usePerform } from "@/screens/usePerform";

import { useAnswerRamadan } from "./useAnswerRamadan";
import { useStrayAnswers } from "./useStrayAnswers";

/** What Home says from the eve of Ramadan until it has been reviewed after Eid. */
export function RamadanCard(): ReactElement | null {
  const { t, reckoning } = useWording();
  const today = useToday();
  const records = useLedger(fastingRecords);
  const perform = usePerform();
  const answer = useAnswerRamadan();
  const { moveCalendar } = useStrayAnswers();

  const tomorrow = addDays(today, 1);
  const ramadan = latestRamadan(tomorrow, reckoning);
  if (!ramadan) return null;
  const sighted = (changes: Partial<RamadanSighting>): void => {
    // The card that takes this one's place has the opposite button.
    absorbSecondTap();
    void moveCalendar(setSighting({ ...sightingOf(ramadan), ...changes }), ramadan.year);
  };

  if (ramadan.first === tomorrow) {
    return (
      <Notice
        look="gold"
        icon="moon-outline"
        title={t("ramadan.eveTitle")}
        caption={t("ramadan.eveText")}
      >
        <Button
          grow
          look="outline"
          label={t("ramadan.startedToday")}
          onPress={() => sighted({ start: today })}
        />
      </Notice>
    );
  }

  if (today <= ramadan.last) {
    return (
      <Card look="gold">
        <Row>
          <Icon name="moon" color="goldInk" />
          <Column fill>
            <Text role="heading" aria-level={2} variant="headline">
              {t("notifications.ramadanConfirm")}
            </Text>
          </Column>
          <IconButton
            icon="calendar-outline"
            color="goldInk"
            label={t("ramadan.title")}
            onPress={() => router.push("/ramadan")}
          />
        </Row>
        <YesOrNo answer={answerOn(records, today)} onAnswer={(value) => answer(today, value)} />
        {today === ramadan.first && (
          <Button
            look="plain"
            label={t("ramadan.notStarted")}
            onPress={() => sighted({ start: tomorrow })}
          />
        )}
        {today === ramadan.last && ramadan.length === 30 && (
          <Button
            look="plain"
            label={t("ramadan.eidToday")}
            onPress={() => sighted({ length: 29 })}
          />
        )}
      </Card>
    );
  }

  if (today === addDays(ramadan.last, 1)) {
    return (
      <Notice
        look="gold"
        icon="sparkles-outline"
        title={t("ramadan.eidTitle")}
        caption={t("ramadan.eidText")}
      >
        {ramadan.length === 29 && (
          <Button
            grow
            look="outline"
            label={t("ramadan.stillRamadan")}
            onPress={() => sighted({ length: 30 })}
          />
        )}
      </Notice>
    );
  }

  if (ramadanToReview(records, today) === null) return null;
  const dismiss = (): Promise<unknown> =>
    perform(changeSettings({ reviewedRamadan: ramadan.year }));
  return (
    <Notice
      look="gold"
      icon="moon-outline"
      title={t("ramadan.reviewTitle")}
      caption={t("ramadan.reviewText")}
    >
      <Button
        grow
        label={t("ramadan.review")}
        onPress={() => dismiss().then(() => router.push("/ramadan"))}
      />
      <Button look="plain" label={t("common.notNow")} onPress={dismiss} />
    </Notice>
  );
}
