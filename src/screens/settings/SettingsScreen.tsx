import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import packageJson from "../../../package.json";
import { AppText } from "../../components/common/AppText";
import { DividedList } from "../../components/common/DividedList";
import { Icon } from "../../components/common/Icon";
import { Spinner } from "../../components/common/Spinner";
import { Screen, ScreenContent } from "../../components/layout/Screen";
import { TabHeader } from "../../components/layout/ScreenHeader";
import { LANGUAGES } from "../../i18n/languages";
import { useApp } from "../../store/AppContext";
import { AccountNotice } from "../paywall/AccountNotice";
import { LanguageSheet } from "./LanguageSheet";
import { PremiumCard } from "./PremiumCard";
import { SettingsRow } from "./SettingsRow";
import { ThemePicker } from "./ThemePicker";
import { ThumbnailSwitch } from "./ThumbnailSwitch";

const PAGES = [
  { titleKey: "about.title", href: "/about-verdicts" },
  { titleKey: "privacy.title", href: "/privacy" },
  { titleKey: "terms.title", href: "/terms" },
  { titleKey: "settings.licenses", href: "/licenses" },
] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { premium, settings } = useApp();
  const { locale } = useStore(settings);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const { restoreStatus, restorePurchases, openManagement } = useStore(premium);
  const chevron = <Icon name="chevron-forward" size={18} color="foregroundMuted" />;

  return (
    <Screen>
      <TabHeader title={t("tabs.settings")} />
      <ScreenContent>
        <PremiumCard />
        <AccountNotice onManage={openManagement} />
        <DividedList>
          <ThemePicker />
          <SettingsRow label={t("settings.language")} onPress={() => setIsChoosingLanguage(true)}>
            <AppText color="foregroundMuted">
              {locale ? LANGUAGES[locale].name : t("settings.systemLanguage")}
            </AppText>
            {chevron}
          </SettingsRow>
          <ThumbnailSwitch />
          <SettingsRow label={t("settings.restore")} onPress={restorePurchases}>
            {restoreStatus === "running" && <Spinner />}
            {restoreStatus === "failed" && (
              <AppText variant="label" color="link">
                {t("common.tryAgain")}
              </AppText>
            )}
          </SettingsRow>
          <SettingsRow role="link" label={t("settings.manage")} onPress={openManagement}>
            <Icon name="open-outline" size={18} color="foregroundMuted" />
          </SettingsRow>
          {PAGES.map(({ titleKey, href }) => (
            <SettingsRow key={href} label={t(titleKey)} onPress={() => router.navigate(href)}>
              {chevron}
            </SettingsRow>
          ))}
        </DividedList>
        <AppText variant="caption" color="foregroundMuted" className="text-center">
          {t("settings.version", { version: packageJson.version })}
        </AppText>
      </ScreenContent>
      {isChoosingLanguage && <LanguageSheet onClose={() => setIsChoosingLanguage(false)} />}
    </Screen>
  );
}
