import type { ReactElement, ReactNode } from "react";

import { useWording } from "@/lib/i18n/useWording";

import { IconButton } from "./Button";
import { Row } from "./Stack";

type StepperProps = {
  /** What is being changed, for the buttons' spoken names. */
  name: string;
  onStep(step: 1 | -1): void;
  atMin?: boolean;
  atMax?: boolean;
  /** Drawn between the buttons. */
  children?: ReactNode;
};

export function Stepper({ name, onStep, atMin, atMax, children }: StepperProps): ReactElement {
  const { t } = useWording();
  return (
    <Row gap="xs">
      <IconButton
        look="outline"
        icon="remove"
        label={t("common.decrease", { name })}
        disabled={atMin}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        look="outline"
        icon="add"
        label={t("common.increase", { name })}
        disabled={atMax}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
