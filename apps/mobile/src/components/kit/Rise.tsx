import type { ReactElement } from "react";
import type { ViewProps } from "react-native";
import Animated, { css, cubicBezier, useReducedMotion } from "react-native-reanimated";

import { ENTER_MS, LEAVE_MS, RISE, SETTLE_CURVE } from "@/theme/motion";

type RiseProps = Pick<ViewProps, "style" | "children"> & { motion?: keyof typeof motions };

/** The app's one way of bringing content in and out. It stands still under Reduce Motion. */
export function Rise({ motion = "rise", style, children }: RiseProps): ReactElement {
  const still = useReducedMotion();
  return <Animated.View style={[style, !still && motions[motion]]}>{children}</Animated.View>;
}

const entering = {
  animationDuration: ENTER_MS,
  animationTimingFunction: cubicBezier(...SETTLE_CURVE),
};

const motions = css.create({
  rise: {
    ...entering,
    animationName: css.keyframes({ from: { opacity: 0, transform: [{ translateY: RISE }] } }),
  },
  fade: { ...entering, animationName: css.keyframes({ from: { opacity: 0 } }) },
  leave: {
    animationDuration: LEAVE_MS,
    animationFillMode: "forwards",
    animationName: css.keyframes({ to: { opacity: 0 } }),
  },
});
