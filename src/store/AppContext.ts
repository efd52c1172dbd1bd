import { createContext, useContext } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { App } from "./createApp";
import { selectIsPremium } from "./premiumStore";
import { type CurrentEntitlement, selectEntitlement } from "./purchases/entitlementSlice";

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = useContext(AppContext);
  if (!app) throw new Error("useApp requires an AppContext provider");
  return app;
}

export function useIsPremium(): boolean {
  return useStore(useApp().premium, selectIsPremium);
}

export function useEntitlement(): CurrentEntitlement {
  return useStore(useApp().premium, useShallow(selectEntitlement));
}
