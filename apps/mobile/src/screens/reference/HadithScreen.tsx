import { Redirect } from "expo-router";
import type { ReactElement } from "react";

import { Card, RowGroup, Section } from "@/components/kit/Card";
import { Notice } from "@/components/kit/Notice";
import { Screen } from "@/components/kit/Screen";
import { PlainRow } from "@/components/kit/SettingRow";
import { Text } from "@/components/kit/Text";
import { sourceOf, STANDING_LOOKS } from "@/components/reference/HadithChip";
import { ReviewNote } from "@/components/reference/ReviewNote";
import { findHadith } from "@/lib/content/hadiths";
import { standingOf } from "@/lib/content/standing";
import type { Grading } from "@/lib/content/types";
import { useWording } from "@/lib/i18n/useWording";

export function HadithScreen({ id }: { id: string }): ReactElement {
  const wording = useWording();
  const { t, language } = wording;
  const hadith = findHadith(id);
  if (!hadith) return <Redirect href="/" />;
  const { gradings, sayingOf } = hadith;
  const standing = standingOf(gradings);

  function ownWords({ grade, verdict, secondHand }: Grading): string {
    const addsSomething = verdict[language] !== t(`hadith.grades.${grade}`);
    return [addsSomething && verdict[language], secondHand && t("hadith.secondHand")]
      .filter(Boolean)
      .join("\n");
  }

  return (
    <Screen
      pushed
      title={sourceOf(hadith, wording)}
      subtitle={t("hadith.narrator", { name: hadith.narrator[language] })}
    >
      <Notice
        {...STANDING_LOOKS[standing]}
        title={t(`hadith.standings.${standing}`)}
        caption={t(`hadith.meanings.${hadith.inSahih ? "inSahih" : standing}`)}
      />
      {sayingOf !== "prophet" && (
        <Notice
          look="gold"
          icon="person-outline"
          title={t(`hadith.sayingOf.${sayingOf}`)}
          caption={t("hadith.notProphets")}
        />
      )}
      <Card>
        <Text variant="sacred" selectable>
          {hadith.text}
        </Text>
        {language === "en" && <Text selectable>{hadith.translation}</Text>}
      </Card>
      {gradings.length > 0 && (
        <Section title={t("hadith.gradings")}>
          <RowGroup>
            {gradings.map((grading, index) => (
              <PlainRow
                key={index}
                label={grading.grader[language]}
                value={t(`hadith.grades.${grading.grade}`)}
                caption={ownWords(grading)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t("hadith.context")}>
        <Card>
          <Text>{hadith.context[language]}</Text>
        </Card>
      </Section>
      <ReviewNote />
    </Screen>
  );
}
