import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Check } from "../../checks/Check";
import { useIsPremium } from "../../store/AppContext";
import { useOpenResult } from "../../store/useCheck";
import { ActionRow } from "../common/ActionRow";
import { Card } from "../common/Card";

/** Opens the note of a saved check. A note stays readable and editable after Premium has ended. */
export function NoteRow({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const isLocked = !useIsPremium() && !check.note;
  const openResult = useOpenResult(check.id);
  if (openResult?.isSaved === false) return null;

  return (
    <Card>
      <ActionRow
        icon="create-outline"
        title={t(check.note ? "note.title" : "note.add")}
        body={check.note ?? t("note.hint")}
        maxBodyLineCount={4}
        isLocked={isLocked}
        onPress={() => router.navigate(isLocked ? "/paywall" : `/note/${check.id}`)}
      />
    </Card>
  );
}
