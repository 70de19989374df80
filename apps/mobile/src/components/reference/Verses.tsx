import type { ReactElement } from "react";

import { Column } from "@/components/kit/Stack";
import { Text } from "@/components/kit/Text";
import type { QuranPassage } from "@/lib/content/types";
import { useWording } from "@/lib/i18n/useWording";
import { easternDigits } from "@/lib/i18n/wording";
import { useTheme } from "@/theme/useTheme";

type VersesProps = Pick<QuranPassage, "sura" | "suraName" | "firstVerse" | "verses"> & {
  opening?: string;
};

/** A passage of the Qur'an, each verse closed by its number, over its sura and verses. */
export function Verses({ sura, suraName, firstVerse, verses, opening }: VersesProps): ReactElement {
  const { t, language } = useWording();
  // A verse's number stays with its last word, unless a line may be too short for both.
  const gap = useTheme().cramped ? " " : "\u00a0";
  const place = {
    name: suraName[language],
    sura,
    first: firstVerse,
    last: firstVerse + verses.length - 1,
  };
  return (
    <Column>
      {opening ? (
        <Text variant="sacred" color="brand" centered>
          {opening}
        </Text>
      ) : null}
      <Text variant="sacred" centered>
        {verses
          .map((verse, index) => `${verse}${gap}﴿${easternDigits(firstVerse + index)}﴾`)
          .join(" ")}
      </Text>
      <Text variant="label" color="inkSoft" centered>
        {t(verses.length > 1 ? "hadith.verses" : "hadith.verse", place)}
      </Text>
    </Column>
  );
}
