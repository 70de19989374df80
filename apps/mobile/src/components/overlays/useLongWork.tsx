import type { ReactElement } from "react";
import { useStore } from "zustand";
import { createStore, type StoreApi } from "zustand/vanilla";

import { ProgressBar } from "@/components/kit/Progress";

import { Dialog } from "./Dialog";
import { useOverlays } from "./overlay-store";

function ProgressDialog({
  title,
  percent,
}: {
  title: string;
  percent: StoreApi<number>;
}): ReactElement {
  const share = useStore(percent) / 100;
  return (
    <Dialog title={title} locked>
      <ProgressBar label={title} share={share} />
    </Dialog>
  );
}

type LongWork = <Result>(
  title: string,
  work: (onProgress: (share: number) => void) => Promise<Result>,
) => Promise<Result>;

/** Runs work behind a dialog that shows its progress. */
export function useLongWork(): LongWork {
  const { open } = useOverlays();
  return (title, work) => {
    const percent = createStore(() => 0);
    const close = open(<ProgressDialog title={title} percent={percent} />);
    return work((share) => percent.setState(Math.round(share * 100))).finally(close);
  };
}
