import type { FileFormat } from "../analysis/MediaMetadata";
import type { Check } from "./Check";

// A file name chooses only the wording of a result, never its verdict.

/** Why a file has none of its original's metadata. */
export type CopyKind = "paste" | "screenshot" | "stripped" | "video" | "untagged_audio";

const APP_NAME_PATTERNS = {
  WhatsApp: /^IMG-(?:\d{8}-)?WA\d|^WhatsApp |^PHOTO-\d{4}(?:-\d\d){5}/,
  Telegram: /^photo_\d{4}-\d\d-\d\d[_ ]|^photo_\d{15,}_[a-z]\./,
  Signal: /^signal-\d{4}-/,
  Facebook: /^FB_IMG_\d/,
  Messenger: /^received_\d{10}|^Messenger_creation_/,
  WeChat: /^mmexport\d|^微信图片_/,
  KakaoTalk: /^KakaoTalk_/,
  LINE: /^LINE_ALBUM_/,
};

const SCREENSHOT_NAME =
  /^(?:screen ?shot|captura de (?:pantalla|tela)|capture d.écran|bildschirmfoto|schermata|スクリーンショット|스크린샷|截屏|屏幕截图)/i;

const VOICE_NOTE_FORMATS: FileFormat[] = ["amr", "caf", "3gp"];
const VOICE_NOTE_NAME = /^PTT-|^WhatsApp |^signal-|^audio_\d{4}-|^audioclip-|voice|\.opus$/i;

/** Returns null for a file that still has credentials or camera data. */
export function getCopyKind(check: Check): CopyKind | null {
  const { coverage, credentials, mediaType } = check;
  if (credentials || coverage.cameraName) return null;
  switch (mediaType) {
    case "image":
      if (coverage.isReencoded) return "paste";
      return isScreenshot(check) ? "screenshot" : "stripped";
    case "video":
      return "video";
    case "audio":
      return coverage.hasTags === false ? "untagged_audio" : null;
    case "pdf":
      return null;
  }
}

export function findChatAppName({ fileName }: Check): string | undefined {
  return Object.entries(APP_NAME_PATTERNS).find(([, pattern]) => pattern.test(fileName))?.[0];
}

export function isScreenshot(check: Pick<Check, "coverage" | "fileName">): boolean {
  // Apple's file systems report names in decomposed form.
  return check.coverage.isScreenshot || SCREENSHOT_NAME.test(check.fileName.normalize());
}

export function isVoiceNote({ mediaType, format, fileName }: Check): boolean {
  if (mediaType !== "audio") return false;
  return VOICE_NOTE_FORMATS.includes(format) || VOICE_NOTE_NAME.test(fileName);
}
