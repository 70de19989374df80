import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { corner, space } from "@/theme/scales";
import { themedStyles } from "@/theme/useTheme";

import { Icon } from "./Icon";
import { Touch } from "./Touch";

type TickProps = { label: string; checked: boolean; onPress(): void; children?: ReactNode };

/** A round tick box. Whatever it holds is drawn beside it and can be pressed too. */
export function Tick({ label, checked, onPress, children }: TickProps): ReactElement {
  const styles = useStyles();
  return (
    <Touch
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.ring, checked && styles.filled]}>
        {checked && <Icon name="checkmark" size={19} color="onBrand" />}
      </View>
      {children}
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { alignItems: "center", flexDirection: "row", gap: space.md },
  ring: {
    alignItems: "center",
    borderColor: colors.brand,
    borderRadius: corner.pill,
    borderWidth: 1.5,
    height: 30,
    justifyContent: "center",
    width: 30,
  },
  filled: { backgroundColor: colors.brand },
}));
