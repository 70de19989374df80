import type { ReactElement } from "react";

import { Card } from "@/components/kit/Card";
import { Column } from "@/components/kit/Stack";
import { Text } from "@/components/kit/Text";
import { booksOf, type Difference, type PassageId } from "@/lib/content/articles";
import { useWording } from "@/lib/i18n/useWording";

export function Sources({ passages }: { passages: readonly PassageId[] }): ReactElement | null {
  const { t, list, language } = useWording();
  if (passages.length === 0) return null;
  const books = booksOf(passages).map(
    ({ title, author }) => `${title[language]} (${author[language]})`,
  );
  return (
    <Text variant="caption" color="inkSoft">
      {t("reference.source", { books: list(books) })}
    </Text>
  );
}

/** One question on which the jurists differ, with each view and where it is reported. */
export function Views({ question, views, note }: Difference): ReactElement {
  const { language } = useWording();
  return (
    <Card>
      <Text role="heading" aria-level={3} variant="heading">
        {question[language]}
      </Text>
      {views.map(({ heldBy, text, sources }) => (
        <Card key={text.en} look="well" gap="xs">
          <Text variant="action" color="brand">
            {heldBy[language]}
          </Text>
          <Text>{text[language]}</Text>
          <Sources passages={sources} />
        </Card>
      ))}
      {note && (
        <Column gap="xs">
          <Text variant="note">{note.text[language]}</Text>
          <Sources passages={note.sources} />
        </Column>
      )}
    </Card>
  );
}
