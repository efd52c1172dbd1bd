import { useTranslation } from "react-i18next";

import type { Check } from "../checks/Check";
import { cropPreview } from "../checks/createPreview";
import { getPictureRegion } from "../checks/pictureRegions";
import { useApp } from "../store/AppContext";
import { showFailure } from "../store/showToast";
import { usePictureUri } from "../store/useCheck";
import { useBusyAction } from "./useBusyAction";
import { useDeletionOnUnmount } from "./useDeletionOnUnmount";

/**
 * Hands the picture to the share sheet, for a reverse image search in another app. The preview has
 * no metadata, and the rest of a screenshot is cropped off.
 */
export function useSourceSearch(check: Check): [isSharing: boolean, sharePicture: () => void] {
  const { t } = useTranslation();
  const { services } = useApp();
  const previewUri = usePictureUri(check);
  const deleteOnUnmount = useDeletionOnUnmount();

  async function sharePicture(): Promise<void> {
    if (!previewUri) return;
    const region = getPictureRegion(check);
    const cropUri = region && (await cropPreview(services, previewUri, region));
    // On Android the receiving app may still read the file after the share sheet has closed.
    if (cropUri) deleteOnUnmount(cropUri);
    await services.sharing.shareImage(cropUri ?? previewUri, "image/jpeg");
  }

  return useBusyAction(() => sharePicture().catch(showFailure(t("share.failed"))));
}
