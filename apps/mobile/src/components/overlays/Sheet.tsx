import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useState, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View, type ViewProps } from "react-native";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/kit/Button";
import { Column, Row } from "@/components/kit/Stack";
import { Text } from "@/components/kit/Text";
import { useWording } from "@/lib/i18n/useWording";
import { ENTER_MS, SETTLE_CURVE } from "@/theme/motion";
import { corner, MAX_CONTENT_WIDTH, space } from "@/theme/scales";
import { themedStyles } from "@/theme/useTheme";

import { Backdrop } from "./Backdrop";
import { useClose } from "./overlay-store";
import { OverlayTitle } from "./OverlayTitle";
import { useDiscardQuestion } from "./useDiscardQuestion";

const SLIDE = { duration: ENTER_MS, easing: Easing.bezier(...SETTLE_CURVE) };

type SheetProps = {
  title: string;
  subtitle?: string;
  /** It holds something unsaved, so closing asks first. */
  dirty?: boolean;
  /** The sheet is then dragged only by its handle, or it would take the slider's gesture. */
  hasSlider?: boolean;
  children: ReactNode;
};

// The library's own handle and background announce themselves as sliders.
function Handle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

function Background({ style }: Pick<ViewProps, "style">): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function Sheet({ title, subtitle, dirty, hasSlider, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  const { top, bottom } = useSafeAreaInsets();
  const close = useClose();
  const mayDiscard = useDiscardQuestion();
  const [room, setRoom] = useState(useWindowDimensions().height);

  async function dismiss(): Promise<void> {
    if (!dirty || (await mayDiscard())) close();
  }

  return (
    <Backdrop label={title} onDismiss={dismiss} onRoom={setRoom}>
      <BottomSheet
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        animationConfigs={SLIDE}
        backgroundComponent={Background}
        enableContentPanningGesture={!hasSlider}
        // No bounce, and so no spare edge below the screen for a browser to scroll into view.
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enablePanDownToClose={!dirty}
        handleComponent={Handle}
        // When the keyboard takes its room, the library moves a sheet anywhere but to the very top.
        maxDynamicContentSize={room - top - space.lg}
        onClose={close}
        topInset={top}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Column gap="lg" style={[styles.content, { paddingBottom: bottom + space.lg }]}>
            <Row>
              <Column fill>
                <OverlayTitle>{title}</OverlayTitle>
                {subtitle ? (
                  <Text variant="note" color="inkSoft">
                    {subtitle}
                  </Text>
                ) : null}
              </Column>
              <IconButton
                icon="close"
                color="inkSoft"
                label={t("common.close")}
                onPress={dismiss}
              />
            </Row>
            {children}
          </Column>
        </BottomSheetScrollView>
      </BottomSheet>
    </Backdrop>
  );
}

const useStyles = themedStyles((colors) => ({
  handle: {
    alignSelf: "center",
    backgroundColor: colors.rule,
    borderRadius: corner.pill,
    height: 5,
    marginVertical: space.sm,
    width: 40,
  },
  background: {
    backgroundColor: colors.paper,
    borderTopEndRadius: corner.sheet,
    borderTopStartRadius: corner.sheet,
  },
  content: {
    alignSelf: "center",
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: space.lg,
    width: "100%",
  },
}));
