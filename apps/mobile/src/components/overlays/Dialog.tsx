import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Rise } from "@/components/kit/Rise";
import { Column } from "@/components/kit/Stack";
import { Text } from "@/components/kit/Text";
import { corner, shadow, space } from "@/theme/scales";
import { themedStyles } from "@/theme/useTheme";

import { Backdrop } from "./Backdrop";
import { useClose } from "./overlay-store";
import { OverlayTitle } from "./OverlayTitle";

type DialogProps = {
  title: string;
  text?: string;
  /** For work that must not be left half done. */
  locked?: boolean;
  children: ReactNode;
};

export function Dialog({ title, text, locked, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const close = useClose();
  return (
    <Backdrop label={title} onDismiss={() => locked || close()}>
      <Rise style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled">
          <View style={styles.content}>
            <Column gap="xs">
              <OverlayTitle>{title}</OverlayTitle>
              {text ? <Text color="inkSoft">{text}</Text> : null}
            </Column>
            {children}
          </View>
        </ScrollView>
      </Rise>
    </Backdrop>
  );
}

const useStyles = themedStyles((colors) => ({
  dialog: {
    alignSelf: "center",
    backgroundColor: colors.paper,
    borderColor: colors.rule,
    borderRadius: corner.sheet,
    borderWidth: 1,
    boxShadow: shadow.raised,
    maxHeight: "84%",
    maxWidth: 400,
    width: "92%",
  },
  content: { gap: space.lg, padding: 20 },
}));
