import { getTranslator } from "../../__tests__/getTranslator";
import { formatDate, formatDay, formatRecentTime, formatTime } from "../dates";

// An ISO time without an offset is local, so these tests pass in every time zone.
const NOW_ISO_TIME = "2025-03-14T15:30:00";
const NOW = new Date(NOW_ISO_TIME);

const t = getTranslator("en-GB");

test.each([
  ["en-US", "Mar 14, 2025"],
  ["en-GB", "14 Mar 2025"],
  ["de", "14. März 2025"],
  ["ja", "2025年3月14日"],
  ["ko", "2025년 3월 14일"],
])("formatDate follows the conventions of %s", (languageTag, expectedDate) => {
  expect(formatDate(getTranslator(languageTag), NOW_ISO_TIME)).toBe(expectedDate);
});

test.each([
  ["en-US", /^3:30\sPM$/],
  ["de", /^15:30$/],
])("formatTime follows the hour cycle of %s", (languageTag, expectedPattern) => {
  expect(formatTime(getTranslator(languageTag), NOW_ISO_TIME)).toMatch(expectedPattern);
});

describe("formatDay", () => {
  test.each([
    ["2025-03-14T00:00:00", "Today"],
    ["2025-03-13T23:59:59", "Yesterday"],
    ["2025-03-13T00:00:00", "Yesterday"],
    ["2025-03-12T23:59:59", "12 Mar 2025"],
  ])("formats %s as %s", (isoTime, expectedDay) => {
    expect(formatDay(t, isoTime, NOW)).toBe(expectedDay);
  });

  test("recognizes the previous day across a year boundary", () => {
    expect(formatDay(t, "2024-12-31T12:00:00", new Date("2025-01-01T08:00:00"))).toBe("Yesterday");
  });
});

describe("formatRecentTime", () => {
  test.each([
    ["2025-03-14T15:29:01", "Just now"],
    ["2025-03-14T15:29:00", "1 min ago"],
    ["2025-03-14T14:30:01", "59 min ago"],
    ["2025-03-14T14:30:00", "14:30"],
    ["2025-03-13T22:00:00", "Yesterday"],
  ])("formats %s as %s", (isoTime, expectedTime) => {
    expect(formatRecentTime(t, isoTime, NOW)).toBe(expectedTime);
  });

  test("shows no negative count for a future time", () => {
    expect(formatRecentTime(t, "2025-03-14T15:35:00", NOW)).toBe("Just now");
  });
});
