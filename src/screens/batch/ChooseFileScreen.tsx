import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "../../components/common/AppText";
import { Button } from "../../components/common/Button";
import { Card } from "../../components/common/Card";
import { Notice } from "../../components/common/Notice";
import { Column } from "../../components/layout/Column";
import { BottomBar, Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { formatFileName } from "../../i18n/formatting/fileText";
import { MAX_SELECTION_SIZE, type SelectedFile } from "../../services/InputService";
import { useApp } from "../../store/AppContext";
import { NotFoundScreen } from "../root/NotFoundScreen";
import { FileTile } from "./FileTile";

/** The image loader reads a whole file into memory, so it is not given a video. */
const IMAGE_NAME_PATTERN = /\.(avif|gif|hei[cf]|jpe?g|png|webp)$/i;

/** Lets a free user who shared several files check one of them, or buy Premium for all. */
export function ChooseFileScreen(): ReactNode {
  const { t } = useTranslation();
  const files = useStore(useApp().input, (state) => state.lockedFiles);
  if (files.length === 0) return <NotFoundScreen />;

  return (
    <Screen>
      <ScreenHeader title={t("batch.fileCount", { count: files.length })} exit="close" />
      <Column className="flex-1">
        <View className="-mx-[3px] flex-1">
          <FlashList
            data={files}
            numColumns={3}
            renderItem={({ item }) => <FileChoice file={item} />}
            ListHeaderComponent={Introduction}
            ListFooterComponent={<View className="h-4" />}
            showsVerticalScrollIndicator={false}
          />
        </View>
      </Column>
      <BottomBar>
        <Button
          icon="diamond"
          label={t("batch.choose.checkAll")}
          onPress={() => router.navigate("/paywall")}
        />
      </BottomBar>
    </Screen>
  );
}

function Introduction(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-5 px-[3px] pb-3">
      <Card>
        <Notice
          icon="albums"
          title={t("batch.choose.premiumTitle", { limit: MAX_SELECTION_SIZE })}
          body={t("batch.choose.premiumBody")}
        />
      </Card>
      <View className="gap-1">
        <AppText role="heading" variant="reason">
          {t("batch.choose.title")}
        </AppText>
        <AppText color="foregroundSecondary">{t("batch.choose.body")}</AppText>
      </View>
    </View>
  );
}

function FileChoice({ file }: { file: SelectedFile }): ReactNode {
  const { t } = useTranslation();
  const { checkLockedFile } = useApp().input.getState();
  const fileName = formatFileName(t, file.name);

  return (
    <View className="p-[3px]">
      <FileTile
        label={fileName}
        fileName={fileName}
        pictureUri={IMAGE_NAME_PATTERN.test(file.name) ? file.uri : null}
        icon="document"
        onPress={() => checkLockedFile(file)}
      />
    </View>
  );
}
