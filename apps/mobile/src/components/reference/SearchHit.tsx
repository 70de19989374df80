import type { ReactElement, ReactNode } from "react";
import { Text as Span } from "react-native";

import { Card } from "@/components/kit/Card";
import { Text } from "@/components/kit/Text";
import { Touch } from "@/components/kit/Touch";
import type { ArticleMatch } from "@/lib/content/search";
import { themedStyles } from "@/theme/useTheme";

const LINES_SHOWN = 2;

/** An article with its matching lines. They are shown whole, since half a ruling can mislead. */
export function SearchHit({
  result,
  onPress,
}: {
  result: ArticleMatch;
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  const marked = (segments: ArticleMatch["title"]): ReactNode =>
    segments.map(({ text, matched }, index) =>
      matched ? (
        <Span key={index} style={styles.match}>
          {text}
        </Span>
      ) : (
        text
      ),
    );

  return (
    <Touch onPress={onPress}>
      <Card gap="sm">
        <Text variant="heading" color="brand">
          {marked(result.title)}
        </Text>
        {result.lines.slice(0, LINES_SHOWN).map(({ part, language, segments }, index) => (
          <Text
            key={index}
            language={language}
            variant={
              language === "ar" && (part === "verse" || part === "hadith") ? "sacred" : "note"
            }
          >
            {marked(segments)}
          </Text>
        ))}
      </Card>
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  match: {
    backgroundColor: colors.goldTint,
    color: colors.goldInk,
    textDecorationLine: "underline",
  },
}));
