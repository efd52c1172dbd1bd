import type { MediaMetadata, MetadataField } from "../MediaMetadata";
import { truncateText } from "../verdict/truncateEvidence";
import { parseTagTime } from "./parseTagTime";
import { redactCoordinates } from "./redactCoordinates";

/** What a file's tags claim about its origin. It is stored, so it never holds a location. */
export interface FileDetails {
  /** When a camera captured the content. See `parseTagTime` for the format. */
  takenAt?: string;
  /** When a program created the file. Set only without `takenAt`. */
  createdAt?: string;
  credit?: string;
  caption?: string;
}

/** In order of preference. The values of one entry's keys are the parts of one time. */
const CAPTURE_TIME_KEYS = [
  ["DateTimeOriginal", "OffsetTimeOriginal"],
  ["exif:DateTimeOriginal"],
  ["com.apple.quicktime.creationdate"],
];
const CREATION_TIME_KEYS = [
  ["photoshop:DateCreated"],
  ["DateCreated", "TimeCreated"],
  ["xmp:CreateDate"],
  ["CreationDate"],
  ["Creation Time"],
  ["©day"],
  ["TDRC"],
  ["ICRD"],
  ["DATE"],
];
/** Values that no person wrote. */
const GENERATED_TEXT_PATTERNS = [
  // The defaults of PDF libraries and cameras.
  /^\(?(?:anonymous|default|none|unknown|unspecified|untitled)\)?$/i,
  /^(?:dav|mde|btr|sdr|hdr|cof|oznor|\w+ DSC|.{0,20}digital camera|DCIM[\\/].*)$/i,
  // An identifier, a signature or JSON, with or without a label.
  /^(?:\w{1,20}: ?)?(?:[\w+/-]{32}|\{")/,
];
const MAX_CREDIT_COUNT = 3;
const MAX_CREDIT_LENGTH = 200;
const MAX_CAPTION_LENGTH = 600;

export function describeFileDetails({ fields, creationTime }: MediaMetadata): FileDetails {
  const takenAt = findTime(fields, CAPTURE_TIME_KEYS);
  const createdAt =
    !takenAt && (findTime(fields, CREATION_TIME_KEYS) ?? parseTagTime(creationTime ?? ""));
  const credit = listCredits(fields).join(" · ");
  const caption = fields.find(({ role, value }) => role === "caption" && !isGeneratedText(value));
  return {
    ...(takenAt && { takenAt }),
    ...(createdAt && { createdAt }),
    ...(credit && { credit: formatStoredText(credit, MAX_CREDIT_LENGTH) }),
    ...(caption && { caption: formatStoredText(caption.value, MAX_CAPTION_LENGTH) }),
  };
}

function findTime(fields: MetadataField[], keyGroups: string[][]): string | undefined {
  for (const keys of keyGroups) {
    const parts = keys.map((key) => fields.find((field) => field.key === key)?.value);
    const time = parts[0] && parseTagTime(parts.join(" "));
    if (time) return time;
  }
  return undefined;
}

/** EXIF, IPTC and XMP repeat each other, and a copyright notice often repeats the creator. */
function listCredits(fields: MetadataField[]): string[] {
  let credits: string[] = [];
  for (const { role, value } of fields) {
    if ((role !== "creator" && role !== "credit") || isGeneratedText(value)) continue;
    if (value.length > MAX_CREDIT_LENGTH || credits.some((text) => text.includes(value))) continue;
    credits = [...credits.filter((text) => !value.includes(text)), value];
    if (credits.length === MAX_CREDIT_COUNT) break;
  }
  return credits;
}

function isGeneratedText(text: string): boolean {
  return GENERATED_TEXT_PATTERNS.some((pattern) => pattern.test(text));
}

/** Redacts before the final truncation, which could leave half a pair of coordinates. */
function formatStoredText(text: string, maxLength: number): string {
  return truncateText(redactCoordinates(truncateText(text, 2 * maxLength)), maxLength);
}
