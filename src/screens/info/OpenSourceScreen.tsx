import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "../../components/common/AppText";
import { Icon } from "../../components/common/Icon";
import { TextBlock } from "../../components/common/TextBlock";
import { Touchable } from "../../components/common/Touchable";
import { Column } from "../../components/layout/Column";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { Sheet } from "../../components/layout/Sheet";
import notices from "./licenseNotices.json";

type LicenseNotice = (typeof notices)[number];

export function OpenSourceScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);

  return (
    <Screen>
      <ScreenHeader title={t("settings.licenses")} />
      <FlashList
        data={notices}
        keyExtractor={(notice) => notice.name}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        renderItem={({ item: notice }) => (
          <Column>
            <Touchable
              label={`${notice.name}, ${notice.license}`}
              onPress={() => setOpenNotice(notice)}
              className="flex-row items-center gap-2 border-b border-divider py-3"
            >
              <TextBlock title={notice.name} body={notice.license} />
              <Icon name="chevron-forward" size={18} color="foregroundMuted" />
            </Touchable>
          </Column>
        )}
      />
      {openNotice && (
        <Sheet onClose={() => setOpenNotice(null)}>
          <AppText role="heading" variant="reason">
            {openNotice.name}
          </AppText>
          <AppText variant="caption" color="foregroundSecondary">
            {openNotice.text}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}
