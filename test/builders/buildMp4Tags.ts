import { buildBox, buildFullBox } from "./buildBox";
import { type BytesLike, encodeUint32BE, encodeUtf8, joinBytes } from "./joinBytes";

export function buildHandlerBox(handlerType: string, name = ""): Uint8Array {
  return buildFullBox("hdlr", encodeUint32BE(0), handlerType, new Uint8Array(12), `${name}\0`);
}

/** The default `dataType` is UTF-8 text. */
export function buildDataBox(value: BytesLike, dataType = 1): Uint8Array {
  return buildBox("data", encodeUint32BE(dataType), encodeUint32BE(0), value);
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
    buildTextItem(String.fromCharCode(...encodeUint32BE(index + 1)), text),
  );
  return joinBytes(
    buildHandlerBox("mdta"),
    buildFullBox("keys", encodeUint32BE(keys.length), ...keys),
    buildBox("ilst", ...items),
  );
}
