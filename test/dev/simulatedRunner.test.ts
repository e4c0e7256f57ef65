import {createSimulatedRunner} from '../../dev/simulation/simulatedRunner';

const METERS_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;
const ORIGIN = {latitude: 0, longitude: 0};

function generatePoints(options, stepCount, speedMps) {
  const runner = createSimulatedRunner({start: ORIGIN, ...options});
  return Array.from({length: stepCount}, () =>
    runner.advanceBy({durationSec: 1, speedMps}),
  );
}

/** Returns the mean absolute change of the north error over `lagSec`. */
function measureErrorGrowthM(noiseScale, lagSec) {
  const points = generatePoints({noiseScale}, 20_000, 0);
  const changesDeg = points
    .slice(lagSec)
    .map((point, index) => Math.abs(point.latitude - points[index].latitude));
  const totalDeg = changesDeg.reduce((sum, change) => sum + change);
  return (totalDeg / changesDeg.length) * METERS_PER_DEGREE;
}

it('gives exact positions without noise', () => {
  const point = generatePoints({}, 250, 4).at(-1);
  expect(point.latitude * METERS_PER_DEGREE).toBeCloseTo(1000, 6);
});

it('follows one great circle for any step size', () => {
  const options = {start: {latitude: 70, longitude: 20}, bearingDeg: 80};
  const [expected] = generatePoints(options, 1, 40_000);
  const point = generatePoints(options, 10_000, 4).at(-1);
  expect(point.latitude).toBeCloseTo(expected.latitude, 8);
  expect(point.longitude).toBeCloseTo(expected.longitude, 8);
});

it('turns clockwise before a step', () => {
  const runner = createSimulatedRunner({start: ORIGIN});
  const point = runner.advanceBy({durationSec: 10, speedMps: 3, turnDeg: 90});
  expect(point.longitude * METERS_PER_DEGREE).toBeCloseTo(30, 6);
});

it('wraps longitude at the antimeridian', () => {
  const options = {start: {latitude: 0, longitude: 179.9999}, bearingDeg: 90};
  expect(generatePoints(options, 10, 3).at(-1).longitude).toBeCloseTo(
    -179.9998,
    4,
  );
});

it('excludes noise from the true distance', () => {
  const runner = createSimulatedRunner({noiseScale: 2});
  runner.advanceBy({durationSec: 60, speedMps: 3});
  runner.advanceBy({durationSec: 30, speedMps: 0});
  expect(runner.getTrueDistanceM()).toBe(180);
});

it('counts timestamps from startTimestampMs', () => {
  const points = generatePoints({startTimestampMs: 500}, 2, 3);
  expect(points.map(point => point.timestampMs)).toEqual([1500, 2500]);
});

it.each([
  [true, 3],
  [false, null],
])('with isSpeedReported %s reports speed %s', (isSpeedReported, expected) => {
  expect(generatePoints({isSpeedReported}, 1, 3)[0].speedMps).toBe(expected);
});

it('derives its noise from the seed', () => {
  const generateNoisyPoints = seed =>
    generatePoints({seed, noiseScale: 1}, 5, 3);
  expect(generateNoisyPoints(7)).toEqual(generateNoisyPoints(7));
  expect(generateNoisyPoints(7)).not.toEqual(generateNoisyPoints(8));
});

it.each([
  [1, 0.2],
  [10, 1.1],
  [30, 2.2],
])('grows its error in %d s by about %d m', (lagSec, expectedM) => {
  const ratio = measureErrorGrowthM(1, lagSec) / expectedM;
  expect(ratio).toBeGreaterThan(0.8);
  expect(ratio).toBeLessThan(1.2);
});

it('multiplies its error by noiseScale', () => {
  expect(measureErrorGrowthM(2, 10)).toBeCloseTo(
    2 * measureErrorGrowthM(1, 10),
  );
});
