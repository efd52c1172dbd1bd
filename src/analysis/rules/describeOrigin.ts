import type { Coverage } from "../Analysis";
import type { FieldRole, MetadataField } from "../MediaMetadata";
import type { RuleMatch } from "./matchSignatureRules";

export type FileOrigin = Pick<Coverage, "cameraName" | "softwareName" | "isScreenshot">;

/** A longer value is data that a program stored in the field. */
const MAX_NAME_LENGTH = 100;
/** iOS writes only its version as Software. */
const BARE_VERSION = /^[\d.]+$/;
/** Android writes its build name as the Software of a screenshot. */
const SCREENSHOT_SOFTWARE = /^(?:Android |gnome-screenshot|Greenshot|ShareX|Snipaste)/;

/** Reads what `fields` say about the device and the program that wrote the file. */
export function describeOrigin(fields: MetadataField[], matches: RuleMatch[]): FileOrigin {
  const nameFields = fields.filter(({ value }) => value.length <= MAX_NAME_LENGTH);
  const hasGeneratorAsCamera = matches.some(
    ({ field }) => field.role === "cameraMake" || field.role === "cameraModel",
  );
  const cameraName = hasGeneratorAsCamera ? null : readCameraName(nameFields);
  const software = nameFields.find(
    ({ role, value }) => role === "software" && !BARE_VERSION.test(value),
  );
  return {
    cameraName,
    softwareName: software?.value ?? null,
    isScreenshot: cameraName === null && nameFields.some(isScreenshotLabel),
  };
}

function readCameraName(fields: MetadataField[]): string | null {
  const make = findValue(fields, "cameraMake");
  const model = findValue(fields, "cameraModel");
  if (!make || !model) return make ?? model;
  // Many models repeat the brand: Make "NIKON CORPORATION", Model "NIKON D70".
  const [brand = ""] = make.toLowerCase().split(" ", 1);
  return model.toLowerCase().includes(brand) ? model : `${make} ${model}`;
}

function findValue(fields: MetadataField[], role: FieldRole): string | null {
  return fields.find((field) => field.role === role)?.value ?? null;
}

function isScreenshotLabel({ role, key, value }: MetadataField): boolean {
  if (role === "software") return SCREENSHOT_SOFTWARE.test(value);
  if (role === "sourceType") return value.endsWith("screenCapture");
  return (role === "comment" || key === "Samsung_Capture_Info") && value === "Screenshot";
}
