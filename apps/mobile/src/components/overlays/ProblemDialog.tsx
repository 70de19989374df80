import type { ReactElement } from "react";

import { Button } from "@/components/kit/Button";
import { Text } from "@/components/kit/Text";
import { useWording } from "@/lib/i18n/useWording";

import { Dialog } from "./Dialog";
import { useClose } from "./overlay-store";

type ProblemDialogProps = {
  title: string;
  text: string;
  /** The place in a file, which is the same in every language. */
  where?: string;
};

export function ProblemDialog({ where, ...heading }: ProblemDialogProps): ReactElement {
  const { t } = useWording();
  const close = useClose();
  return (
    <Dialog {...heading}>
      {where ? (
        <Text variant="label" color="inkSoft" language="en" maxScale={1.3}>
          {where}
        </Text>
      ) : null}
      <Button label={t("common.close")} onPress={close} />
    </Dialog>
  );
}
