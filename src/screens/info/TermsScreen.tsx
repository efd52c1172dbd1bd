import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../../components/common/Card";
import { Notice } from "../../components/common/Notice";
import { InfoPage } from "./InfoPage";

export function TermsScreen(): ReactNode {
  const sections = useTranslation().t("terms.section", { returnObjects: true });
  return (
    <InfoPage page="terms">
      <Card>
        <Notice icon="information-circle-outline" {...sections.results} />
        <Notice icon="repeat-outline" {...sections.subscriptions} />
        <Notice icon="card-outline" {...sections.refunds} />
        <Notice icon="images-outline" {...sections.content} />
      </Card>
    </InfoPage>
  );
}
