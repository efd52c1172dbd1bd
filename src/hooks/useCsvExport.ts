import { getLocales } from "expo-localization";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { buildCheckRow, buildUncheckedFileRow, encodeCsv } from "../i18n/checkCsv";
import type { CsvRow, UncheckedFile } from "../i18n/checkCsv";
import { formatFileDate } from "../i18n/formatting/dates";
import { useApp, useIsPremium } from "../store/AppContext";
import { showFailure } from "../store/showToast";
import { useBusyAction } from "./useBusyAction";

interface CsvExport {
  /** Shares one row for each check and each unchecked file. Opens the Paywall without Premium. */
  exportChecks(checkIds: string[], uncheckedFiles?: UncheckedFile[]): void;
  isExporting: boolean;
}

export function useCsvExport(): CsvExport {
  const { t } = useTranslation();
  const { repository, services } = useApp();
  const isPremium = useIsPremium();

  const [isExporting, shareCsv] = useBusyAction(
    async (checkIds: string[], uncheckedFiles: UncheckedFile[]) => {
      const rows: CsvRow[] = [];
      // One check at a time, so that only its row stays in memory.
      for (const checkId of checkIds) {
        const check = await repository.getCheck(checkId);
        if (check) rows.push(buildCheckRow(t, check));
      }
      rows.push(...uncheckedFiles.map((file) => buildUncheckedFileRow(t, file)));

      await services.sharing.shareFile({
        fileName: `Traceglass ${formatFileDate(new Date())}.csv`,
        mimeType: "text/csv",
        content: encodeCsv(t, rows, getLocales()[0].decimalSeparator),
      });
    },
  );

  return {
    isExporting,
    exportChecks(checkIds, uncheckedFiles = []) {
      if (!isPremium) return router.navigate("/paywall");
      shareCsv(checkIds, uncheckedFiles).catch(showFailure(t("csv.failed")));
    },
  };
}
