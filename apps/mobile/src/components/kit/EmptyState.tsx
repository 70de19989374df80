import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { corner, space } from "@/theme/scales";
import { themedStyles } from "@/theme/useTheme";

import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Column } from "./Stack";
import { Text } from "./Text";

type EmptyStateProps = { icon: IconName; title: string; caption: string; children?: ReactNode };

export function EmptyState({ icon, title, caption, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Card look="hero" gap="lg" style={styles.card}>
      <View style={styles.halo}>
        <Icon name={icon} size={32} />
      </View>
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="headline" centered>
          {title}
        </Text>
        <Text color="inkSoft" centered>
          {caption}
        </Text>
      </Column>
      {children ? <Column gap="sm">{children}</Column> : null}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingVertical: space.xl },
  halo: {
    alignItems: "center",
    alignSelf: "center",
    backgroundColor: colors.brandTint,
    borderRadius: corner.pill,
    height: 72,
    justifyContent: "center",
    width: 72,
  },
}));
