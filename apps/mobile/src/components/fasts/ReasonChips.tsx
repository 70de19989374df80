import type { ReactElement } from "react";

import { Chips } from "@/components/kit/Choices";
import { useWording } from "@/lib/i18n/useWording";
import { REASONS, type Reason } from "@/lib/rules/records";

type ReasonChipsProps = { value: Reason | null; onChange(reason: Reason | null): void };

/** A reason is never required, so pressing the chosen one takes it away. */
export function ReasonChips({ value, onChange }: ReasonChipsProps): ReactElement {
  const { t } = useWording();
  return (
    <Chips
      label={t("fasts.reason")}
      options={REASONS}
      nameOf={(reason) => t(`fasts.reasons.${reason}`)}
      value={value}
      onChoose={(reason) => onChange(reason === value ? null : reason)}
    />
  );
}
