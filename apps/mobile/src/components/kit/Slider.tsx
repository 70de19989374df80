import NativeSlider, {
  type SliderProps as NativeSliderProps,
} from "@react-native-community/slider";
import { useRef, type ReactElement } from "react";
import { I18nManager, Platform, StyleSheet, View, type ViewInstance } from "react-native";

import { space, TOUCH_TARGET } from "@/theme/scales";
import { useTheme } from "@/theme/useTheme";

import { Directed } from "./Stack";

type SliderProps = Pick<NativeSliderProps, "step" | "onSlidingStart" | "onSlidingComplete"> & {
  label: string;
  value: number;
  /** The value as it is read out. */
  valueText: string;
  min: number;
  max: number;
  rightToLeft: boolean;
};

export function Slider({
  label,
  valueText,
  min,
  max,
  rightToLeft,
  ...rest
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  // The library follows I18nManager, which lags behind a live change of language.
  const { isRTL } = I18nManager.getConstants();
  const inverted = isRTL !== rightToLeft;
  const { value, step, onSlidingComplete } = rest;
  const view = useRef<ViewInstance>(null);
  const forward = rightToLeft ? -1 : 1;
  const arrows: Record<string, number> = {
    ArrowUp: 1,
    ArrowDown: -1,
    ArrowRight: forward,
    ArrowLeft: -forward,
  };

  function nudge(sign: number): void {
    const moved = value + sign * (step ?? (max - min) / 10);
    onSlidingComplete?.(Math.min(max, Math.max(min, moved)));
  }

  // The library's slider takes no ARIA props on a phone and no keys in a browser, and never
  // completes a change made by a screen reader. This view is the control for all but a finger.
  return (
    <View
      ref={view}
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(((value - min) / (max - min)) * 100) || 0}
      aria-valuetext={valueText}
      tabIndex={0}
      onAccessibilityAction={({ nativeEvent }) =>
        nudge(nativeEvent.actionName === "increment" ? 1 : -1)
      }
      // A browser would move the focus once the drag had begun, and that cancels it.
      onPointerDown={() => view.current?.focus()}
      onKeyDown={(event) => {
        const sign = arrows[event.nativeEvent.key];
        if (!sign) return;
        event.preventDefault();
        nudge(sign);
      }}
      style={styles.place}
    >
      <Directed aria-hidden rightToLeft={isRTL}>
        <NativeSlider
          {...rest}
          inverted={inverted}
          maximumTrackTintColor={colors.edge}
          maximumValue={max}
          minimumTrackTintColor={colors.brand}
          minimumValue={min}
          style={[styles.slider, inverted && Platform.OS === "web" && styles.mirrored]}
          tapToSeek
          thumbTintColor={colors.brand}
        />
      </Directed>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flexGrow: 1, flexShrink: 1, marginHorizontal: space.sm },
  slider: { height: TOUCH_TARGET },
  // In a browser the library inverts the value under the pointer, but not the drawing.
  mirrored: { transform: [{ scaleX: -1 }] },
});
