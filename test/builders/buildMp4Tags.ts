import { buildBox, buildFullBox } from "./buildBox";
import { type BytesLike, encodeUtf8, joinBytes, uint32BE } from "./joinBytes";

export function buildHandlerBox(handlerType: string, name = ""): Uint8Array {
  return buildFullBox("hdlr", uint32BE(0), handlerType, new Uint8Array(12), `${name}\0`);
}

/** The default `dataType` is UTF-8 text. */
export function buildDataBox(value: BytesLike, dataType = 1): Uint8Array {
  return buildBox("data", uint32BE(dataType), uint32BE(0), value);
}

/** A `udta` box with an iTunes item list. */
export function buildItemList(...items: Uint8Array[]): Uint8Array {
  return buildBox(
    "udta",
    buildFullBox("meta", buildHandlerBox("mdir"), buildBox("ilst", ...items)),
  );
}

export function buildTextItem(type: string, text: string): Uint8Array {
  return buildBox(type, buildDataBox(encodeUtf8(text)));
}

/** The children of a `meta` box whose items a `keys` box names. */
export function buildKeyedItems(tags: Record<string, string>): Uint8Array {
  const keys = Object.keys(tags).map((name) => buildBox("mdta", name));
  const items = Object.values(tags).map((text, index) =>
    buildTextItem(String.fromCharCode(...uint32BE(index + 1)), text),
  );
  return joinBytes(
    buildHandlerBox("mdta"),
    buildFullBox("keys", uint32BE(keys.length), ...keys),
    buildBox("ilst", ...items),
  );
}
