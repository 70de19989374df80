import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import type { Services } from "@/lib/device/services";
import { RuntimeContext } from "@/lib/store/hooks";
import { createRuntime, type Runtime } from "@/lib/store/runtime";

const routes = require.context("./app");

/** Runs the app on the services that an entry point hands in. */
export function startWafa(services: Services): Runtime {
  void preventAutoHideAsync();
  const runtime = createRuntime(services);
  runtime.start();
  registerRootComponent(function Wafa(): ReactElement {
    return (
      <RuntimeContext value={runtime}>
        <ExpoRoot context={routes} />
      </RuntimeContext>
    );
  });
  return runtime;
}
