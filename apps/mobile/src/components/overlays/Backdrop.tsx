import { use, useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from "react";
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

import { OnTopContext } from "./Plane";

type BackdropProps = {
  label: string;
  onDismiss(): void;
  /** Is told the height that the keyboard leaves. */
  onRoom?(height: number): void;
  children: ReactNode;
};

/** What sheets and dialogs share: the scrim, the focus, and every way of backing out. */
export function Backdrop({ label, onDismiss, onRoom, children }: BackdropProps): ReactElement {
  const styles = useStyles();
  const view = useRef<ViewInstance>(null);
  const dismiss = useEffectEvent(onDismiss);

  const onTop = use(OnTopContext);

  // This does nothing on a phone, where the title takes the focus.
  useEffect(() => view.current?.focus(), []);

  useEffect(() => {
    if (!onTop) return;
    if (Platform.OS === "web") {
      // The page hears the key even when the control that had the focus has gone.
      const onKey = ({ key }: KeyboardEvent): void => void (key === "Escape" && dismiss());
      document.addEventListener("keyup", onKey);
      return () => document.removeEventListener("keyup", onKey);
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onTop]);

  return (
    <View
      ref={view}
      role="dialog"
      aria-label={label}
      tabIndex={-1}
      // Flattened, it would not be the parent that VoiceOver's escape gesture reaches.
      collapsable={false}
      onAccessibilityEscape={onDismiss}
      style={styles.scrim}
    >
      <Pressable
        accessible={false}
        aria-hidden
        tabIndex={-1}
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.front}>
        <View
          onLayout={({ nativeEvent }) => onRoom?.(nativeEvent.layout.height)}
          style={styles.front}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim, flex: 1, outlineStyle: "solid", outlineWidth: 0 },
  front: { flex: 1, justifyContent: "center", pointerEvents: "box-none" },
}));
