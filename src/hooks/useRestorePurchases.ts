import { useTranslation } from "react-i18next";

import { getPurchaseErrorCode } from "../purchases/PurchaseService";
import { useApp } from "../store/AppContext";
import { showToast } from "../store/showToast";
import { useBusyAction } from "./useBusyAction";

/** Restores purchases and reports the outcome in a toast. */
export function useRestorePurchases(): [isRestoring: boolean, restorePurchases: () => void] {
  const { t } = useTranslation();
  const { restorePurchases } = useApp().premium.getState();

  return useBusyAction(async () => {
    try {
      if (await restorePurchases()) showToast("success", t("paywall.restored"));
      else showToast("info", t("paywall.nothingToRestore"));
    } catch (error) {
      showToast("error", t(`paywall.error.${getPurchaseErrorCode(error)}.title`));
    }
  });
}
