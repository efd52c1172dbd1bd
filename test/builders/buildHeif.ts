import { buildBox, buildC2paBox, buildFullBox } from "./buildBox";
import { buildExif, type ExifTags } from "./buildExif";
import { buildHandlerBox } from "./buildMp4Tags";
import { buildXmp, type XmpProperties } from "./buildXmp";
import { encodeUint16BE, encodeUint32BE, joinBytes } from "./joinBytes";

const TILE_ITEM_ID = 1;
const PRIMARY_ITEM_ID = 2;
const FIRST_METADATA_ITEM_ID = 3;

export interface HeifItem {
  type: "Exif" | "mime";
  data: Uint8Array;
}

export interface HeifOptions {
  /** The major brand, then the compatible brands. */
  brands?: string[];
  width?: number;
  height?: number;
  /** Further properties of the primary item. */
  properties?: Uint8Array[];
  exif?: ExifTags;
  xmp?: XmpProperties;
  items?: HeifItem[];
  itemContainer?: "mdat" | "idat";
  manifestStore?: Uint8Array;
}

/** A tiled image without image data. The 512-pixel tile precedes the primary item. */
export function buildHeif(options: HeifOptions = {}): Uint8Array {
  const { brands = ["heic", "mif1"], itemContainer = "mdat", exif, xmp, manifestStore } = options;
  const items = [...(options.items ?? [])];
  if (exif)
    items.push({ type: "Exif", data: joinBytes(encodeUint32BE(6), "Exif\0\0", buildExif(exif)) });
  if (xmp) items.push({ type: "mime", data: buildXmp(xmp) });

  const [majorBrand = "", ...compatibleBrands] = brands;
  const head = joinBytes(
    buildBox("ftyp", majorBrand, encodeUint32BE(0), ...compatibleBrands),
    manifestStore ? buildC2paBox(manifestStore) : [],
  );
  const isInItemData = itemContainer === "idat";
  const dataBox = buildBox(itemContainer, ...items.map((item) => item.data));
  const metaBox = buildFullBox(
    "meta",
    buildHandlerBox("pict"),
    buildFullBox("pitm", encodeUint16BE(PRIMARY_ITEM_ID)),
    buildFullBox("iinf", encodeUint16BE(items.length), ...items.map(buildItemEntry)),
    buildLocationBox(items, isInItemData, isInItemData ? 0 : head.length + 8),
    buildPropertiesBox(options),
    isInItemData ? dataBox : [],
  );
  return joinBytes(head, isInItemData ? [] : dataBox, metaBox);
}

function buildItemEntry({ type }: HeifItem, index: number): Uint8Array {
  const contentType = type === "mime" ? "application/rdf+xml\0" : "";
  const itemId = encodeUint16BE(FIRST_METADATA_ITEM_ID + index);
  return buildBox("infe", [2, 0, 0, 0], itemId, encodeUint16BE(0), type, "\0", contentType);
}

function buildLocationBox(items: HeifItem[], isInItemData: boolean, firstOffset: number) {
  let offset = firstOffset;
  const entries = items.map(({ data }, index) => {
    const extent = [offset, data.length].flatMap(encodeUint32BE);
    offset += data.length;
    // Item id, construction method, data reference index and extent count.
    const header = [FIRST_METADATA_ITEM_ID + index, Number(isInItemData), 0, 1].flatMap(
      encodeUint16BE,
    );
    return joinBytes(header, extent);
  });
  return buildBox("iloc", [1, 0, 0, 0], [0x44, 0], encodeUint16BE(items.length), ...entries);
}

function buildPropertiesBox({ width = 4032, height = 3024, properties = [] }: HeifOptions) {
  const primaryProperties = [
    buildFullBox("ispe", encodeUint32BE(width), encodeUint32BE(height)),
    ...properties,
  ];
  const primaryIndexes = primaryProperties.map((_, index) => index + 2);
  return buildBox(
    "iprp",
    buildBox(
      "ipco",
      buildFullBox("ispe", encodeUint32BE(512), encodeUint32BE(512)),
      ...primaryProperties,
    ),
    buildFullBox(
      "ipma",
      encodeUint32BE(2),
      [...encodeUint16BE(TILE_ITEM_ID), 1, 1],
      [...encodeUint16BE(PRIMARY_ITEM_ID), primaryIndexes.length, ...primaryIndexes],
    ),
  );
}
