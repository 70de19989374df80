import type { ReactElement } from "react";

import { Icon } from "@/components/kit/Icon";
import { Column, Row } from "@/components/kit/Stack";
import { Text } from "@/components/kit/Text";
import { Verses } from "@/components/reference/Verses";
import type { Supplication } from "@/lib/content/types";
import { useWording } from "@/lib/i18n/useWording";

export function SupplicationText({ supplication }: { supplication: Supplication }): ReactElement {
  const { language } = useWording();
  const { quran, textAr, transliteration, translation, note } = supplication;
  return (
    <Column gap="md">
      {quran ? (
        <Verses {...quran} />
      ) : (
        <Text variant="sacred" centered>
          {textAr}
        </Text>
      )}
      {language === "en" && (
        <>
          <Text variant="note" color="brand">
            {/* A line does not otherwise end at a hyphen that comes before the sign for ‘ayn. */}
            {transliteration.replaceAll("-‘", "-\u200b‘")}
          </Text>
          <Text>{translation}</Text>
        </>
      )}
      {note && (
        <Row align="flex-start">
          <Icon name="information-circle-outline" size={18} color="inkSoft" />
          <Text variant="caption" color="inkSoft">
            {note[language]}
          </Text>
        </Row>
      )}
    </Column>
  );
}
