import "@expo/metro-runtime";
import "./styles/global.css";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { Fragment, type ComponentType, type PropsWithChildren, type ReactNode } from "react";

import type { Services } from "./services/Services";
import { AppContext } from "./store/AppContext";
import { createApp } from "./store/createApp";

/** Starts the app on `services`. `Wrapper` is rendered around it and can use the app's stores. */
export function registerApp(
  services: Services,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  void preventAutoHideAsync();
  const app = createApp(services);
  const routeContext = require.context("../app");

  registerRootComponent(function AppRoot(): ReactNode {
    return (
      <AppContext value={app}>
        <Wrapper>
          <ExpoRoot context={routeContext} />
        </Wrapper>
      </AppContext>
    );
  });
}
