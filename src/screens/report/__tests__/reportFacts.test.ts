import { buildCheck, buildCredentials } from "../../../../test/builders/buildCheck";
import { getTranslator } from "../../../i18n/__tests__/getTranslator";
import { getDetailsCaveat, listOriginFacts, listPrivateFacts } from "../reportFacts";

const t = getTranslator("en");
const NOW = new Date(2027, 0, 9, 23, 30);

test.each([
  ["2008-10-22T16:44:01", "Oct 22, 2008 · 18 years ago"],
  ["2025-01-10", "Jan 10, 2025 · 23 months ago"],
  ["2026-12-09", "Dec 9, 2026 · 1 month ago"],
  ["2026-12-10", "Dec 10, 2026 · 30 days ago"],
  ["2027-01-08T23:50:00-11:00", "Jan 8, 2027 · 1 day ago"],
  ["2027-01-09T00:10:00+13:00", "Jan 9, 2027 · today"],
  ["2027-03-01", "Mar 1, 2027 · in the future"],
])("formats the capture time %s as %s", (takenAt, expectedValue) => {
  const coverage = { ...buildCheck().coverage, details: { takenAt } };

  const facts = listOriginFacts(t, buildCheck({ coverage }), NOW);

  expect(facts).toEqual([{ label: "Taken", value: expectedValue }]);
});

test("names the southern and western hemispheres", () => {
  const location = { coordinates: { latitude: -33.4569, longitude: -70.6483 }, placeNames: [] };

  const facts = listPrivateFacts(t, buildCheck(), location);

  expect(facts[0].value).toMatch(/^33\.457°\sS,\s70\.648°\sW$/);
});

test.each([{ bindingStatus: "mismatch" }, { signatureStatus: "invalid" }])(
  "warns that the details may be another file's under credentials with %j",
  (statuses) => {
    const check = buildCheck({ credentials: buildCredentials(statuses) });

    expect(getDetailsCaveat(t, check)).toContain("may come from another file");
  },
);
