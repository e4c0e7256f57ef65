const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;
/** Consecutive seeds give nearly equal first values, so these are discarded. */
const DISCARDED_VALUE_COUNT = 4;

export interface RandomSource {
  /** Returns a value between `min` and `max`, both exclusive. */
  getUniform(min?: number, max?: number): number;
  /** Returns a normally distributed value with mean 0 and variance 1. */
  getGaussian(): number;
}

/** A Lehmer generator (MINSTD). Equal integer seeds give equal sequences. */
export function createRandomSource(seed: number): RandomSource {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;

  function getUniform(min = 0, max = 1): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + ((max - min) * state) / MODULUS;
  }

  /** The Box-Muller transform. */
  function getGaussian(): number {
    const radius = Math.sqrt(-2 * Math.log(getUniform()));
    return radius * Math.cos(getUniform(0, 2 * Math.PI));
  }

  for (let index = 0; index < DISCARDED_VALUE_COUNT; index++) {
    getUniform();
  }
  return {getUniform, getGaussian};
}
