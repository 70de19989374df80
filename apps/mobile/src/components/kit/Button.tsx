import type { ReactElement } from "react";

import type { ColorName } from "@/theme/colors";
import { corner, space } from "@/theme/scales";
import { themedStyles, useTheme } from "@/theme/useTheme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touch } from "./Touch";

const INK = {
  solid: "onBrand",
  soft: "brand",
  outline: "brand",
  plain: "brand",
  danger: "alert",
} satisfies Record<string, ColorName>;

const ONE_CRAMPED_LINE = 13;

type ButtonProps = {
  label: string;
  onPress(): void;
  look?: keyof typeof INK;
  icon?: IconName;
  /** Where the label alone does not say what the button acts on. */
  spokenLabel?: string;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
};

export function Button({
  label,
  look = "solid",
  icon,
  spokenLabel,
  grow,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  // A label that wraps would strand the icon at the edge. A plain button has no other mark.
  const wordsOnly = useTheme().cramped && look !== "plain" && label.length > ONE_CRAMPED_LINE;
  return (
    <Touch
      {...rest}
      aria-label={spokenLabel ?? label}
      style={[styles.button, styles[look], grow && styles.grow]}
      pressedStyle={look === "solid" ? styles.solidDown : undefined}
    >
      {icon && !wordsOnly && <Icon name={icon} size={19} color={INK[look]} />}
      <Text variant="action" color={INK[look]} centered>
        {label}
      </Text>
    </Touch>
  );
}

type IconButtonProps = Pick<ButtonProps, "label" | "onPress" | "look" | "disabled"> & {
  icon: IconName;
  color?: ColorName;
};

export function IconButton({
  label,
  look = "plain",
  icon,
  color,
  ...rest
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touch {...rest} aria-label={label} style={[styles[look], styles.round]}>
      <Icon name={icon} color={color ?? INK[look]} />
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    alignItems: "center",
    borderRadius: corner.row,
    flexDirection: "row",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  round: { alignItems: "center", borderRadius: corner.pill },
  grow: { flexGrow: 1 },
  solid: { backgroundColor: colors.brand },
  solidDown: { backgroundColor: colors.brandDown },
  soft: { backgroundColor: colors.brandTint },
  outline: { backgroundColor: colors.paper, borderColor: colors.rule, borderWidth: 1 },
  plain: {},
  danger: { backgroundColor: colors.alertTint },
}));
