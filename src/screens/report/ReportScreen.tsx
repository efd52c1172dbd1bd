import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Check } from "../../checks/Check";
import { EVIDENCE_GROUPS } from "../../checks/evidenceGroups";
import { CheckLoader } from "../../components/check/CheckLoader";
import { CheckRow } from "../../components/check/CheckRow";
import { Card } from "../../components/common/Card";
import { FactList } from "../../components/common/FactList";
import { Notice } from "../../components/common/Notice";
import { ScreenContent } from "../../components/layout/ScreenContent";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { listCoverageFacts } from "../../i18n/descriptions/describeCoverage";
import { formatFileSummary } from "../../i18n/formatting/quantities";
import { useApp, useIsPremium } from "../../store/AppContext";
import { showFailure } from "../../store/showToast";
import { buildReportText } from "./buildReportText";
import { EvidenceGroupCard } from "./EvidenceGroupCard";
import { listFileFacts } from "./listFileFacts";
import { RawValue } from "./RawValue";

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  if (!useIsPremium()) return <Redirect href="/paywall" />;
  return <CheckLoader title={t("report.title")}>{(check) => <Report check={check} />}</CheckLoader>;
}

function Report({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useApp().services;

  function shareReport(): void {
    sharing.shareText(buildReportText(t, check)).catch(showFailure(t("share.failed")));
  }

  return (
    <>
      <ScreenHeader
        title={t("report.title")}
        action={{ icon: "share-outline", label: t("report.share"), onPress: shareReport }}
      />
      <ScreenContent>
        <CheckRow check={check} detail={formatFileSummary(check)} />
        {check.evidence.length === 0 && (
          <Card>
            <Notice
              icon="information-circle"
              color="verdictNoTraces"
              title={t("report.noEvidenceTitle")}
              body={t("result.notice.caveat.body")}
            />
          </Card>
        )}
        {EVIDENCE_GROUPS.map((group) => (
          <EvidenceGroupCard key={group} check={check} group={group} />
        ))}
        <Card title={t("report.file")}>
          <FactList facts={listFileFacts(t, check)} />
          <View className="py-4">
            <RawValue field="SHA-256" value={check.sha256} />
          </View>
        </Card>
        <Card title={t("coverage.title")}>
          <FactList facts={listCoverageFacts(t, check)} />
        </Card>
      </ScreenContent>
    </>
  );
}
