import { useDeferredValue, useEffect, useState, type ReactElement } from "react";
import { Platform, Text as NativeText, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { IconButton } from "@/components/kit/Button";
import { Rise } from "@/components/kit/Rise";
import { Column, Row } from "@/components/kit/Stack";
import { Text } from "@/components/kit/Text";
import { Touch } from "@/components/kit/Touch";
import { useWording } from "@/lib/i18n/useWording";
import { corner, MAX_CONTENT_WIDTH, shadow, space } from "@/theme/scales";
import { themedStyles, useTheme } from "@/theme/useTheme";

import { timeToRead } from "./message-time";
import { useOverlays, type Message } from "./overlay-store";

function Bar({ message }: { message: Message }): ReactElement {
  const styles = useStyles();
  const stacked = useTheme().cramped && message.undo !== undefined;
  const { t } = useWording();
  const { say } = useOverlays();
  const [focused, setFocused] = useState<Message | null>(null);

  useEffect(() => {
    if (focused === message) return;
    const timer = timeToRead(message).then((time) =>
      time === null ? undefined : setTimeout(() => say(null), time),
    );
    return () => void timer.then(clearTimeout);
  }, [message, focused, say]);

  function undo(): void {
    say(null);
    message.undo?.();
  }

  return (
    <Rise style={[styles.bar, message.problem && styles.problem, stacked && styles.stacked]}>
      <Column fill={!stacked} justify="center" style={styles.text}>
        <Text variant="action" color="canvas">
          {message.text}
        </Text>
        {message.detail ? (
          <Text variant="note" color="canvas">
            {message.detail}
          </Text>
        ) : null}
      </Column>
      <Row
        gap="none"
        justify="flex-end"
        onFocus={() => setFocused(message)}
        onBlur={() => setFocused(null)}
      >
        {message.undo && (
          <Touch onPress={undo} style={styles.undo}>
            <Text variant="heading" color="canvas">
              {t("common.undo")}
            </Text>
          </Touch>
        )}
        <IconButton
          icon="close"
          color="canvas"
          label={t("common.dismiss")}
          onPress={() => say(null)}
        />
      </Row>
    </Rise>
  );
}

/** The latest message, with its Undo. It stays for as long as it has the keyboard's focus. */
export function MessageBar({ atTop }: { atTop: boolean }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message: latest, announcement, bottomBars } = useStore(useOverlays().state);
  // The count that was tapped is drawn first, and its message just after.
  const message = useDeferredValue(latest);
  return (
    <View
      role="status"
      style={[styles.place, atTop ? { top: insets.top } : { bottom: bottomBars || insets.bottom }]}
    >
      {latest && message && <Bar message={message} />}
      {/* A browser has no call for announcing, and reads what appears in a status region. */}
      {Platform.OS === "web" && <NativeText style={styles.unseen}>{announcement}</NativeText>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    alignItems: "center",
    end: 0,
    padding: space.sm,
    pointerEvents: "box-none",
    position: "absolute",
    start: 0,
  },
  bar: {
    backgroundColor: colors.ink,
    borderRadius: corner.group,
    boxShadow: shadow.raised,
    flexDirection: "row",
    maxWidth: MAX_CONTENT_WIDTH,
    width: "100%",
  },
  problem: { backgroundColor: colors.alert },
  stacked: { flexDirection: "column", paddingEnd: space.xs, paddingVertical: space.xs },
  text: { paddingEnd: space.xs, paddingStart: space.lg, paddingVertical: space.sm },
  undo: { paddingHorizontal: space.sm },
  unseen: { height: 1, opacity: 0, overflow: "hidden", position: "absolute", width: 1 },
}));
