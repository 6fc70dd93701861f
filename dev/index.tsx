import { App } from "@overfence/mobile/App";
import type { Services } from "@overfence/mobile/src/services/services";
import { registerRootComponent } from "expo";
import { Suspense, use, type ReactNode } from "react";
import { Platform } from "react-native";
import { DevMenu } from "./DevMenu";

interface Environment {
  services: Services;
  overlay?: ReactNode;
}

// The phone's adapters crash on import in a browser, so each set is loaded only where it runs.
const environmentPromise: Promise<Environment> =
  Platform.OS === "web" ? import("./preview/environment") : import("./phoneEnvironment");

function DevelopmentApp(): ReactNode {
  const { services, overlay } = use(environmentPromise);
  return (
    <App services={services}>
      <DevMenu />
      {overlay}
    </App>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevelopmentApp />
  </Suspense>
));
