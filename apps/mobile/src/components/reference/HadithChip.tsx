import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/kit/Icon";
import { Column } from "@/components/kit/Stack";
import { Text } from "@/components/kit/Text";
import { Touch } from "@/components/kit/Touch";
import { standingOf } from "@/lib/content/standing";
import type { Hadith, Standing } from "@/lib/content/types";
import { useWording } from "@/lib/i18n/useWording";
import type { Wording } from "@/lib/i18n/wording";
import { corner, space } from "@/theme/scales";
import { themedStyles } from "@/theme/useTheme";

export const STANDING_LOOKS: Record<Standing, { icon: IconName; look: "brand" | "gold" }> = {
  sound: { icon: "shield-checkmark-outline", look: "brand" },
  good: { icon: "shield-checkmark-outline", look: "brand" },
  disputed: { icon: "git-compare-outline", look: "gold" },
  weak: { icon: "alert-circle-outline", look: "gold" },
  ungraded: { icon: "help-circle-outline", look: "gold" },
};

export function sourceOf({ collection, number }: Hadith, { language, digits }: Wording): string {
  return number ? `${collection[language]} ${digits(number)}` : collection[language];
}

/** A narration's source and what its graders come to. It opens the narration. */
export function HadithChip({ hadith }: { hadith: Hadith }): ReactElement {
  const styles = useStyles();
  const wording = useWording();
  const { t, list } = wording;
  const standing = standingOf(hadith.gradings);
  const { icon, look } = STANDING_LOOKS[standing];
  const ink = look === "gold" ? "goldInk" : "brand";
  const source = sourceOf(hadith, wording);
  const verdict = [t(`hadith.standings.${standing}`)];
  if (hadith.sayingOf !== "prophet") verdict.push(t(`hadith.sayingOf.${hadith.sayingOf}`));

  return (
    <Touch
      aria-label={list([source, ...verdict])}
      onPress={() => router.push({ pathname: "/hadith/[id]", params: { id: hadith.id } })}
      style={styles.target}
    >
      <View style={[styles.chip, styles[look]]}>
        <Icon name={icon} size={18} color={ink} />
        <Column style={styles.words}>
          <Text variant="label" color={ink}>
            {list(verdict)}
          </Text>
          <Text variant="caption" color={ink}>
            {source}
          </Text>
        </Column>
      </View>
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { alignSelf: "flex-start", maxWidth: "100%" },
  chip: {
    alignItems: "center",
    borderRadius: corner.group,
    flexDirection: "row",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  words: { flexShrink: 1 },
  brand: { backgroundColor: colors.brandTint },
  gold: { backgroundColor: colors.goldTint, borderColor: colors.gold, borderWidth: 1 },
}));
