import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../../components/common/Card";
import { Notice } from "../../components/common/Notice";
import type { PlanId } from "../../purchases/PurchaseService";
import { useEntitlement } from "../../store/AppContext";
import type { CurrentEntitlement } from "../../store/purchases/entitlementSlice";

const NOTICES = {
  pending: { icon: "hourglass-outline", isManageable: false },
  suspended: { icon: "pause-circle-outline", isManageable: true },
  redundant: { icon: "repeat-outline", isManageable: true },
  unconfirmed: { icon: "cloud-offline-outline", isManageable: false },
} as const;

function findNotice(
  entitlement: CurrentEntitlement,
): { type: keyof typeof NOTICES; plan?: PlanId } | null {
  const { plan, pendingPlan, suspendedPlan, renewingPlan, isRenewalUnconfirmed } = entitlement;
  if (plan === "lifetime") return renewingPlan ? { type: "redundant", plan: renewingPlan } : null;
  if (pendingPlan) return { type: "pending", plan: pendingPlan };
  if (suspendedPlan) return { type: "suspended", plan: suspendedPlan };
  return isRenewalUnconfirmed ? { type: "unconfirmed" } : null;
}

/** Explains a purchase that needs attention. Renders nothing if there is none. */
export function AccountNotice({ onManage }: { onManage?: () => void }): ReactNode {
  const { t } = useTranslation();
  const notice = findNotice(useEntitlement());
  if (!notice) return null;

  const { icon, isManageable } = NOTICES[notice.type];
  const plan = notice.plan ? t(`paywall.plan.${notice.plan}`) : "";
  const action = onManage && { label: t("settings.manage"), onPress: onManage };

  return (
    <Card>
      <Notice
        icon={icon}
        title={t(`paywall.purchase.${notice.type}.title`, { plan })}
        body={t(`paywall.purchase.${notice.type}.body`)}
        action={isManageable ? action : undefined}
      />
    </Card>
  );
}
