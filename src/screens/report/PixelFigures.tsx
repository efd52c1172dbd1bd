import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Spectrum } from "../../analysis/pixels/types";
import { findVisibleMark, type Check } from "../../checks/Check";
import { MediaPlaceholder } from "../../components/check/MediaPlaceholder";
import { AppText } from "../../components/common/AppText";
import { Picture } from "../../components/common/Picture";
import { usePictureUri } from "../../store/useCheck";
import { MarkLocation } from "./MarkLocation";
import { SpectrumImage } from "./SpectrumImage";

const FIGURE_GAP = 8;

export function PixelFigures({ check, spectrum }: { check: Check; spectrum: Spectrum }): ReactNode {
  const { t } = useTranslation();
  const [figureSize, setFigureSize] = useState(0);
  const pictureUri = usePictureUri(check);
  const markRegion = pictureUri ? findVisibleMark(check)?.region : undefined;
  const { width = 1, height = 1 } = check;
  const picture = (
    <Picture uri={pictureUri} fallback={<MediaPlaceholder mediaType={check.mediaType} />} />
  );

  return (
    <View
      className="flex-row pb-3 pt-4"
      style={{ gap: FIGURE_GAP }}
      onLayout={(event) => setFigureSize((event.nativeEvent.layout.width - FIGURE_GAP) / 2)}
    >
      <Figure caption={t(markRegion ? "report.markLocation" : "report.examinedPicture")}>
        {markRegion ? (
          <MarkLocation region={markRegion} aspectRatio={width / height} frameSize={figureSize}>
            {picture}
          </MarkLocation>
        ) : (
          picture
        )}
      </Figure>
      <Figure caption={t("report.spectrum")}>
        {figureSize > 0 && <SpectrumImage spectrum={spectrum} size={figureSize} />}
      </Figure>
    </View>
  );
}

function Figure({ caption, children }: { caption: string; children: ReactNode }): ReactNode {
  return (
    <View accessible role="img" aria-label={caption} className="flex-1 gap-1.5">
      <View className="aspect-square overflow-hidden rounded-thumbnail bg-surfaceInset">
        {children}
      </View>
      <AppText variant="caption" color="foregroundMuted">
        {caption}
      </AppText>
    </View>
  );
}
