import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../../components/common/AppText";
import { Screen, ScreenContent } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";

interface InfoPageProps {
  page: "about" | "privacy" | "terms";
  children: ReactNode;
}

export function InfoPage({ page, children }: InfoPageProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t(`${page}.title`)} />
      <ScreenContent>
        <AppText variant="heading" className="pt-2">
          {t(`${page}.intro`)}
        </AppText>
        {children}
      </ScreenContent>
    </Screen>
  );
}
