import type { ReactElement } from "react";

import { PlainRow } from "@/components/kit/SettingRow";
import { Slider } from "@/components/kit/Slider";
import { Stepper } from "@/components/kit/Stepper";
import { useWording } from "@/lib/i18n/useWording";
import { FONT_SCALE } from "@/lib/rules/records";

export function FontSizeRow({
  scale,
  onChange,
}: {
  scale: number;
  onChange(scale: number): void;
}): ReactElement {
  const { t, rightToLeft } = useWording();
  const { min, max, step } = FONT_SCALE;
  const label = t("settings.fontSize");
  const percent = t("settings.percent", { percent: Math.round(scale * 100) });
  const choose = (value: number): void =>
    onChange(Math.min(max, Math.max(min, Number(value.toFixed(1)))));

  return (
    <PlainRow icon="text-outline" label={label} value={percent}>
      <Stepper
        name={label}
        atMin={scale <= min}
        atMax={scale >= max}
        onStep={(sign) => choose(scale + sign * step)}
      >
        {/* Applied on release, or the row would move away under the finger. */}
        <Slider
          {...FONT_SCALE}
          rightToLeft={rightToLeft}
          label={label}
          value={scale}
          valueText={percent}
          onSlidingComplete={choose}
        />
      </Stepper>
    </PlainRow>
  );
}
