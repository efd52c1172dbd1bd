import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useApp } from "../store/AppContext";
import { type CurrentEntitlement, selectEntitlement } from "../store/purchases/entitlementSlice";

export function useEntitlement(): CurrentEntitlement {
  return useStore(useApp().premium, useShallow(selectEntitlement));
}
