import { breathe } from "@/lib/queue";
import { together, type Rule } from "@/lib/rules/rule";
import { changeSettings } from "@/lib/rules/settings";
import { createRuntime, type Runtime } from "@/lib/store/runtime";

import { createFakeServices, type FakeServices } from "../fakes/services";

export type RunningApp = Runtime &
  Pick<FakeServices, "clock" | "notifier"> & {
    /** Applies the rules as one action, and waits for all that follows from it. */
    act(...rules: Rule[]): Promise<void>;
    /** Delivers what is due by that time, then returns to the foreground. */
    open(instant?: number | string, zone?: string): Promise<void>;
    stop(): void;
  };

/** The real runtime on fakes, past onboarding. The fakes take no time, so one breath settles it. */
export async function startApp(services = createFakeServices()): Promise<RunningApp> {
  const { clock, notifier } = services;
  const runtime = createRuntime(services);
  const app: RunningApp = {
    ...runtime,
    clock,
    notifier,
    stop: runtime.start(),
    act: (...rules) => runtime.store.act(together(...rules)).then(breathe),
    open(instant = clock.now(), zone = clock.zone()) {
      clock.set(instant, zone);
      notifier.deliverDue();
      clock.open();
      return breathe();
    },
  };
  await app.act(changeSettings({ onboarded: true }));
  return app;
}
