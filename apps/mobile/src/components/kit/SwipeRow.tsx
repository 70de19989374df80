import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { I18nManager, Platform } from "react-native";
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { useWording } from "@/lib/i18n/useWording";
import { corner, space } from "@/theme/scales";
import { themedStyles } from "@/theme/useTheme";

import { Icon, type IconName } from "./Icon";
import type { RowAction } from "./RecordRow";
import { Column, Directed } from "./Stack";
import { Text } from "./Text";

const PANEL_WIDTH = 112;
const THRESHOLD = 80;

export type SwipeAction = RowAction & { icon: IconName; danger?: boolean };

type SwipeRowProps = {
  /** Runs when the row is swiped along the line of reading. */
  forward: SwipeAction;
  backward: SwipeAction;
  children: ReactNode;
};

/** A browser ends a drag of the mouse with a click, which must not press the row. */
function dropClickAfterDrag(): void {
  if (Platform.OS !== "web") return;
  const drag = new AbortController();
  const options = { capture: true, signal: drag.signal };
  document.addEventListener("click", (click) => click.stopPropagation(), options);
  document.addEventListener("pointerup", () => setTimeout(() => drag.abort()), options);
  document.addEventListener("pointerdown", () => drag.abort(), options);
}

export function SwipeRow({ forward, backward, children }: SwipeRowProps): ReactElement {
  const styles = useStyles();
  const { rightToLeft } = useWording();
  const swipeable = useRef<SwipeableMethods>(null);
  // Most rows are never swiped, so what lies under one is drawn only once it is.
  const [dragged, setDragged] = useState(false);
  const [left, right] = rightToLeft ? [backward, forward] : [forward, backward];

  const panel = ({ icon, label, danger }: SwipeAction): ReactElement => (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[styles.panel, danger && styles.danger]}
    >
      {dragged && (
        <>
          <Icon name={icon} color={danger ? "alert" : "onBrand"} />
          <Text variant="label" color={danger ? "alert" : "onBrand"} maxScale={1.2} centered>
            {label}
          </Text>
        </>
      )}
    </Column>
  );

  return (
    // The library lays itself out by I18nManager, which lags behind a live change of language.
    <Directed rightToLeft={I18nManager.getConstants().isRTL}>
      <Swipeable
        ref={swipeable}
        leftThreshold={THRESHOLD}
        rightThreshold={THRESHOLD}
        overshootFriction={8}
        renderLeftActions={() => panel(left)}
        renderRightActions={() => panel(right)}
        onSwipeableOpenStartDrag={() => {
          setDragged(true);
          dropClickAfterDrag();
        }}
        onSwipeableWillOpen={(direction) => {
          swipeable.current?.close();
          (direction === SwipeDirection.RIGHT ? left : right).run();
        }}
      >
        <Directed rightToLeft={rightToLeft}>{children}</Directed>
      </Swipeable>
    </Directed>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    backgroundColor: colors.brand,
    borderRadius: corner.row,
    margin: 1,
    padding: space.xs,
    width: PANEL_WIDTH,
  },
  danger: { backgroundColor: colors.alertTint },
}));
