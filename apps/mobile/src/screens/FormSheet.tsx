import type { ComponentProps, ReactElement } from "react";

import { Sheet } from "@/components/overlays/Sheet";

import { useUnsaved } from "./useUnsaved";

export function FormSheet(props: ComponentProps<typeof Sheet> & { dirty: boolean }): ReactElement {
  useUnsaved(props.dirty);
  return <Sheet {...props} />;
}
