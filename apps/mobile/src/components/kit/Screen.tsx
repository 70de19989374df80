import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import type { ReactElement, ReactNode, Ref } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useWording } from "@/lib/i18n/useWording";
import { MAX_CONTENT_WIDTH, space } from "@/theme/scales";
import { themedStyles, useTheme } from "@/theme/useTheme";

import { IconButton } from "./Button";
import { Rise } from "./Rise";
import { Column, Row } from "./Stack";
import { MaxScaleContext, Text } from "./Text";

type ScreenProps = {
  title: string;
  subtitle?: string;
  /** A screen pushed over the tabs. It has a back button, and reaches the bottom edge. */
  pushed?: boolean;
  actions?: ReactNode;
  /** Stays in view under the part that scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
};

/** A deep link can open a screen with nothing behind it. */
function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

function Frame({ pushed, actions, footer, children }: Omit<ScreenProps, "title">): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View
        role="main"
        style={[styles.column, { marginTop: top, marginBottom: pushed ? bottom : 0 }]}
      >
        {pushed && (
          <Row justify="space-between" style={styles.bar}>
            <IconButton icon="arrow-back" color="ink" label={t("common.back")} onPress={goBack} />
            <Row>{actions}</Row>
          </Row>
        )}
        <Rise style={styles.column}>{children}</Rise>
        {footer && (
          <View style={styles.footer}>
            <MaxScaleContext value={1.3}>{footer}</MaxScaleContext>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

function Head({ title, subtitle, pushed, actions, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const sharesLine = useTheme().cramped && !pushed && actions;
  return (
    <Column gap="md" style={!pushed && styles.top}>
      <Column style={styles.titles}>
        <Row wrap justify="space-between">
          <Text
            role="heading"
            aria-level={1}
            variant="title"
            maxScale={sharesLine ? 1.15 : undefined}
          >
            {title}
          </Text>
          {!pushed && <Row>{actions}</Row>}
        </Row>
        {subtitle ? (
          <Text variant="note" color="inkSoft">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

export function Screen(props: ScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <Frame {...props}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Head {...props} />
      </ScrollView>
    </Frame>
  );
}

type ListScreenProps<Item> = ScreenProps & {
  items: readonly Item[];
  keyOf(item: Item): string;
  render(item: Item): ReactElement;
  list?: Partial<FlashListProps<Item>>;
  listRef?: Ref<FlashListRef<Item>>;
};

/** A screen that ends in a list of any length. Only the rows in view are mounted. */
export function ListScreen<Item>({
  items,
  keyOf,
  render,
  list,
  listRef,
  ...head
}: ListScreenProps<Item>): ReactElement {
  const styles = useStyles();
  return (
    <Frame {...head}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item }) => <View style={styles.item}>{render(item)}</View>}
        ListHeaderComponent={<Head {...head} />}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        {...list}
      />
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { backgroundColor: colors.canvas, flex: 1 },
  column: { alignSelf: "center", flex: 1, maxWidth: MAX_CONTENT_WIDTH, width: "100%" },
  bar: { paddingEnd: space.lg, paddingStart: space.sm, paddingVertical: space.xs },
  top: { paddingTop: space.lg },
  titles: { paddingBottom: space.xs, paddingHorizontal: space.xs },
  // The last row can be scrolled clear of a message.
  content: { paddingBottom: 88, paddingHorizontal: space.lg },
  footer: {
    backgroundColor: colors.tray,
    borderColor: colors.rule,
    borderTopWidth: 1,
    paddingBottom: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
  },
  item: { paddingTop: space.sm },
}));
