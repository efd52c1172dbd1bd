import { createContext, useContext } from "react";
import { useStore } from "zustand";

import type { App } from "./createApp";
import { selectIsPremium } from "./premiumStore";

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = useContext(AppContext);
  if (!app) throw new Error("useApp requires an AppContext provider");
  return app;
}

export function useIsPremium(): boolean {
  return useStore(useApp().premium, selectIsPremium);
}
