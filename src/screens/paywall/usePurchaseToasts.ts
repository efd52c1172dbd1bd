import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { usePathname } from "expo-router";
import type { TFunction } from "i18next";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import type { Entitlement } from "../../purchases/PurchaseService";
import { useApp } from "../../store/AppContext";
import type { PurchaseEvent } from "../../store/purchases/entitlementSlice";
import { showToast } from "../../store/showToast";

const TOASTS = {
  purchased: ["success", "paywall.activated"],
  approved: ["success", "paywall.approved"],
  restored: ["success", "paywall.restored"],
  pending: ["info", "paywall.purchase.pending.title"],
  suspended: ["info", "paywall.purchase.suspended.title"],
  nothing_to_restore: ["info", "paywall.nothingToRestore"],
  purchase_failed: ["error", "paywall.purchase.failed.title"],
  request_failed: ["error", "paywall.error.failed.title"],
  offline: ["error", "paywall.error.offline.title"],
} as const;

function showEvent(t: TFunction, event: PurchaseEvent, { plan, renewingPlan }: Entitlement): void {
  const [type, messageKey] = TOASTS[event.type];
  if (type === "success") void notificationAsync(NotificationFeedbackType.Success);

  if (type === "success" && plan === "lifetime" && renewingPlan) {
    showToast(type, t("paywall.upgraded", { plan: t(`paywall.plan.${renewingPlan}`) }));
  } else {
    showToast(
      type,
      t(messageKey, { plan: "plan" in event ? t(`paywall.plan.${event.plan}`) : "" }),
    );
  }
}

/** Reports the outcome of each purchase and restore, on whichever screen is open. */
export function usePurchaseToasts(): void {
  const { t } = useTranslation();
  const { premium } = useApp();
  const isPaywallOpen = usePathname() === "/paywall";

  useEffect(
    () =>
      premium.subscribe(({ lastEvent, entitlement, purchaseStatus }, previousState) => {
        if (!lastEvent || lastEvent === previousState.lastEvent) return;
        const hasFailureNotice = isPaywallOpen && purchaseStatus === "failed";
        if (lastEvent.type === "purchase_failed" && hasFailureNotice) return;
        showEvent(t, lastEvent, entitlement);
      }),
    [isPaywallOpen, premium, t],
  );
}
