import {
  buildDistanceSegment,
  buildIntervals,
  createRunDriver,
  generateTrack,
  MINUTE_INTERVALS,
  removePoints,
  replayLegs,
  replayTrack,
  runFor,
  standFor,
} from './runFixtures';

describe('skipping', () => {
  test('keeps the partial result and starts the next segment', () => {
    const result = replayLegs([runFor(90, 300)], MINUTE_INTERVALS, [
      {elapsedSec: 30, type: 'skipSegment'},
    ]);
    expect(result.segmentResults).toMatchObject([
      {kind: 'work', sec: 30, distanceM: 100},
      {kind: 'recover', sec: 60},
    ]);
  });

  test('in a GPS gap interpolates the distance of the skipped segment', () => {
    const points = removePoints(generateTrack([runFor(90, 300)]), 3, 80);
    const plan = buildIntervals(
      1,
      buildDistanceSegment('work', 400),
      buildDistanceSegment('recover', 50),
    );
    expect(
      replayTrack(points, plan, [{elapsedSec: 60, type: 'skipSegment'}])
        .segmentResults,
    ).toMatchObject([
      {sec: 60, avgPaceSec: 300},
      {sec: 15, avgPaceSec: 300},
    ]);
  });

  test('ends an auto-pause, so that a timed recovery counts down', () => {
    const driver = createRunDriver(MINUTE_INTERVALS).sendLegs([
      runFor(30, 300),
      standFor(20),
    ]);
    expect(
      driver.sendEvent('skipSegment', 50).sendEvent('tick', 60).getView()
        .segment.remainingAmount,
    ).toBe(50);
  });

  test('does not end a manual pause', () => {
    const driver = createRunDriver(MINUTE_INTERVALS)
      .sendEvent('pause', 5)
      .sendEvent('skipSegment', 9);
    expect(driver.getView()).toMatchObject({
      status: 'paused',
      segment: {current: {kind: 'recover'}, remainingAmount: 60},
    });
  });

  test('has no effect in a steady run', () => {
    const legs = [runFor(20, 360)];
    expect(
      replayLegs(legs, {}, [{elapsedSec: 5, type: 'skipSegment'}]),
    ).toEqual(replayLegs(legs));
  });
});
