import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Linking } from "react-native";

import { Card, RowGroup, Section } from "@/components/kit/Card";
import { Screen } from "@/components/kit/Screen";
import { LinkRow, PlainRow } from "@/components/kit/SettingRow";
import { Text } from "@/components/kit/Text";
import { AppMark } from "@/components/shell/AppMark";
import { RECITATION_LICENCE_URL, TANZIL_NOTICE, TANZIL_URL } from "@/lib/content/notices";
import { useWording } from "@/lib/i18n/useWording";

/** The phone's browser opens the address. Wafa itself never goes online. */
function AddressRow({ url }: { url: string }): ReactElement {
  return (
    <LinkRow
      icon="open-outline"
      label={url.replace(/^https:\/\/|\/$/g, "")}
      onPress={() => Linking.openURL(url)}
    />
  );
}

export function AboutScreen(): ReactElement {
  const { t } = useWording();
  return (
    <Screen
      pushed
      title={t("about.title")}
      subtitle={t("about.version", { version: Constants.expoConfig?.version ?? "" })}
    >
      <Card look="hero">
        <AppMark />
        <Text centered>{t("about.meaning")}</Text>
      </Card>
      <RowGroup>
        <PlainRow
          icon="lock-closed-outline"
          label={t("welcome.privateTitle")}
          caption={t("about.privacy")}
        />
        <PlainRow
          icon="school-outline"
          label={t("about.reviewTitle")}
          caption={t("about.reviewText")}
        />
      </RowGroup>
      <Section title={t("about.credits")}>
        <RowGroup>
          <PlainRow label={t("about.recitationTitle")} caption={t("about.recitationText")} />
          <AddressRow url={RECITATION_LICENCE_URL} />
        </RowGroup>
        <RowGroup>
          {(["supplications", "narrations", "fonts"] as const).map((name) => (
            <PlainRow key={name} label={t(`about.${name}Title`)} caption={t(`about.${name}Text`)} />
          ))}
        </RowGroup>
        <RowGroup>
          <PlainRow label={t("about.quranTitle")} caption={t("about.quranText")}>
            <Text variant="caption" color="inkSoft" language="en">
              {TANZIL_NOTICE}
            </Text>
          </PlainRow>
          <AddressRow url={TANZIL_URL} />
        </RowGroup>
      </Section>
    </Screen>
  );
}
