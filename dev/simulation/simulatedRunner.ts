import type {Coordinates, LocationPoint} from '../../src/domain/location';
import {advancePose, offsetCoordinates, type Pose} from './geodesy';
import {createAxisNoise} from './gpsNoise';
import {createRandomSource} from './randomSource';

const DEFAULT_START: Coordinates = {latitude: 51.5073, longitude: -0.1657};
const SPEED_STANDARD_DEVIATION_MPS = 0.1;

export interface SimulatedRunnerOptions {
  seed?: number;
  start?: Coordinates;
  startTimestampMs?: number;
  /** Clockwise from north. */
  bearingDeg?: number;
  /** 0 gives exact positions and speeds, and 1 the error of a typical phone. */
  noiseScale?: number;
  /** When false, `speedMps` of each point is null. */
  isSpeedReported?: boolean;
  accuracyM?: number;
}

export interface RunnerStep {
  durationSec: number;
  /** The true speed. */
  speedMps: number;
  /** A clockwise turn, made before the step. */
  turnDeg?: number;
}

export interface SimulatedRunner {
  /** Returns the point at the end of `step`. */
  advanceBy(step: RunnerStep): LocationPoint;
  getPoint(): LocationPoint;
  getTrueDistanceM(): number;
  setNoiseScale(noiseScale: number): void;
}

export function createSimulatedRunner({
  seed = 1,
  start = DEFAULT_START,
  startTimestampMs = 0,
  bearingDeg = 0,
  noiseScale = 0,
  isSpeedReported = true,
  accuracyM = 5,
}: SimulatedRunnerOptions = {}): SimulatedRunner {
  const random = createRandomSource(seed);
  const eastNoise = createAxisNoise(random);
  const northNoise = createAxisNoise(random);
  let pose: Pose = {...start, bearingDeg};
  let elapsedSec = 0;
  let trueDistanceM = 0;
  let trueSpeedMps = 0;
  let speedErrorMps = 0;

  function getPoint(): LocationPoint {
    const speedMps = Math.max(0, trueSpeedMps + noiseScale * speedErrorMps);
    return {
      ...offsetCoordinates(
        pose,
        noiseScale * eastNoise.getErrorM(),
        noiseScale * northNoise.getErrorM(),
      ),
      timestampMs: startTimestampMs + Math.round(elapsedSec * 1000),
      accuracyM,
      speedMps: isSpeedReported ? speedMps : null,
    };
  }

  return {
    advanceBy({durationSec, speedMps, turnDeg = 0}) {
      const distanceM = speedMps * durationSec;
      pose = advancePose(
        {...pose, bearingDeg: pose.bearingDeg + turnDeg},
        distanceM,
      );
      elapsedSec += durationSec;
      trueDistanceM += distanceM;
      trueSpeedMps = speedMps;
      eastNoise.advanceBy(durationSec);
      northNoise.advanceBy(durationSec);
      speedErrorMps = SPEED_STANDARD_DEVIATION_MPS * random.getGaussian();
      return getPoint();
    },
    getPoint,
    getTrueDistanceM: () => trueDistanceM,
    setNoiseScale(newNoiseScale) {
      noiseScale = newNoiseScale;
    },
  };
}
