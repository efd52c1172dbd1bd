import { useEffect, useRef, useState, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, Platform, type LayoutChangeEvent, type View } from "react-native";
import { captureRef } from "react-native-view-shot";

import { useBusyAction } from "../../hooks/useBusyAction";
import { logFailure } from "../../services/logFailure";
import { useApp } from "../../store/AppContext";
import { showFailure } from "../../store/showToast";

const CARD_WIDTH_PX = 1080;

interface CardSharing {
  cardRef: RefObject<View | null>;
  onCardLayout: (event: LayoutChangeEvent) => void;
  isSharing: boolean;
  shareCard: () => void;
}

export function useCardSharing(): CardSharing {
  const { t } = useTranslation();
  const { files, sharing } = useApp().services;
  const cardRef = useRef<View>(null);
  const [aspectRatio, setAspectRatio] = useState(1);
  const [cardUri, setCardUri] = useState<string | null>(null);

  // On Android the receiving app may still read the file after the share sheet has closed.
  useEffect(() => {
    if (!cardUri) return;
    return () => void files.deleteTemporaryFile(cardUri).catch(logFailure("Deleting the card"));
  }, [cardUri, files]);

  async function captureAndShareCard(): Promise<void> {
    // view-shot takes the output size in points on iOS and in pixels on Android.
    const width = Platform.OS === "ios" ? CARD_WIDTH_PX / PixelRatio.get() : CARD_WIDTH_PX;
    const height = Math.round(width / aspectRatio);
    const uri = await captureRef(cardRef, { format: "png", result: "tmpfile", width, height });
    setCardUri(uri);
    await sharing.shareImage(uri, "image/png");
  }

  const [isSharing, shareCard] = useBusyAction(() =>
    captureAndShareCard().catch(showFailure(t("share.failed"))),
  );

  function onCardLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) setAspectRatio(layout.width / layout.height);
  }

  return { cardRef, onCardLayout, isSharing, shareCard };
}
