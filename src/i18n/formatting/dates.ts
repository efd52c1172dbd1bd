import type { TFunction } from "i18next";

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;

// The catalogue's `datetime` formats go through i18next, which caches each Intl.DateTimeFormat.

export function formatDate(t: TFunction, isoTime: string): string {
  return t("format.date", { value: new Date(isoTime) });
}

export function formatTime(t: TFunction, isoTime: string): string {
  return t("format.time", { value: new Date(isoTime) });
}

/** "Today", "Yesterday" or the date, by the device's calendar. */
export function formatDay(t: TFunction, isoTime: string, now = new Date()): string {
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (isSameDay(new Date(isoTime), now)) return t("time.today");
  if (isSameDay(new Date(isoTime), yesterday)) return t("time.yesterday");
  return formatDate(t, isoTime);
}

/** "Just now", "2 min ago", today's time, or the day. */
export function formatRecentTime(t: TFunction, isoTime: string, now = new Date()): string {
  const elapsedMinutes = Math.floor((now.getTime() - Date.parse(isoTime)) / MINUTE_MS);
  if (elapsedMinutes < 1) return t("time.justNow");
  if (elapsedMinutes < MINUTES_PER_HOUR) return t("time.minutesAgo", { count: elapsedMinutes });
  return isSameDay(new Date(isoTime), now) ? formatTime(t, isoTime) : formatDay(t, isoTime, now);
}

function isSameDay(first: Date, second: Date): boolean {
  return first.toDateString() === second.toDateString();
}

/** The local date as `2027-01-09`, which sorts in a list of files. */
export function formatFileDate(time: Date): string {
  return [time.getFullYear(), time.getMonth() + 1, time.getDate()]
    .map((part) => String(part).padStart(2, "0"))
    .join("-");
}
