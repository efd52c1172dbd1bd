import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { Button, type ButtonProps, ButtonRow } from "../../components/common/Button";
import { Icon } from "../../components/common/Icon";
import { Stripes } from "../../components/common/Stripes";
import { useInputPicker } from "../../hooks/useInputPicker";
import type { InputSource } from "../../services/InputService";

export function InputPanel(): ReactNode {
  const { t } = useTranslation();
  const { isBusy, lastSource, pickInput } = useInputPicker();

  function getButtonProps(source: InputSource): ButtonProps {
    return {
      label: t(`source.${source}`),
      isBusy: isBusy && source === lastSource,
      isDisabled: isBusy && source !== lastSource,
      onPress: () => pickInput(source),
    };
  }

  return (
    <View className="gap-2 overflow-hidden rounded-media bg-surface px-5 pb-4 pt-6">
      <Stripes />
      <AppText role="heading" variant="title">
        {t("home.title")}
      </AppText>
      <AppText color="foregroundSecondary" className="pb-3">
        {t("home.subtitle")}
      </AppText>
      <Button icon="images" {...getButtonProps("photos")} />
      <ButtonRow>
        <Button variant="secondary" icon="folder-open-outline" {...getButtonProps("files")} />
        <Button variant="secondary" icon="clipboard-outline" {...getButtonProps("clipboard")} />
      </ButtonRow>
      <View aria-live="polite" className="flex-row items-center justify-center gap-1.5 pt-1.5">
        <Icon name={isBusy ? "hourglass" : "lock-closed"} size={12} color="foregroundMuted" />
        <AppText variant="caption" color="foregroundMuted" className="shrink">
          {t(isBusy ? "home.importing" : "home.privacyNote")}
        </AppText>
      </View>
    </View>
  );
}
