import { FpPow, type IField, mod } from "@noble/curves/abstract/modular.js";
import { bitLen } from "@noble/curves/utils.js";

/** Precision beyond the size of a product, which makes the quotient estimate almost always exact. */
const GUARD_BITS = 32;

/**
 * Returns `baseField` with Barrett reduction in place of `%`. Hermes 250829098.0.17 divides a BigInt
 * one bit at a time (`APInt::tcDivide`). The field is not constant-time: use it for public values.
 */
export function createBarrettField(baseField: IField<bigint>): IField<bigint> {
  const modulus = baseField.ORDER;
  const shift = BigInt(2 * bitLen(modulus) + GUARD_BITS);
  const reciprocal = (1n << shift) / modulus;

  function reduceValue(value: bigint): bigint {
    const quotientEstimate = (value * reciprocal) >> shift;
    // The remainder is congruent to `value` whatever the estimate, so an error costs only time.
    const remainder = value - quotientEstimate * modulus;
    return remainder >= 0n && remainder < modulus ? remainder : mod(remainder, modulus);
  }

  // `baseField` is frozen, so the overrides go on an object that inherits from it.
  const field: IField<bigint> = Object.create(baseField, {
    create: { value: reduceValue },
    add: { value: (left: bigint, right: bigint) => reduceValue(left + right) },
    sub: { value: (left: bigint, right: bigint) => reduceValue(left - right) },
    mul: { value: (left: bigint, right: bigint) => reduceValue(left * right) },
    sqr: { value: (value: bigint) => reduceValue(value * value) },
    pow: { value: (base: bigint, exponent: bigint) => FpPow(field, base, exponent) },
  });
  return field;
}
