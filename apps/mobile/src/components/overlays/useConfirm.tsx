import type { ReactElement, ReactNode } from "react";

import { Button } from "@/components/kit/Button";
import { Row } from "@/components/kit/Stack";
import { useWording } from "@/lib/i18n/useWording";

import { Dialog } from "./Dialog";
import { useClose, useOverlays } from "./overlay-store";

type Question = {
  title: string;
  text?: string;
  yes: string;
  no?: string;
  danger?: boolean;
  details?: ReactNode;
};

export function ConfirmDialog({
  yes,
  no,
  danger,
  details,
  onYes,
  onNo,
  ...heading
}: Question & { onYes(): void; onNo?(): void }): ReactElement {
  const { t } = useWording();
  const close = useClose();
  const answer = (tell?: () => void) => (): void => {
    tell?.();
    close();
  };
  return (
    <Dialog {...heading}>
      {details}
      <Row wrap>
        <Button grow look="outline" label={no ?? t("common.cancel")} onPress={answer(onNo)} />
        <Button grow look={danger ? "danger" : "solid"} label={yes} onPress={answer(onYes)} />
      </Row>
    </Dialog>
  );
}

/** Asks a question. Backing out without answering gives null. */
export function useConfirm(): (question: Question) => Promise<boolean | null> {
  const { open } = useOverlays();
  return (question) =>
    new Promise((answer) => {
      open(
        <ConfirmDialog {...question} onYes={() => answer(true)} onNo={() => answer(false)} />,
        () => answer(null),
      );
    });
}
