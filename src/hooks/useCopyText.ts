import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { logFailure } from "../services/logFailure";
import { showToast } from "../store/showToast";

/** Returns a function that puts `text` on the clipboard and reports the outcome in a toast. */
export function useCopyText(): (text: string, confirmation?: string) => Promise<void> {
  const { t } = useTranslation();
  return async function copyText(text, confirmation = t("report.copied")) {
    const isCopied = await setStringAsync(text).catch(logFailure("Writing to the clipboard"));
    if (isCopied) showToast("success", confirmation);
    else showToast("error", t("report.copyFailed"));
  };
}
