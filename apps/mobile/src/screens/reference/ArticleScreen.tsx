import { Redirect } from "expo-router";
import type { ReactElement } from "react";

import { Card, Section } from "@/components/kit/Card";
import { Screen } from "@/components/kit/Screen";
import { Text } from "@/components/kit/Text";
import { HadithChip } from "@/components/reference/HadithChip";
import { ReviewNote } from "@/components/reference/ReviewNote";
import { Verses } from "@/components/reference/Verses";
import { Sources, Views } from "@/components/reference/Views";
import { findArticle, findVerse, viewsNotice, type Evidence } from "@/lib/content/articles";
import { findHadith } from "@/lib/content/hadiths";
import { useWording } from "@/lib/i18n/useWording";

function EvidenceCard({ kind, id, shows }: Evidence): ReactElement {
  const { language } = useWording();
  const verse = kind === "verse" && findVerse(id);
  const hadith = kind === "hadith" && findHadith(id);
  return (
    <Card>
      {verse && <Verses {...verse} firstVerse={verse.number} verses={[verse.text]} />}
      {verse && language === "en" && (
        <Text variant="note" color="inkSoft">
          {verse.translation}
        </Text>
      )}
      <Text>{shows[language]}</Text>
      {hadith && <HadithChip hadith={hadith} />}
    </Card>
  );
}

export function ArticleScreen({ id }: { id: string }): ReactElement {
  const { t, language } = useWording();
  const article = findArticle(id);
  if (!article) return <Redirect href="/reference" />;

  return (
    <Screen pushed title={article.title[language]}>
      <Card look="brand" gap="xs">
        <Text role="heading" aria-level={2} variant="label" color="brand">
          {t("reference.answer")}
        </Text>
        <Text>{article.answer[language]}</Text>
      </Card>
      <Card>
        {article.body.map((paragraph) => (
          <Text key={paragraph.en}>{paragraph[language]}</Text>
        ))}
        <Sources passages={article.sources} />
      </Card>
      <Section title={t("reference.evidence")}>
        {article.evidence.map((evidence) => (
          <EvidenceCard key={evidence.id} {...evidence} />
        ))}
      </Section>
      {article.differences.length > 0 && (
        <Section title={t("reference.differences")}>
          <Text variant="note" color="inkSoft">
            {viewsNotice[language]}
          </Text>
          {article.differences.map((difference) => (
            <Views key={difference.question.en} {...difference} />
          ))}
        </Section>
      )}
      <ReviewNote />
    </Screen>
  );
}
