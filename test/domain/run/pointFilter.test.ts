import {isUsablePoint} from '../../../src/domain/run/pointFilter';
import {
  createRunDriver,
  generateTrack,
  replayLegs,
  replayTrack,
  runFor,
  shiftPoints,
} from './runFixtures';

const KILOMETER = generateTrack([runFor(360, 360)]);

test('accepts a point with an accuracy of exactly 25 m', () => {
  expect(isUsablePoint({...KILOMETER[0], accuracyM: 25}, 0)).toBe(true);
});

test.each([
  {accuracyM: 25.1},
  {accuracyM: 0},
  {accuracyM: -1},
  {accuracyM: NaN},
  {latitude: 91},
  {latitude: NaN},
  {longitude: -181},
  {timestampMs: -1},
  {timestampMs: Infinity},
])('drops a point with %p', fields => {
  expect(isUsablePoint({...KILOMETER[0], ...fields}, 0)).toBe(false);
});

test.each([
  [9.9, 2],
  [10.1, 1],
])('of two points %p m/s apart, keeps %p', (speedMps, expectedCount) => {
  expect(replayLegs([{durationSec: 1, speedMps}]).trackPoints).toHaveLength(
    expectedCount,
  );
});

test('drops duplicated points', () => {
  const {trackPoints} = replayTrack(KILOMETER.flatMap(point => [point, point]));
  expect(trackPoints).toEqual(replayTrack(KILOMETER).trackPoints);
});

test('drops a point whose timestamp goes back', () => {
  const {trackPoints} = replayTrack(KILOMETER.toSpliced(100, 0, KILOMETER[50]));
  expect(trackPoints).toEqual(replayTrack(KILOMETER).trackPoints);
});

test('two cached fixes from 3 minutes before the start add no time or distance', () => {
  const cachedPoints = shiftPoints(
    generateTrack([runFor(1, 360)], {startTimestampMs: -180_000}),
    400,
    0,
  );
  const driver = createRunDriver().sendPoints([...cachedPoints, ...KILOMETER]);
  expect(driver.getView()).toMatchObject({distanceM: 1000, movingSec: 360});
});

test('drops a cached fix from before the resume', () => {
  const driver = createRunDriver()
    .sendEvent('pause', 0)
    .sendEvent('resume', 180);
  driver.sendPoints([KILOMETER[170], ...KILOMETER.slice(180)]);
  expect(driver.run.distanceM).toBe(500);
});

test('a first point that is 2 km off does not block the kilometer after it', () => {
  const {distanceM} = replayTrack(shiftPoints(KILOMETER, 2000, 0, 1));
  expect(distanceM).toBeCloseTo(1000, -1);
});

test.each([1, 2])('a spike of %p points adds no distance', pointCount => {
  expect(
    replayTrack(shiftPoints(KILOMETER, 150, 100, 100 + pointCount)).distanceM,
  ).toBe(1000);
});

test('does not continue from three outliers that disagree with each other', () => {
  const points = shiftPoints(
    shiftPoints(KILOMETER, 150, 100, 103),
    150,
    101,
    102,
  );
  expect(replayTrack(points).trackPoints).toHaveLength(KILOMETER.length - 3);
});

describe('a lasting offset of 200 m', () => {
  const result = replayTrack(shiftPoints(KILOMETER, 200, 100), {
    toleranceSec: 5,
  });

  test('adds no distance', () => {
    expect(result.distanceM).toBeCloseTo(1000, -1);
  });

  test('does not disturb the current pace', () => {
    expect(result.inRangePct).toBe(100);
  });
});
