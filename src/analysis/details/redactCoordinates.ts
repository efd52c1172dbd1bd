const COORDINATE_PATTERNS = [
  // `lat=43.4684`, `"GPSLongitude": "11,52.9E"`
  /(?:\b|_|gps)(?:lat(?:itude)?|lo?ng?|longitude)\b["':=\s]{1,6}[+-]?\d{1,3}[.,][\d.]{2,}/,
  // `43° 28′ 6.4″ N`, `43 deg 28' 6.4" N`, `43.468° N`
  /\d{1,3}(?:[.,]\d{1,20})? ?(?:°|deg)[\d\s.,'"′″]{0,20}[NSEW]\b/,
  // `43.4684, 11.8815`, `43.468N 11.882E`, and ISO 6709's `+43.4684+011.8815`
  /[+-]?\d{1,3}\.\d{3,20}[°NS\s,;/+-]{1,6}\d{1,3}\.\d{3,}/,
];
const COORDINATES = new RegExp(COORDINATE_PATTERNS.map(({ source }) => source).join("|"), "gi");

/** Replaces geographic coordinates in free text, for text that is stored or leaves the app. */
export function redactCoordinates(text: string): string {
  return text.replace(COORDINATES, "[…]");
}
