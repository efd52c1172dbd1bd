import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Check } from "../../checks/Check";
import { CheckLoader } from "../../components/check/CheckLoader";
import { CredentialsBanner } from "../../components/check/CredentialsBanner";
import { NoteRow } from "../../components/check/NoteRow";
import { Card } from "../../components/common/Card";
import { FactList } from "../../components/common/FactList";
import { RawValue } from "../../components/common/RawValue";
import { ScreenContent } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { FrameStrip } from "../../components/media/FrameStrip";
import { useBusyAction } from "../../hooks/useBusyAction";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useResultActions } from "../../hooks/useResultActions";
import { listUnexaminedParts } from "../../i18n/descriptions/describeCoverage";
import { useApp, useIsPremium } from "../../store/AppContext";
import { showFailure } from "../../store/showToast";
import { usePictureUri } from "../../store/useCheck";
import { EvidenceGroupCard } from "./EvidenceGroupCard";
import { FileDetailsCard } from "./FileDetailsCard";
import { exportPdf } from "./pdf/exportPdf";
import { listExaminedFacts, listFileFacts, listOriginFacts } from "./reportFacts";
import { listReportGroups } from "./reportGroups";
import { ReportSummary } from "./ReportSummary";

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  if (!useIsPremium()) return <Redirect href="/paywall" />;
  return <CheckLoader title={t("report.title")}>{(check) => <Report check={check} />}</CheckLoader>;
}

function Report({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const { isExample } = useResultActions(check);
  const originFacts = listOriginFacts(t, check, useCurrentTime());
  const unexaminedParts = listUnexaminedParts(t, check);

  return (
    <>
      <ReportHeader check={check} />
      <ScreenContent>
        <ReportSummary check={check} />
        <CredentialsBanner check={check} />
        {!isExample && <NoteRow check={check} />}
        {listReportGroups(check).map((group) => (
          <EvidenceGroupCard key={group.name} check={check} group={group} />
        ))}
        <FrameStrip check={check} />
        <FileDetailsCard check={check} originFacts={originFacts} />
        <Card title={t("report.file")}>
          <FactList facts={listFileFacts(t, check)} />
          <View className="py-4">
            <RawValue field="SHA-256" value={check.sha256} />
          </View>
        </Card>
        <Card title={t("coverage.title")}>
          <FactList facts={listExaminedFacts(t, check, originFacts)} />
        </Card>
        {unexaminedParts.length > 0 && (
          <Card title={t("coverage.notExamined")}>
            <FactList facts={unexaminedParts} />
          </Card>
        )}
      </ScreenContent>
    </>
  );
}

function ReportHeader({ check }: { check: Check }): ReactNode {
  const { t, i18n } = useTranslation();
  const { services } = useApp();
  const pictureUri = usePictureUri(check);
  const [isBusy, onPress] = useBusyAction(() =>
    exportPdf({ i18n, services, check, pictureUri }).catch(showFailure(t("report.exportFailed"))),
  );
  return (
    <ScreenHeader
      title={t("report.title")}
      action={{ icon: "share-outline", label: t("report.exportPdf"), isBusy, onPress }}
    />
  );
}
