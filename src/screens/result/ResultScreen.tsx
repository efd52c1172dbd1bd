import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { isSignedByCamera } from "../../analysis/c2pa/credentialsState";
import type { Check } from "../../checks/Check";
import { CheckLoader } from "../../components/check/CheckLoader";
import { CredentialsBanner, hasCredentialsBanner } from "../../components/check/CredentialsBanner";
import { NoteRow } from "../../components/check/NoteRow";
import { AppText } from "../../components/common/AppText";
import { Button, ButtonRow } from "../../components/common/Button";
import { Card } from "../../components/common/Card";
import { FactList } from "../../components/common/FactList";
import { BottomBar, ScreenContent } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { FrameStrip } from "../../components/media/FrameStrip";
import { useResultActions } from "../../hooks/useResultActions";
import { listCoverageFacts, listUnexaminedParts } from "../../i18n/descriptions/describeCoverage";
import { listCredentialsFacts } from "../../i18n/descriptions/describeCredentials";
import { formatCheckName, joinDetails } from "../../i18n/formatting/fileText";
import { formatFileSize, formatFileSummary } from "../../i18n/formatting/quantities";
import { BatchPager } from "../batch/BatchPager";
import { EvidenceCard, FullReportLink } from "./EvidenceCard";
import { NextStepsCard } from "./NextStepsCard";
import { SaveFailureCard } from "./SaveFailureCard";
import { VerdictSummary } from "./VerdictSummary";

export function ResultScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <CheckLoader title={t("result.title")}>
      {(check) => <Result key={check.id} check={check} />}
    </CheckLoader>
  );
}

function Result({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const { isExample, checkAnother } = useResultActions(check);
  const stepsPosition = isExample ? null : getStepsPosition(check);

  return (
    <>
      <ScreenHeader
        title={t(isExample ? "result.exampleTitle" : "result.title")}
        action={{
          icon: "help-circle-outline",
          label: t("about.title"),
          onPress: () => router.navigate("/about-verdicts"),
        }}
      />
      {/* Deep Detection replaces the check, and its result starts at the top. */}
      <ScreenContent key={check.createdAt}>
        {isExample && (
          <AppText variant="caption" color="foregroundMuted" className="-mb-1.5 text-center">
            {t("result.exampleNote")}
          </AppText>
        )}
        <VerdictSummary check={check} />
        {!isExample && <SaveFailureCard check={check} />}
        <CredentialsBanner check={check} />
        <FrameStrip check={check} />
        {stepsPosition === "first" && <NextStepsCard check={check} />}
        <EvidenceCard check={check} />
        {stepsPosition === "after_evidence" && <NextStepsCard check={check} />}
        <CoverageCards check={check} />
        {stepsPosition === "last" && <NextStepsCard check={check} />}
        <NoteRow check={check} />
        <FileCaption check={check} />
      </ScreenContent>
      <BottomBar>
        <BatchPager checkId={check.id} />
        <ButtonRow>
          <Button
            variant="secondary"
            icon="share-outline"
            label={t("result.shareCard")}
            onPress={() => router.navigate(`/card/${check.id}`)}
          />
          <Button label={t("result.checkAnother")} onPress={checkAnother} />
        </ButtonRow>
      </BottomBar>
    </>
  );
}

/** The weaker the evidence, the higher the next steps appear. */
function getStepsPosition({ evidence, credentials }: Check): "first" | "after_evidence" | "last" {
  if (evidence.some(({ strength }) => strength !== "weak")) return "after_evidence";
  return credentials && isSignedByCamera(credentials) ? "last" : "first";
}

function CoverageCards({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const unexaminedParts = listUnexaminedParts(t, check);
  return (
    <>
      {check.credentials && !hasCredentialsBanner(check) && (
        <Card title={t("coverage.credentials")}>
          <FactList facts={listCredentialsFacts(t, check.credentials)} />
        </Card>
      )}
      {unexaminedParts.length > 0 && (
        <Card title={t("coverage.notExamined")}>
          <FactList facts={unexaminedParts} />
        </Card>
      )}
      <Card title={t("coverage.title")}>
        <FactList facts={listCoverageFacts(t, check)} />
        {check.evidence.length === 0 && <FullReportLink check={check} />}
      </Card>
    </>
  );
}

function FileCaption({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible>
      <AppText
        variant="captionStrong"
        color="foregroundMuted"
        numberOfLines={1}
        ellipsizeMode="middle"
        className="text-center"
      >
        {formatCheckName(t, check)}
      </AppText>
      <AppText variant="caption" color="foregroundMuted" className="text-center">
        {joinDetails([formatFileSummary(check), formatFileSize(t, check.sizeBytes)])}
      </AppText>
    </View>
  );
}
