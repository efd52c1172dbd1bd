import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Check } from "../../checks/Check";
import { CheckLoader } from "../../components/check/CheckLoader";
import { Button } from "../../components/common/Button";
import { ButtonRow } from "../../components/common/ButtonRow";
import { Card } from "../../components/common/Card";
import { FactList } from "../../components/common/FactList";
import { BottomBar } from "../../components/layout/BottomBar";
import { ScreenContent } from "../../components/layout/ScreenContent";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { listCoverageFacts } from "../../i18n/descriptions/describeCoverage";
import { listCredentialsFacts } from "../../i18n/descriptions/describeCredentials";
import { useResultActions } from "../../store/useResultActions";
import { BatchPager } from "../batch/BatchPager";
import { DeepDetectionCard } from "./DeepDetectionCard";
import { EvidenceCard } from "./EvidenceCard";
import { FullReportLink } from "./FullReportLink";
import { ResultNotices } from "./ResultNotices";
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
  const { checkAnother } = useResultActions(check);
  const hasEvidence = check.evidence.length > 0;
  // Deep Detection matters most for a file that has lost its metadata, so it comes first there.
  const hasCameraData = check.coverage.cameraName !== null;

  return (
    <>
      <ScreenHeader
        title={t("result.title")}
        action={{
          icon: "help-circle-outline",
          label: t("about.title"),
          onPress: () => router.navigate("/about-verdicts"),
        }}
      />
      <ScreenContent>
        <VerdictSummary check={check} />
        <SaveFailureCard check={check} />
        <ResultNotices check={check} />
        {!hasCameraData && <DeepDetectionCard check={check} />}
        {hasEvidence && <EvidenceCard check={check} />}
        {check.credentials && (
          <Card title={t("coverage.credentials")}>
            <FactList facts={listCredentialsFacts(t, check.credentials)} />
          </Card>
        )}
        <Card title={t("coverage.title")}>
          <FactList facts={listCoverageFacts(t, check)} />
          {!hasEvidence && <FullReportLink checkId={check.id} hiddenEvidenceCount={0} />}
        </Card>
        {hasCameraData && <DeepDetectionCard check={check} />}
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
