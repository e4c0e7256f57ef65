import type {RandomSource} from './randomSource';

// These values reproduce phone error measured against a wheel, which grows by
// about 0.2 m in 1 s, 1.1 m in 10 s and 2.2 m in 30 s.
const STANDARD_DEVIATION_M = 3;
const CORRELATION_TIME_SEC = 80;
const SMOOTHING_WINDOW_SEC = 3;

export interface AxisNoise {
  advanceBy(durationSec: number): void;
  getErrorM(): number;
}

/** Position error on one axis: the moving average of a Gauss-Markov process. */
export function createAxisNoise(random: RandomSource): AxisNoise {
  let elapsedSec = 0;
  let errorM = STANDARD_DEVIATION_M * random.getGaussian();
  let samples = [{elapsedSec, errorM}];

  return {
    advanceBy(durationSec) {
      const correlation = Math.exp(-durationSec / CORRELATION_TIME_SEC);
      const innovationM =
        STANDARD_DEVIATION_M * Math.sqrt(1 - correlation ** 2);
      errorM = correlation * errorM + innovationM * random.getGaussian();
      elapsedSec += durationSec;
      samples = [...samples, {elapsedSec, errorM}].filter(
        sample => elapsedSec - sample.elapsedSec < SMOOTHING_WINDOW_SEC,
      );
    },
    getErrorM: () =>
      samples.reduce((sumM, sample) => sumM + sample.errorM, 0) /
      samples.length,
  };
}
