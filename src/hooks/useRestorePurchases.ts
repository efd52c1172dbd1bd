import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { getPurchaseErrorCode } from "../purchases/PurchaseService";
import { useApp } from "../store/AppContext";
import { useBusyAction } from "./useBusyAction";

/** Restores purchases and reports the outcome in a toast. */
export function useRestorePurchases(): [isRestoring: boolean, restorePurchases: () => void] {
  const { t } = useTranslation();
  const { restorePurchases } = useApp().premium.getState();

  return useBusyAction(async () => {
    try {
      if (await restorePurchases()) toast.success(t("paywall.restored"));
      else toast.info(t("paywall.nothingToRestore"));
    } catch (error) {
      toast.error(t(`paywall.error.${getPurchaseErrorCode(error)}.title`));
    }
  });
}
