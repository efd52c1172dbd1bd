import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import type { VerdictCounts } from "../../checks/CheckRepository";
import { VERDICTS } from "../../components/check/appearance";
import { AppText } from "../../components/common/AppText";
import { Button, ButtonRow } from "../../components/common/Button";
import { TextButton } from "../../components/common/TextButton";
import { Column } from "../../components/layout/Column";
import { useBackHandler } from "../../hooks/useBackHandler";
import { useCsvExport } from "../../hooks/useCsvExport";
import { useApp, useIsPremium } from "../../store/AppContext";
import { showFailure } from "../../store/showToast";
import { DeletionSheet } from "./DeletionSheet";

interface SelectionProps {
  selectedIds: ReadonlySet<string>;
  onEnd: () => void;
}

interface SelectionHeaderProps extends SelectionProps {
  verdictCounts: VerdictCounts | undefined;
  onSelectionChange: (selectedIds: ReadonlySet<string>) => void;
}

/** Has the height of `TabHeader`, so that the rows stay under the finger after a long press. */
export function SelectionHeader(props: SelectionHeaderProps): ReactNode {
  const { selectedIds, verdictCounts, onSelectionChange, onEnd } = props;
  const { t } = useTranslation();
  const { history, repository } = useApp();
  const { filter } = useStore(history);
  const verdicts = filter.verdict ? [filter.verdict] : VERDICTS;
  const matchCount = verdicts.reduce((sum, verdict) => sum + (verdictCounts?.[verdict] ?? 0), 0);
  useBackHandler(onEnd);

  /** Includes the pages that are not loaded. */
  function selectAllMatches(): void {
    repository
      .listCheckIds(filter)
      .then((checkIds) => onSelectionChange(new Set(checkIds)))
      .catch(showFailure(t("history.loadFailedTitle")));
  }

  return (
    <Column className="min-h-[66px] flex-row items-center gap-2">
      <View className="flex-1 items-start">
        <TextButton color="foregroundMuted" label={t("common.cancel")} onPress={onEnd} />
      </View>
      <AppText role="heading" aria-live="polite" variant="heading" className="shrink text-center">
        {t("history.selectedCount", { count: selectedIds.size })}
      </AppText>
      <View className="flex-1 items-end">
        {matchCount > 0 && selectedIds.size === matchCount ? (
          <TextButton
            label={t("history.selectNone")}
            onPress={() => onSelectionChange(new Set())}
          />
        ) : (
          <TextButton label={t("history.selectAll")} onPress={selectAllMatches} />
        )}
      </View>
    </Column>
  );
}

export function SelectionActions({ selectedIds, onEnd }: SelectionProps): ReactNode {
  const { t } = useTranslation();
  const { deleteChecks } = useApp().history.getState();
  const { exportChecks, isExporting } = useCsvExport();
  const [isConfirming, setIsConfirming] = useState(false);
  const isPremium = useIsPremium();
  const checkIds = [...selectedIds];

  return (
    <View className="border-t border-divider py-2.5">
      <Column>
        <ButtonRow>
          <Button
            variant="secondary"
            icon={isPremium ? undefined : "lock-closed"}
            label={t("history.export")}
            isBusy={isExporting}
            isDisabled={checkIds.length === 0}
            onPress={() => exportChecks(checkIds)}
          />
          <Button
            variant="danger"
            label={t("history.delete")}
            isDisabled={checkIds.length === 0}
            onPress={() => setIsConfirming(true)}
          />
        </ButtonRow>
      </Column>
      {isConfirming && (
        <DeletionSheet
          title={t("history.deleteTitle", { count: checkIds.length })}
          body={t("history.deleteBody")}
          confirmationLabel={t("history.deleteConfirm", { count: checkIds.length })}
          onDelete={() => deleteChecks(checkIds).then(onEnd)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
