import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { PressableProps } from "react-native";

import { formatFileName } from "../../i18n/formatting/fileText";
import { Touchable } from "../common/Touchable";
import { CheckRow, type CheckRowProps } from "./CheckRow";

/** A row that opens the check's Result screen. */
export function CheckLink({ check, detail, ...props }: CheckRowProps & PressableProps): ReactNode {
  const { t } = useTranslation();
  const label = [formatFileName(t, check.fileName), t(`verdict.${check.verdict}`), detail];
  return (
    <Touchable
      label={label.join(", ")}
      onPress={() => router.navigate(`/result/${check.id}`)}
      {...props}
    >
      <CheckRow check={check} detail={detail} />
    </Touchable>
  );
}
