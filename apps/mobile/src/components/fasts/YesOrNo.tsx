import type { ReactElement } from "react";

import { Button } from "@/components/kit/Button";
import { Column, Row } from "@/components/kit/Stack";
import { Text } from "@/components/kit/Text";
import { useWording } from "@/lib/i18n/useWording";
import type { Answer } from "@/lib/rules/fasts/ramadan";

const CHOICES = [
  ["fasted", "common.yes"],
  ["missed", "common.no"],
] as const;

/** The answer to "Did you fast?", and what it has led to. */
export function YesOrNo({
  answer,
  onAnswer,
}: {
  answer: Answer;
  onAnswer(answer: Answer): void;
}): ReactElement {
  const { t } = useWording();
  return (
    <Column gap="sm">
      <Row>
        {CHOICES.map(([choice, label]) => (
          <Column key={choice} fill>
            <Button
              look={choice === answer ? "solid" : "outline"}
              icon={choice === answer ? "checkmark" : undefined}
              label={t(label)}
              onPress={() => onAnswer(choice)}
            />
          </Column>
        ))}
      </Row>
      {answer !== "unanswered" && (
        <Text variant="note" color="inkSoft">
          {t(`ramadan.outcome.${answer}`)}
        </Text>
      )}
    </Column>
  );
}
