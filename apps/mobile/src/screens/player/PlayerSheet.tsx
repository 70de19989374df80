import { useEffect, useState, type ReactElement } from "react";

import { Button, IconButton } from "@/components/kit/Button";
import { Chips } from "@/components/kit/Choices";
import { Slider } from "@/components/kit/Slider";
import { Column, Directed, Row } from "@/components/kit/Stack";
import { Text } from "@/components/kit/Text";
import { useClose } from "@/components/overlays/overlay-store";
import { Sheet } from "@/components/overlays/Sheet";
import { useServices } from "@/lib/device/useServices";
import { useWording } from "@/lib/i18n/useWording";

import { PlayPauseButton, useNowPlaying } from "./controls";
import { usePlayerStatus } from "./usePlayerStatus";

const REPEATS = ["off", "item", "list"] as const;
const SPEEDS = [0.75, 1, 1.25, 1.5, 2];

export function PlayerSheet(): ReactElement {
  const { t, digits, number, language } = useWording();
  const { player } = useServices();
  const close = useClose();
  const supplication = useNowPlaying();
  const { position, duration, hasPrevious, hasNext, repeat, speed } = usePlayerStatus(
    (status) => status,
  );
  const [dragged, setDragged] = useState<number | null>(null);
  const shown = dragged ?? position;
  const clock = (seconds: number): string =>
    digits(`${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, "0")}`);

  useEffect(() => {
    if (!supplication) close();
  }, [supplication, close]);

  function seek(seconds: number): void {
    player.seek(seconds);
    setDragged(null);
  }

  return (
    <Sheet
      title={supplication?.title[language] ?? t("player.title")}
      subtitle={supplication && t(`reminderTypes.${supplication.period}`)}
      hasSlider
    >
      {/* Playback runs from left to right in every language, as it does on the lock screen. */}
      <Directed rightToLeft={false}>
        <Column>
          <Slider
            rightToLeft={false}
            label={t("player.position")}
            value={shown}
            valueText={clock(shown)}
            min={0}
            max={duration || 1}
            onSlidingStart={setDragged}
            onSlidingComplete={seek}
          />
          <Row justify="space-between">
            <Text variant="label" color="inkSoft">
              {clock(shown)}
            </Text>
            <Text variant="label" color="inkSoft">
              {clock(duration)}
            </Text>
          </Row>
          <Row gap="xl" justify="center">
            <IconButton
              icon="play-skip-back"
              label={t("player.previous")}
              disabled={!hasPrevious}
              onPress={player.previous}
            />
            <PlayPauseButton />
            <IconButton
              icon="play-skip-forward"
              label={t("player.next")}
              disabled={!hasNext}
              onPress={player.next}
            />
          </Row>
        </Column>
      </Directed>
      <Chips
        label={t("player.repeat")}
        options={REPEATS}
        nameOf={(mode) => t(`player.repeats.${mode}`)}
        value={repeat}
        onChoose={player.repeat}
      />
      <Chips
        label={t("player.speed")}
        options={SPEEDS}
        nameOf={(rate) => `${number(rate)}×`}
        value={speed}
        onChoose={player.setSpeed}
      />
      <Button look="outline" icon="stop" label={t("player.stop")} onPress={player.stop} />
    </Sheet>
  );
}
