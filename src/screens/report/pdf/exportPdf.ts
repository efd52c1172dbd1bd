import { toBase64 } from "@exodus/bytes/base64.js";
import type { i18n as I18n, TFunction } from "i18next";

import type { RelativeRect } from "../../../analysis/Evidence";
import type { Check } from "../../../checks/Check";
import { cropPreview } from "../../../checks/createPreview";
import { isUncroppedScreenshot } from "../../../checks/exportRules";
import {
  getCloseUpRegion,
  getPictureRegion,
  getPreviewAspectRatio,
} from "../../../checks/pictureRegions";
import { formatFileDate } from "../../../i18n/formatting/dates";
import { formatCheckName } from "../../../i18n/formatting/fileText";
import { withOpenedFile } from "../../../services/FileService";
import { logFailure } from "../../../services/logFailure";
import type { Services } from "../../../services/Services";
import { buildReportHtml, type ReportImages } from "./buildReportHtml";

/** In code points. A file system allows 255 bytes, and a code point has up to four. */
const MAX_NAME_LENGTH = 50;
/** ASCII that a file system or a URI reserves, and what replaces a control character. */
const UNSAFE_NAME_CHARACTERS = /[^\w .,()+\-\u00a0-\ud7ff\ue000-\ufffc\u{10000}-\u{10ffff}]+/gu;

interface ExportRequest {
  i18n: I18n;
  services: Services;
  check: Check;
  pictureUri: string | null;
}

/** Renders the report as a PDF, and opens the share sheet. */
export async function exportPdf({
  i18n,
  services,
  check,
  pictureUri,
}: ExportRequest): Promise<void> {
  const { t, language } = i18n;
  const images =
    pictureUri && !isUncroppedScreenshot(check)
      ? await readImages(services, check, pictureUri).catch(logFailure("Reading the picture"))
      : null;
  const html = buildReportHtml({ t, language, check, images, exportTime: new Date() });
  await services.sharing.shareFile({
    fileName: getPdfFileName(t, check),
    mimeType: "application/pdf",
    content: await services.printing.renderPdf(html),
  });
}

/** Such as `IMG_4821 - Traceglass 2027-01-09.pdf`, with the local date of the check. */
function getPdfFileName(t: TFunction, check: Check): string {
  const baseName = formatCheckName(t, check)
    .replace(/(?!^)\.\w{1,5}$/, "")
    .replace(UNSAFE_NAME_CHARACTERS, "_")
    .replace(/^\./, "_");
  const date = formatFileDate(new Date(check.createdAt));
  return `${[...baseName].slice(0, MAX_NAME_LENGTH).join("")} - Traceglass ${date}.pdf`;
}

async function readImages(
  services: Services,
  check: Check,
  pictureUri: string,
): Promise<ReportImages> {
  const pictureRegion = getPictureRegion(check);
  const closeUpRegion = getCloseUpRegion(check, getPreviewAspectRatio(check));
  return {
    pictureUri: pictureRegion
      ? await readCrop(services, pictureUri, pictureRegion)
      : await readJpeg(services, pictureUri),
    closeUpUri:
      check.previewDetails?.closeUpUri ??
      (closeUpRegion && (await readCrop(services, pictureUri, closeUpRegion))),
  };
}

/** A PDF embeds the whole of an image that CSS clips, so the pixels themselves are cropped. */
async function readCrop(services: Services, uri: string, region: RelativeRect): Promise<string> {
  const cropUri = await cropPreview(services, uri, region);
  return readJpeg(services, cropUri).finally(() => services.files.deleteTemporaryFile(cropUri));
}

/** Returns a data: URI, because the print engine on iOS loads no local file. */
async function readJpeg({ files }: Services, uri: string): Promise<string> {
  const bytes = await withOpenedFile(files, uri, ({ source }) => source.readRange(0, source.size));
  if (bytes.length === 0) throw new Error(`The image at ${uri} is empty`);
  return `data:image/jpeg;base64,${toBase64(bytes)}`;
}
