import { Field } from "@noble/curves/abstract/modular.js";
import * as fc from "fast-check";

import { createBarrettField } from "../createBarrettField";

// The library's point formulas pass unreduced and negative operands.
const modulusAndOperands = fc.bigInt({ min: 2n, max: 1n << 600n }).chain((modulus) => {
  const operand = fc.bigInt({ min: -16n * modulus, max: 16n * modulus });
  return fc.tuple(fc.constant(modulus), operand, operand);
});

test.each(["create", "add", "sub", "mul", "sqr"])("matches the library's %s", (operation) => {
  const property = fc.property(modulusAndOperands, ([modulus, left, right]) => {
    const result = createBarrettField(Field(modulus))[operation](left, right);

    expect(result).toBe(Field(modulus)[operation](left, right));
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test("reduces a value that is too large for an exact quotient estimate", () => {
  const value = 10n ** 100n;

  expect(createBarrettField(Field(101n)).create(value)).toBe(value % 101n);
});

test("computes a modular power", () => {
  expect(createBarrettField(Field(1009n)).pow(7n, 300n)).toBe(7n ** 300n % 1009n);
});
