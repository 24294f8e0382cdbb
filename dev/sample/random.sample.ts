/** Picks deterministically, using the digits of a sine as a cheap hash of `seed`. */
export function pickBySeed<Value>(values: Value[], seed: number): Value {
  const fraction = Math.abs(Math.sin(seed) * 10_000) % 1;
  return values[Math.floor(fraction * values.length)] as Value;
}
