import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { getPurchaseErrorCode } from "../../purchases/PurchaseService";
import type { Plan, PurchaseErrorCode } from "../../purchases/PurchaseService";
import { useApp } from "../../store/AppContext";

type PlanLookup =
  { status: "loading" } | { status: PurchaseErrorCode } | { status: "loaded"; plans: Plan[] };

/** Loads the store's plans, and loads them again when the connection returns. */
export function usePlans(): [lookup: PlanLookup, reloadPlans: () => void] {
  const { premium, services } = useApp();
  const isOffline = useStore(premium, (state) => state.isOnline === false);
  const [attemptCount, setAttemptCount] = useState(1);
  const [lookup, setLookup] = useState<PlanLookup>({ status: "loading" });

  useEffect(() => {
    if (isOffline) return;
    let isCurrent = true;
    services.purchases.getPlans().then(
      (plans) => isCurrent && setLookup({ status: "loaded", plans }),
      (error) => isCurrent && setLookup({ status: getPurchaseErrorCode(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, isOffline, services]);

  function reloadPlans(): void {
    setLookup({ status: "loading" });
    setAttemptCount(attemptCount + 1);
  }

  return [isOffline ? { status: "offline" } : lookup, reloadPlans];
}
