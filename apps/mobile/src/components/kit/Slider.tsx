import NativeSlider, {
  type SliderProps as NativeSliderProps,
} from "@react-native-community/slider";
import type { ReactElement } from "react";
import { I18nManager, StyleSheet } from "react-native";

import { TOUCH_TARGET } from "@/theme/scales";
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
  return (
    <Directed rightToLeft={isRTL} style={styles.place}>
      <NativeSlider
        {...rest}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(((rest.value - min) / (max - min)) * 100) || 0}
        aria-valuetext={valueText}
        inverted={isRTL !== rightToLeft}
        maximumTrackTintColor={colors.edge}
        maximumValue={max}
        minimumTrackTintColor={colors.brand}
        minimumValue={min}
        style={styles.slider}
        tapToSeek
        thumbTintColor={colors.brand}
      />
    </Directed>
  );
}

const styles = StyleSheet.create({ place: { flexGrow: 1 }, slider: { height: TOUCH_TARGET } });
