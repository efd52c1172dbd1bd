import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import type { Verdict } from "../../analysis/Analysis";
import { TextButton } from "../../components/common/TextButton";
import { MessageSheet } from "../../components/layout/MessageSheet";
import { Screen } from "../../components/layout/Screen";
import { TabHeader } from "../../components/layout/TabHeader";
import { useApp } from "../../store/AppContext";
import { showFailure } from "../../store/showToast";
import { HistoryList } from "./HistoryList";
import { VerdictFilter } from "./VerdictFilter";

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { recentChecks, deleteAllChecks } = useStore(useApp().history);
  const [selectedVerdict, setSelectedVerdict] = useState<Verdict>();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasChecks = recentChecks.length > 0;
  const verdict = hasChecks ? selectedVerdict : undefined;

  function clearHistory(): void {
    setIsConfirming(false);
    setSelectedVerdict(undefined);
    deleteAllChecks().catch(showFailure(t("history.deleteFailed")));
  }

  return (
    <Screen>
      <TabHeader title={t("tabs.history")}>
        {hasChecks && (
          <TextButton label={t("history.clearAll")} onPress={() => setIsConfirming(true)} />
        )}
      </TabHeader>
      {hasChecks && <VerdictFilter selectedVerdict={verdict} onSelect={setSelectedVerdict} />}
      <HistoryList
        key={verdict}
        verdict={verdict}
        onShowAll={() => setSelectedVerdict(undefined)}
      />
      {isConfirming && (
        <MessageSheet
          icon="trash-outline"
          iconColor="verdictAiGenerated"
          title={t("history.clearTitle")}
          body={t("history.clearBody")}
          actions={[
            { variant: "danger", label: t("history.clearConfirm"), onPress: clearHistory },
            { label: t("common.cancel"), onPress: () => setIsConfirming(false) },
          ]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
