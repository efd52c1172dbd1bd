import { describeFileDetails } from "../describeFileDetails";
import { parseTagTime } from "../parseTagTime";
import { redactCoordinates } from "../redactCoordinates";

function describeFields(entries, metadata = {}) {
  const fields = entries.map(([key, value, role = "other"]) => ({ key, value, role }));
  return describeFileDetails({ fields, ...metadata });
}

describe("describeFileDetails", () => {
  test("joins the capture time and its UTC offset", () => {
    const details = describeFields([
      ["DateTimeOriginal", "2008:10:22 16:44:01"],
      ["OffsetTimeOriginal", "+02:00"],
      ["xmp:CreateDate", "2026-01-01"],
    ]);

    expect(details).toEqual({ takenAt: "2008-10-22T16:44:01+02:00" });
  });

  test("does not report an editor's date as a capture time", () => {
    expect(describeFields([["xmp:CreateDate", "2026-01-01"]])).toEqual({ createdAt: "2026-01-01" });
  });

  test("falls back to the container's creation time", () => {
    const details = describeFields([], { creationTime: "2024-05-01T10:00:00.000Z" });

    expect(details).toEqual({ createdAt: "2024-05-01T10:00:00Z" });
  });

  test("lists a creator once", () => {
    const { credit } = describeFields([
      ["Artist", "Ana Ruiz", "creator"],
      ["Copyright", "© 2019 Ana Ruiz", "credit"],
      ["dc:creator", "Ana Ruiz", "creator"],
      ["photoshop:Credit", "Example Press", "credit"],
    ]);

    expect(credit).toBe("© 2019 Ana Ruiz · Example Press");
  });

  test.each(["OLYMPUS DIGITAL CAMERA", "(unspecified)", 'Workflow: {"id": 1}', "4d2a".repeat(16)])(
    "skips the generated caption %s",
    (text) => {
      const { caption } = describeFields([
        ["ImageDescription", text, "caption"],
        ["dc:description", "The town square", "caption"],
      ]);

      expect(caption).toBe("The town square");
    },
  );

  test("stores no coordinates from a caption", () => {
    const { caption } = describeFields([["Subject", "Home, 43.46844, 11.88152", "caption"]]);

    expect(caption).toBe("Home, […]");
  });

  test("bounds a caption", () => {
    const { caption } = describeFields([["Subject", "word ".repeat(20_000), "caption"]]);

    expect(caption).toHaveLength(600);
  });
});

describe("parseTagTime", () => {
  test.each([
    ["2008:10:22 16:44:01", "2008-10-22T16:44:01"],
    ["2008-10-22T16:44:01.25-0700", "2008-10-22T16:44:01-07:00"],
    ["2008-10-22T16:44Z", "2008-10-22T16:44:00Z"],
    ["D:20081022164401+05'30'", "2008-10-22T16:44:01+05:30"],
    ["20081022", "2008-10-22"],
    ["2008:10:22 99:99:99", "2008-10-22"],
  ])("converts %s", (text, expected) => {
    expect(parseTagTime(text)).toBe(expected);
  });

  test.each(["0000:00:00 00:00:00", "1970-01-01T00:00:00Z", "2023:02:30", "2008", "yesterday"])(
    "rejects %s",
    (text) => {
      expect(parseTagTime(text)).toBeUndefined();
    },
  );
});

describe("redactCoordinates", () => {
  test.each([
    "43.4684, -11.8815",
    "+43.4684+011.8815",
    `43°28'6.4"N 11°52'53.4"E`,
    `43 deg 28' 6.39" N`,
    `{"lat": 43.4684, "lng": 11.8815}`,
    "GPSLatitude=43,28.1065N",
  ])("removes %s", (text) => {
    expect(redactCoordinates(`at ${text} today`)).not.toMatch(/\d/);
  });

  test.each(["Lavf59.27.100", "CFG scale: 7.5, Denoise: 0.75", "A 360° sweep", "Long 2.5 km"])(
    "keeps %s",
    (text) => {
      expect(redactCoordinates(text)).toBe(text);
    },
  );
});
