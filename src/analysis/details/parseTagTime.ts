const DATE = /(\d{4})[-:/]?(\d{2})[-:/]?(\d{2})/;
const TIME = /[T ]?(\d{2}):?(\d{2})(?::?(\d{2}))?(?:\.\d+)?/;
const UTC_OFFSET = / ?(Z|[+-]\d{2})[:']?(\d{2})?/;
/** Covers ISO 8601, EXIF's `2008:10:22 16:44:01`, IPTC's `20081022` and PDF's `D:20081022164401`. */
const TAG_TIME_PATTERN = new RegExp(
  `^(?:D:)?${DATE.source}(?:${TIME.source}(?:${UTC_OFFSET.source})?)?`,
);
/** The QuickTime and Unix epochs, which a writer without a clock stores. */
const EPOCH_DATES = ["1904-01-01", "1970-01-01"];
const MIN_YEAR = 1800;

/**
 * Returns `text` as ISO 8601, with a time of day and a UTC offset only if `text` has them. Returns
 * undefined for a placeholder such as `0000:00:00 00:00:00`.
 */
export function parseTagTime(text: string): string | undefined {
  const match = TAG_TIME_PATTERN.exec(text);
  if (!match) return undefined;
  const [, year, month, day, hour, minute, second = "00", offsetHour, offsetMinute = "00"] = match;

  const date = `${year}-${month}-${day}`;
  // Date.UTC carries an overflow, so 30 February does not round-trip.
  const calendarTime = new Date(Date.UTC(Number(year), Number(month) - 1, Number(day)));
  const isValidDate = Number(year) >= MIN_YEAR && calendarTime.toISOString().startsWith(date);
  if (!isValidDate || EPOCH_DATES.includes(date)) return undefined;
  if (!(Number(hour) < 24 && Number(minute) < 60 && Number(second) < 60)) return date;

  const localTime = `${date}T${hour}:${minute}:${second}`;
  if (!offsetHour) return localTime;
  return localTime + (offsetHour === "Z" ? "Z" : `${offsetHour}:${offsetMinute}`);
}
