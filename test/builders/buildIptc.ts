import { encodeUint16BE, encodeUint32BE, encodeUtf8, joinBytes } from "./joinBytes";

const DATASET_NUMBERS = {
  ObjectName: 5,
  Keywords: 25,
  SpecialInstructions: 40,
  OriginatingProgram: 65,
  "By-line": 80,
  Credit: 110,
  Source: 115,
  "Caption-Abstract": 120,
};

export type IptcDatasets = { [Name in keyof typeof DATASET_NUMBERS]?: string };

/** Builds IPTC-IIM datasets in UTF-8. */
export function buildIptc(datasets: IptcDatasets): Uint8Array {
  const textDatasets = Object.entries(datasets).map(([name, text]) =>
    buildIptcDataset(2, DATASET_NUMBERS[name as keyof IptcDatasets], encodeUtf8(text)),
  );
  return joinBytes(buildIptcDataset(1, 90, joinBytes("\x1b%G")), ...textDatasets);
}

export function buildIptcDataset(record: number, dataset: number, data: Uint8Array): Uint8Array {
  return joinBytes([0x1c, record, dataset], encodeUint16BE(data.length), data);
}

export function buildIptcResource(datasets: IptcDatasets): Uint8Array {
  return buildPhotoshopResource(0x0404, buildIptc(datasets));
}

export function buildPhotoshopResource(resourceId: number, data: Uint8Array): Uint8Array {
  const padding = new Uint8Array(data.length % 2);
  return joinBytes(
    "8BIM",
    encodeUint16BE(resourceId),
    [0, 0],
    encodeUint32BE(data.length),
    data,
    padding,
  );
}
