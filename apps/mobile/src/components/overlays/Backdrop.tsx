import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from "react";
import {
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type ViewInstance,
} from "react-native";

import { themedStyles } from "@/theme/useTheme";

type BackdropProps = { label: string; onDismiss(): void; children: ReactNode };

/** What sheets and dialogs share: the scrim, the focus, and every way of backing out. */
export function Backdrop({ label, onDismiss, children }: BackdropProps): ReactElement {
  const styles = useStyles();
  const view = useRef<ViewInstance>(null);
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    view.current?.focus();
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View
      ref={view}
      role="dialog"
      aria-label={label}
      tabIndex={-1}
      onAccessibilityEscape={onDismiss}
      onKeyDown={({ nativeEvent }) => nativeEvent.key === "Escape" && onDismiss()}
      style={styles.scrim}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView behavior="padding" style={styles.front}>
        <View style={styles.front}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim, flex: 1, outlineStyle: "solid", outlineWidth: 0 },
  front: { flex: 1, justifyContent: "center", pointerEvents: "box-none" },
}));
