import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../../components/common/Card";
import { Notice } from "../../components/common/Notice";
import { InfoPage } from "./InfoPage";

export function PrivacyScreen(): ReactNode {
  const sections = useTranslation().t("privacy.section", { returnObjects: true });
  return (
    <InfoPage page="privacy">
      <Card>
        <Notice icon="lock-closed-outline" {...sections.files} />
        <Notice icon="time-outline" {...sections.history} />
        <Notice icon="location-outline" {...sections.location} />
      </Card>
      <Card>
        <Notice icon="share-outline" {...sections.sharing} />
        <Notice icon="search-outline" {...sections.source} />
        <Notice icon="card-outline" {...sections.purchases} />
      </Card>
    </InfoPage>
  );
}
