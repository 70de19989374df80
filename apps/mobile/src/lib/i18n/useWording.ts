import { requiredContext } from "@/lib/required-context";

import type { Wording } from "./wording";

export const [WordingContext, useWording] = requiredContext<Wording>("Wording");
