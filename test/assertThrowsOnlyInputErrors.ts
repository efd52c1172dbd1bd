import * as fc from "fast-check";

import { FileRejectedError, FormatError } from "../src/analysis/errors";

const SEED = 20270109;
const RUN_COUNT = 400;
const MAX_MUTATION_COUNT = 6;

/** Asserts that `parse` throws only FormatError or FileRejectedError for corrupt `validBytes`. */
export async function assertThrowsOnlyInputErrors(
  validBytes: Uint8Array,
  parse: (bytes: Uint8Array) => unknown,
) {
  const index = fc.noBias(fc.nat(validBytes.length - 1));
  const value = fc.oneof(fc.constantFrom(0x00, 0x01, 0x7f, 0x80, 0xff), fc.nat(0xff));
  const mutations = fc.array(fc.record({ index, value }), { maxLength: MAX_MUTATION_COUNT });
  const length = fc.oneof({ arbitrary: fc.constant(validBytes.length), weight: 2 }, index);

  const property = fc.asyncProperty(fc.record({ mutations, length }), async (corruption) => {
    const bytes = Uint8Array.from(validBytes);
    for (const mutation of corruption.mutations) bytes[mutation.index] = mutation.value;
    try {
      await parse(bytes.slice(0, corruption.length));
    } catch (error) {
      if (!(error instanceof FormatError || error instanceof FileRejectedError)) throw error;
    }
  });
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}
