import { router } from "expo-router";
import type { ReactElement } from "react";

import { RowGroup } from "@/components/kit/Card";
import { LinkRow } from "@/components/kit/SettingRow";
import { useWording } from "@/lib/i18n/useWording";

/** Says who wrote the text on the screen, and leads to its sources. */
export function ReviewNote(): ReactElement {
  const { t } = useWording();
  return (
    <RowGroup>
      <LinkRow
        icon="school-outline"
        label={t("about.reviewTitle")}
        caption={t("about.reviewText")}
        onPress={() => router.push("/about")}
      />
    </RowGroup>
  );
}
