import type { ReactElement } from "react";

import { IconButton } from "@/components/kit/Button";
import { Icon } from "@/components/kit/Icon";
import { Column, Row } from "@/components/kit/Stack";
import { Text } from "@/components/kit/Text";
import { Touch } from "@/components/kit/Touch";
import { useOverlays } from "@/components/overlays/overlay-store";
import { useServices } from "@/lib/device/useServices";
import { useWording } from "@/lib/i18n/useWording";
import { space } from "@/theme/scales";
import { themedStyles, useTheme } from "@/theme/useTheme";

import { PlayPauseButton, useNowPlaying } from "./controls";
import { PlayerSheet } from "./PlayerSheet";

export function MiniPlayer(): ReactElement | null {
  const styles = useStyles();
  const { cramped } = useTheme();
  const { t, language } = useWording();
  const { player } = useServices();
  const { open } = useOverlays();
  const supplication = useNowPlaying();
  if (!supplication) return null;
  const name = supplication.title[language];

  return (
    <Row gap="xs" role="region" aria-label={t("player.title")} style={styles.bar}>
      <Touch
        aria-label={t("common.named", { action: t("player.title"), name })}
        onPress={() => open(<PlayerSheet />)}
        style={styles.opener}
      >
        <Row>
          <Icon name="chevron-up" size={18} />
          <Column fill>
            <Text variant="action" maxScale={1.3}>
              {name}
            </Text>
            {!cramped && (
              <Text variant="caption" color="inkSoft">
                {t(`reminderTypes.${supplication.period}`)}
              </Text>
            )}
          </Column>
        </Row>
      </Touch>
      <PlayPauseButton />
      <IconButton icon="stop" label={t("player.stop")} onPress={player.stop} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    backgroundColor: colors.brandTint,
    borderColor: colors.rule,
    borderTopWidth: 1,
    paddingEnd: space.sm,
    paddingStart: space.lg,
    paddingVertical: space.xs,
  },
  opener: { flex: 1 },
}));
