import type { ReactElement, ReactNode } from "react";

import { useWording } from "@/lib/i18n/useWording";
import { corner, space } from "@/theme/scales";
import { themedStyles, useTheme } from "@/theme/useTheme";

import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { Touch } from "./Touch";

export type RowAction = { label: string; run(): void };

type RecordRowProps = {
  title: string;
  captions: readonly { icon: IconName; text: string }[];
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
  /** Offered to screen readers on a row that can be pressed. */
  actions?: readonly RowAction[];
};

/** One record in a list: a tick or icon, a title with captions, and what can be done to it. */
export function RecordRow({
  title,
  captions,
  leading,
  trailing,
  onPress,
  actions,
}: RecordRowProps): ReactElement {
  const styles = useStyles();
  const { cramped } = useTheme();
  const { list } = useWording();
  const text = (
    <>
      <Text variant="strong">{title}</Text>
      <Row wrap gap="md" lineGap="none">
        {captions.map((caption) => (
          <Row key={caption.icon} gap="xs">
            {!cramped && <Icon name={caption.icon} size={14} color="inkSoft" />}
            <Text variant="label" color="inkSoft">
              {caption.text}
            </Text>
          </Row>
        ))}
      </Row>
    </>
  );

  return (
    <Row gap="none" style={styles.row}>
      {leading}
      {onPress ? (
        <Touch
          aria-label={list([title, ...captions.map((caption) => caption.text)])}
          accessibilityActions={actions?.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions?.find(({ label }) => label === nativeEvent.actionName)?.run()
          }
          onPress={onPress}
          style={styles.text}
        >
          {text}
        </Touch>
      ) : (
        <Column style={styles.text}>{text}</Column>
      )}
      {trailing}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    backgroundColor: colors.paper,
    borderColor: colors.rule,
    borderRadius: corner.row,
    borderWidth: 1,
    minHeight: 68,
    paddingHorizontal: 6,
  },
  text: { flex: 1, padding: space.sm },
}));
