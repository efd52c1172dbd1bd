import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { indexFields } from "../indexFields";
import { matchSignatureRules } from "../matchSignatureRules";
import { SIGNATURE_RULES } from "../SignatureRule";
import { createField } from "./createField";

const EXAMPLE_DIRECTORY = join(__dirname, "examples");

const examples = readdirSync(EXAMPLE_DIRECTORY)
  .flatMap((name) =>
    Object.entries(JSON.parse(readFileSync(join(EXAMPLE_DIRECTORY, name), "utf8"))),
  )
  .map(([ruleId, example]) => ({ ruleId, ...example }));

function listCases(listName) {
  return examples.flatMap((example) => example[listName].map((value) => ({ ...example, value })));
}

function listMatchingRuleIds({ field, otherField = {}, value }) {
  const exampleField = createField({ ...field, value });
  return matchSignatureRules(indexFields([exampleField, createField(otherField)]))
    .filter((match) => match.field === exampleField)
    .map(({ rule }) => rule.id);
}

test("each rule has a matching and a non-matching example", () => {
  const coveredRuleIds = examples
    .filter(({ matching, nonMatching }) => matching.length > 0 && nonMatching.length > 0)
    .map(({ ruleId }) => ruleId);

  expect(coveredRuleIds.sort()).toEqual(SIGNATURE_RULES.map(({ id }) => id).sort());
});

test("each rule uses the values that its type allows", () => {
  const expectedRule = expect.objectContaining({
    source: expect.stringMatching(/^(any|c2pa|exif|xmp|media_tag)$/),
    kind: expect.stringMatching(/^(proof|indication)$/),
    strength: expect.stringMatching(/^(strong|moderate|weak)$/),
    finding: expect.stringMatching(
      /^(ai_declaration|aigc_label|generator_tag|generation_parameters|generator_credit)$/,
    ),
  });

  expect(SIGNATURE_RULES).toEqual(SIGNATURE_RULES.map(() => expectedRule));
});

test.each(listCases("matching"))("$ruleId matches $value", (example) => {
  expect(listMatchingRuleIds(example)).toEqual([example.ruleId]);
});

test.each(listCases("nonMatching"))("$ruleId ignores $value", (example) => {
  expect(listMatchingRuleIds(example)).toEqual([]);
});

test.each(listCases("matching"))(
  "$ruleId exports no text around $value",
  ({ field, otherField = {}, value }) => {
    const location = "48.85837, 2.29448";
    const fields = [
      `${value} ${location}`,
      `${location} ${value}`,
      value.replace(", ", `, ${location}, `),
    ].map((text) => createField({ ...field, value: text }));

    const matches = matchSignatureRules(indexFields([...fields, createField(otherField)]));

    expect(matches.map(({ matchedText }) => matchedText).join()).not.toMatch(/85837|29448/);
  },
);
