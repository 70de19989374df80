import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { TextInput, type TextInputInstance, type TextInputProps } from "react-native";

import { useWording } from "@/lib/i18n/useWording";
import { corner, space, TOUCH_TARGET } from "@/theme/scales";
import { MAX_TEXT_SCALE, TYPE_STYLES } from "@/theme/typography";
import { themedStyles, useTheme } from "@/theme/useTheme";

import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { Touch } from "./Touch";

type Labelled = { label: string; hint?: string; error?: string };

function Field({ label, hint, error, children }: Labelled & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="label" color="inkSoft">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="assertive" variant="note" color="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="note" color="inkSoft">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export type TextFieldProps = Labelled & TextInputProps & { ref?: Ref<TextInputInstance> };

export function TextField({
  label,
  hint,
  error,
  placeholder,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, cramped, fontScale, scheme } = useTheme();
  const { rightToLeft } = useWording();
  const [focused, setFocused] = useState(false);
  // A placeholder cannot wrap, so in large text it is written under the field.
  return (
    <Field label={label} hint={hint ?? (cramped ? placeholder : undefined)} error={error}>
      <TextInput
        {...input}
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...{ "aria-invalid": Boolean(error) }}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_TEXT_SCALE / fontScale}
        onBlur={() => setFocused(false)}
        onFocus={() => setFocused(true)}
        placeholder={cramped ? undefined : placeholder}
        placeholderTextColor={colors.inkSoft}
        selectionColor={colors.edge}
        style={[
          styles.box,
          styles.input,
          {
            fontSize: TYPE_STYLES.body.size * fontScale,
            textAlign: rightToLeft ? "right" : "left",
          },
          focused && styles.focused,
          Boolean(error) && styles.wrong,
        ]}
      />
    </Field>
  );
}

type PickerFieldProps = Labelled & {
  icon: IconName;
  value: string;
  detail?: string;
  onPress(): void;
};

/** A field whose value is chosen somewhere else. */
export function PickerField({
  icon,
  value,
  detail,
  onPress,
  ...field
}: PickerFieldProps): ReactElement {
  const styles = useStyles();
  const { t, list } = useWording();
  return (
    <Field {...field}>
      <Touch
        aria-label={t("common.named", {
          action: field.label,
          name: list(detail ? [value, detail] : [value]),
        })}
        onPress={onPress}
        style={[styles.box, Boolean(field.error) && styles.wrong]}
      >
        <Row gap="md">
          <Column fill>
            <Text variant="strong">{value}</Text>
            {detail ? (
              <Text variant="label" color="inkSoft">
                {detail}
              </Text>
            ) : null}
          </Column>
          <Icon name={icon} />
        </Row>
      </Touch>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    backgroundColor: colors.well,
    borderColor: colors.edge,
    borderRadius: corner.row,
    borderWidth: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  input: { color: colors.ink, fontFamily: TYPE_STYLES.body.font, minWidth: 0 },
  focused: {
    borderColor: colors.brand,
    outlineColor: colors.brand,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  wrong: { borderColor: colors.alert, outlineColor: colors.alert },
}));
