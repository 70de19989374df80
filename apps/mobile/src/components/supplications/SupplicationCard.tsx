import type { ReactElement } from "react";

import { IconButton } from "@/components/kit/Button";
import { Card } from "@/components/kit/Card";
import { Icon } from "@/components/kit/Icon";
import { Progress } from "@/components/kit/Progress";
import { Column, Row } from "@/components/kit/Stack";
import { Text } from "@/components/kit/Text";
import { Touch } from "@/components/kit/Touch";
import { HadithChip } from "@/components/reference/HadithChip";
import { findHadith } from "@/lib/content/hadiths";
import type { Supplication } from "@/lib/content/types";
import { useWording } from "@/lib/i18n/useWording";
import { corner, space } from "@/theme/scales";
import { themedStyles, useTheme } from "@/theme/useTheme";

import { SupplicationText } from "./SupplicationText";

type SupplicationCardProps = {
  supplication: Supplication;
  count: number;
  playing: boolean;
  onCount(step: 1 | -1): void;
  onPlay(): void;
};

export function SupplicationCard({
  supplication,
  count,
  playing,
  onCount,
  onPlay,
}: SupplicationCardProps): ReactElement {
  const styles = useStyles();
  const { cramped } = useTheme();
  const { t, language } = useWording();
  const { target } = supplication;
  const name = supplication.title[language];
  const hadith = findHadith(supplication.hadithId);
  const done = count >= target;

  return (
    <Card role="group" aria-label={name} gap="none" style={[styles.card, done && styles.done]}>
      <Touch
        accessibilityHint={t("supplications.subtitle")}
        onPress={() => onCount(1)}
        style={styles.tapArea}
        pressedStyle={styles.pressed}
      >
        <Row wrap={cramped} justify="space-between">
          <Text variant="heading">{name}</Text>
          <Row gap="xs" style={[styles.badge, done && styles.badgeDone]}>
            {done && <Icon name="checkmark" size={16} color="onBrand" />}
            <Text variant="label" color={done ? "onBrand" : "brand"}>
              {done ? t("common.done") : t("supplications.times", { count: target })}
            </Text>
          </Row>
        </Row>
        <SupplicationText supplication={supplication} />
        <Progress label={name} done={count} total={target} />
      </Touch>
      <Row wrap gap="xs" justify="flex-end" style={styles.foot}>
        <Column fill style={cramped && styles.wholeLine}>
          {hadith && <HadithChip hadith={hadith} />}
        </Column>
        <IconButton
          icon="arrow-undo-outline"
          color="inkSoft"
          label={t("common.named", { action: t("supplications.takeBack"), name })}
          disabled={count === 0}
          onPress={() => onCount(-1)}
        />
        <IconButton
          look={playing ? "solid" : "soft"}
          icon={playing ? "pause" : "play"}
          label={t("common.named", { action: t(playing ? "player.pause" : "player.play"), name })}
          onPress={onPlay}
        />
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { marginTop: space.xs, overflow: "hidden", padding: 0 },
  done: { borderColor: colors.brand },
  tapArea: { gap: space.md, padding: space.lg, paddingBottom: space.sm },
  pressed: { backgroundColor: colors.well },
  badge: {
    backgroundColor: colors.brandTint,
    borderRadius: corner.pill,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  badgeDone: { backgroundColor: colors.brand },
  foot: { paddingBottom: space.md, paddingHorizontal: space.md },
  wholeLine: { minWidth: "100%" },
}));
