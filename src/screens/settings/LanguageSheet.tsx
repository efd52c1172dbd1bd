import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { AppText } from "../../components/common/AppText";
import { DividedList } from "../../components/common/DividedList";
import { Icon } from "../../components/common/Icon";
import { Sheet } from "../../components/layout/Sheet";
import { LANGUAGE_CODES, LANGUAGES, type LanguageCode } from "../../i18n/languages";
import { useApp } from "../../store/AppContext";
import { SettingsRow } from "./SettingsRow";

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { settings } = useApp();
  const selectedLocale = useStore(settings, (state) => state.locale);

  function selectLocale(locale: LanguageCode | null): void {
    settings.setState({ locale });
    onClose();
  }

  return (
    <Sheet onClose={onClose}>
      <AppText role="heading" variant="reason">
        {t("settings.language")}
      </AppText>
      <DividedList className="-my-3">
        {[null, ...LANGUAGE_CODES].map((locale) => (
          <SettingsRow
            key={locale ?? "system"}
            role="radio"
            label={locale ? LANGUAGES[locale].name : t("settings.systemLanguage")}
            aria-checked={locale === selectedLocale}
            onPress={() => selectLocale(locale)}
          >
            {locale === selectedLocale && <Icon name="checkmark" color="link" />}
          </SettingsRow>
        ))}
      </DividedList>
    </Sheet>
  );
}
