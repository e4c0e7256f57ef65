import {isShortRun} from '../../../src/domain/run/runTotals';
import {replayLegs, replayTrack, runFor} from './runFixtures';

test('the best pace is the fastest full split', () => {
  expect(
    replayLegs([runFor(360, 360), runFor(330, 330), runFor(60, 240)])
      .bestPaceSec,
  ).toBe(330);
});

test('the best pace is the average when there is no full split', () => {
  expect(replayLegs([runFor(60, 600), runFor(60, 300)]).bestPaceSec).toBe(400);
});

test('the share in range follows the current pace', () => {
  expect(
    replayLegs([runFor(600, 360), runFor(600, 500)]).inRangePct,
  ).toBeCloseTo(50, 0);
});

test('every total of a run without points is 0', () => {
  expect(replayTrack([])).toMatchObject({
    movingSec: 0,
    distanceM: 0,
    avgPaceSec: 0,
    bestPaceSec: 0,
    offPaceCues: 0,
    inRangePct: 0,
  });
});

test.each([
  [99.9, 60, true],
  [100, 59, true],
  [100, 60, false],
])('%p m in %p s is a short run: %p', (distanceM, movingSec, expected) => {
  expect(isShortRun({distanceM, movingSec})).toBe(expected);
});
