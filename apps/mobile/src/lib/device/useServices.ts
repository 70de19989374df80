import { requiredContext } from "@/lib/required-context";

import type { Services } from "./services";

export const [ServicesContext, useServices] = requiredContext<Services>("Services");
