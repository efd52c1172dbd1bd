import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "../../components/common/AppText";
import { ChoiceChip } from "../../components/common/ChoiceChip";
import { Icon } from "../../components/common/Icon";
import { TextBlock } from "../../components/common/TextBlock";
import { Touchable } from "../../components/common/Touchable";
import { Column } from "../../components/layout/Column";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { Sheet } from "../../components/layout/Sheet";
import dataSources from "./dataLicenses.json";
import notices from "./licenseNotices.json";

const SECTIONS = ["software", "data"] as const;

type LicenseNotice = (typeof notices)[number];

export function OpenSourceScreen(): ReactNode {
  const { t } = useTranslation();
  const [selectedSection, setSelectedSection] = useState<(typeof SECTIONS)[number]>("software");

  return (
    <Screen>
      <ScreenHeader title={t("settings.licenses")} />
      <Column role="radiogroup" className="flex-row flex-wrap gap-x-2">
        {SECTIONS.map((section) => (
          <ChoiceChip
            key={section}
            label={t(`licenses.${section}`)}
            isSelected={section === selectedSection}
            onPress={() => setSelectedSection(section)}
          />
        ))}
      </Column>
      {selectedSection === "software" ? <SoftwareList /> : <DataSourceList />}
    </Screen>
  );
}

function SoftwareList(): ReactNode {
  const insets = useSafeAreaInsets();
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);

  return (
    <>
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
    </>
  );
}

function DataSourceList(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <FlashList
      data={dataSources}
      keyExtractor={(source) => source.repository}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      ListHeaderComponent={
        <Column className="py-2">
          <AppText color="foregroundSecondary">{t("licenses.dataIntro")}</AppText>
        </Column>
      }
      renderItem={({ item: { repository, license } }) => (
        <Column>
          <View accessible className="flex-row border-b border-divider py-3">
            <TextBlock
              title={repository}
              body={license === "none" || license === "other" ? t(`licenses.${license}`) : license}
            />
          </View>
        </Column>
      )}
    />
  );
}
