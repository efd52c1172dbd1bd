import { useRef, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, Platform, type View } from "react-native";
import { captureRef } from "react-native-view-shot";

import { useBusyAction } from "../../hooks/useBusyAction";
import { useDeletionOnUnmount } from "../../hooks/useDeletionOnUnmount";
import { useApp } from "../../store/AppContext";
import { showFailure } from "../../store/showToast";
import { CARD_PIXEL_RATIO, CARD_SIZES, type CardFormat } from "./cardFormats";

interface CardSharing {
  /** The view to capture. It must have the size of `format`. */
  cardRef: RefObject<View | null>;
  isSharing: boolean;
  shareCard: () => void;
}

export function useCardSharing(format: CardFormat): CardSharing {
  const { t } = useTranslation();
  const { sharing } = useApp().services;
  const cardRef = useRef<View>(null);
  const deleteOnUnmount = useDeletionOnUnmount();

  async function captureAndShareCard(): Promise<void> {
    // view-shot takes the output size in points on iOS and in pixels on Android.
    const scale = CARD_PIXEL_RATIO / (Platform.OS === "ios" ? PixelRatio.get() : 1);
    const { width, height } = CARD_SIZES[format];
    const outputSize = { width: width * scale, height: height * scale };
    const uri = await captureRef(cardRef, { format: "png", result: "tmpfile", ...outputSize });
    // On Android the receiving app may still read the file after the share sheet has closed.
    deleteOnUnmount(uri);
    await sharing.shareImage(uri, "image/png");
  }

  const [isSharing, shareCard] = useBusyAction(() =>
    captureAndShareCard().catch(showFailure(t("share.failed"))),
  );
  return { cardRef, isSharing, shareCard };
}
