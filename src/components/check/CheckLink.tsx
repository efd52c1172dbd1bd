import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { PressableProps } from "react-native";

import { describeTopFinding } from "../../i18n/descriptions/describeEvidence";
import { formatCheckName } from "../../i18n/formatting/fileText";
import { Touchable } from "../common/Touchable";
import { CheckRow, type CheckRowProps } from "./CheckRow";

/** A row that opens the check's Result screen, unless `onPress` is set. */
export function CheckLink(props: CheckRowProps & PressableProps): ReactNode {
  const { check, detail, isSelected, ...pressableProps } = props;
  const { t } = useTranslation();
  const labelParts = [
    formatCheckName(t, check),
    t(`verdict.${check.verdict}`),
    describeTopFinding(t, check),
    detail,
    check.note,
  ];
  return (
    <Touchable
      label={labelParts.filter(Boolean).join(", ")}
      onPress={() => router.navigate(`/result/${check.id}`)}
      {...pressableProps}
    >
      <CheckRow check={check} detail={detail} isSelected={isSelected} />
    </Touchable>
  );
}
