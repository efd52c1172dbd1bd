import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Check } from "../../checks/Check";
import { CheckLoader } from "../../components/check/CheckLoader";
import { MediaPlaceholder } from "../../components/check/MediaPlaceholder";
import { Picture } from "../../components/common/Picture";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { formatFileName } from "../../i18n/formatting/fileText";
import { usePictureUri } from "../../store/useCheck";

export function PictureScreen(): ReactNode {
  return <CheckLoader>{(check) => <UncroppedPicture check={check} />}</CheckLoader>;
}

function UncroppedPicture({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const pictureUri = usePictureUri(check);
  const insets = useSafeAreaInsets();

  return (
    <>
      <ScreenHeader title={formatFileName(t, check.fileName)} exit="close" />
      <View className="flex-1" style={{ marginBottom: insets.bottom }}>
        <Picture
          uri={pictureUri}
          contentFit="contain"
          fallback={<MediaPlaceholder mediaType={check.mediaType} />}
        />
      </View>
    </>
  );
}
