import { createTagFields } from "../fields";

test.each([
  ["TSSE", "software"],
  ["ISFT", "software"],
  ["©too", "software"],
  ["ENCODER", "software"],
  ["com.apple.quicktime.software", "software"],
  ["com.android.manufacturer", "cameraMake"],
  ["TIT2", "title"],
  ["USLT", "title"],
  ["TCOM", "creator"],
  ["DESCRIPTION", "comment"],
  ["workflow", "other"],
  ["constructor", "other"],
])("gives the key %s the role %s", (key, role) => {
  expect(createTagFields("Block", key, "value")).toEqual([
    { source: "media_tag", block: "Block", key, role, value: "value" },
  ]);
});

test("returns a field for each NUL-separated value", () => {
  const fields = createTagFields("Block", "TPE1", "Ada\0Grace\0\0");

  expect(fields.map((field) => field.value)).toEqual(["Ada", "Grace"]);
});

test("keeps the text after more separators than the value limit", () => {
  expect(createTagFields("ID3v2.4", "COMM", `${"\0".repeat(5000)}Take 1`)).toMatchObject([
    { value: "Take 1" },
  ]);
});

test("returns no field for blank text", () => {
  expect(createTagFields("Block", "TPE1", "  \0")).toEqual([]);
});
