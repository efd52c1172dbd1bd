import { CAMERA_EXIF } from "../builders/buildExif";
import { buildJpeg } from "../builders/buildJpeg";
import { buildPng } from "../builders/buildPng";
import { joinBytes } from "../builders/joinBytes";

/** No traces. */
export const CAMERA_PHOTO = { name: "camera.jpg", bytes: buildJpeg({ exif: CAMERA_EXIF }) };

/** Suspicious. */
export const STRIPPED_PHOTO = { name: "stripped.jpg", bytes: buildJpeg() };

/** AI-generated. */
export const GENERATED_IMAGE = {
  name: "generated.png",
  bytes: buildPng({ text: { Software: "Midjourney" } }),
};

export const UNREADABLE_FILE = { name: "notes.jpg", bytes: joinBytes("Shopping list") };

/** Suspicious photos with distinct bytes. */
export function buildPhotos(count) {
  return Array.from({ length: count }, (_, index) => ({
    name: `photo-${index}.jpg`,
    bytes: buildJpeg({ width: 641 + index }),
  }));
}

/** Has SQL, markup, i18next placeholders, a line break, an emoji and a direction override. */
export const INJECTION_PAYLOAD = `'); DROP TABLE checks;--\n<b>"{{count}}" $t(common.back) $& 😀\u202egpj.exe`;
