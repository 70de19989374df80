import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Button } from "@/components/kit/Button";
import { RowGroup } from "@/components/kit/Card";
import { PlainRow } from "@/components/kit/SettingRow";
import { Column, Row } from "@/components/kit/Stack";
import { Text } from "@/components/kit/Text";
import { LanguageChoice } from "@/components/settings/LanguageChoice";
import { AppMark } from "@/components/shell/AppMark";
import { useWording } from "@/lib/i18n/useWording";
import { changeSettings } from "@/lib/rules/settings";
import { useRuntime } from "@/lib/store/hooks";
import { useRestore } from "@/screens/settings/useRestore";
import { MAX_CONTENT_WIDTH, space } from "@/theme/scales";

export function WelcomeScreen(): ReactElement {
  const { t } = useWording();
  const { store, reminders } = useRuntime();
  const restore = useRestore();
  const begin = (): void => void store.act(changeSettings({ onboarded: true }));

  return (
    <SafeAreaView role="main" style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <LanguageChoice onChoose={(language) => store.act(changeSettings({ language }))} />
        <Column gap="xl" justify="center" style={styles.middle}>
          <Column gap="sm">
            <AppMark />
            <Text role="heading" aria-level={1} variant="title" centered>
              {t("common.appName")}
            </Text>
            <Text color="inkSoft" centered>
              {t("welcome.tagline")}
            </Text>
          </Column>
          <RowGroup>
            <PlainRow
              icon="lock-closed-outline"
              label={t("welcome.privateTitle")}
              caption={t("welcome.privateText")}
            />
            <PlainRow
              icon="notifications-outline"
              label={t("welcome.remindTitle")}
              caption={t("welcome.remindText")}
            />
          </RowGroup>
        </Column>
        <Column gap="sm">
          <Button
            label={t("permission.allow")}
            onPress={() => reminders.askPermission().then(begin)}
          />
          <Row wrap>
            <Button grow look="plain" label={t("welcome.skip")} onPress={begin} />
            <Button grow look="plain" label={t("backup.restore")} onPress={restore} />
          </Row>
        </Column>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { alignSelf: "center", flex: 1, maxWidth: MAX_CONTENT_WIDTH, width: "100%" },
  content: { flexGrow: 1, gap: space.xl, padding: space.lg },
  middle: { flexGrow: 1 },
});
