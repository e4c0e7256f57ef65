import {
  buildIntervals,
  buildTimedSegment,
  createRunDriver,
  generateTrack,
  getCueTimes,
  removePoints,
  replayTrack,
  runFor,
  shiftPoints,
  standFor,
} from './runFixtures';

const TWO_KILOMETERS = generateTrack([runFor(600, 300)]);
const ON_TARGET = {targetPaceSec: 300};

describe('a 90 s gap in a straight 2 km', () => {
  const result = replayTrack(removePoints(TWO_KILOMETERS, 250, 340), ON_TARGET);

  test('keeps its time and its straight line', () => {
    expect(result).toMatchObject({
      distanceM: 2000,
      movingSec: 600,
      splits: [{sec: 300}, {sec: 300}],
    });
  });

  test('is announced once after 15 s, and once at its end', () => {
    expect(getCueTimes(result, 'gpsLost')).toEqual([265]);
    expect(getCueTimes(result, 'gpsRestored')).toEqual([340]);
  });

  test('causes no pause and no pace cue', () => {
    expect(getCueTimes(result, 'autoPause', 'speedUp', 'slowDown')).toEqual([]);
  });
});

test('a gap without displacement is not a standstill', () => {
  const points = generateTrack([
    runFor(60, 360),
    standFor(60),
    runFor(60, 360),
  ]);
  expect(replayTrack(removePoints(points, 60, 120)).movingSec).toBe(180);
});

test('the pace window restarts after a gap', () => {
  const points = generateTrack([runFor(80, 600), runFor(6, 300)]);
  expect(
    createRunDriver()
      .sendPoints(removePoints(points, 60, 80))
      .getView().currentPaceSec,
  ).toBe(300);
});

test('an implausible line across a gap adds no distance', () => {
  expect(
    replayTrack(removePoints(shiftPoints(TWO_KILOMETERS, 5000, 340), 250, 340))
      .distanceM,
  ).toBeCloseTo(1700, -1);
});

test('travel during a gap that began in an auto-pause is counted', () => {
  const points = generateTrack([
    runFor(90, 360),
    standFor(30),
    runFor(90, 360),
  ]);
  expect(replayTrack(removePoints(points, 120, 180))).toMatchObject({
    distanceM: 500,
    movingSec: 180,
  });
});

test('a loss is announced at most once in two minutes', () => {
  const points = [100, 160, 230].reduce(
    (track, startSec) => removePoints(track, startSec, startSec + 20),
    TWO_KILOMETERS,
  );
  expect(getCueTimes(replayTrack(points), 'gpsLost', 'gpsRestored')).toEqual([
    115, 120, 245, 250,
  ]);
});

test('a resume without a point does not announce that GPS is back', () => {
  const driver = createRunDriver()
    .sendEvent('tick', 20)
    .sendEvent('pause', 21)
    .sendEvent('resume', 30)
    .sendEvent('tick', 31);
  expect(getCueTimes(driver, 'gpsRestored')).toEqual([]);
});

test.each([
  [74, 'good', 300],
  [75, 'lost', null],
])(
  'at second %p, with no point since second 60, GPS is %s',
  (nowSec, gpsStatus, currentPaceSec) => {
    const driver = createRunDriver()
      .sendLegs([runFor(60, 300)])
      .sendEvent('tick', nowSec);
    expect(driver.getView()).toMatchObject({
      gpsStatus,
      currentPaceSec,
      movingSec: nowSec,
    });
  },
);

test.each([
  [1, 'good'],
  [3, 'weak'],
  [40, 'weak'],
])('after %p inaccurate fixes GPS is %s', (fixCount, expectedStatus) => {
  const points = generateTrack([runFor(60 + fixCount, 300)]).map(
    (point, index) => (index > 60 ? {...point, accuracyM: 60} : point),
  );
  expect(createRunDriver().sendPoints(points).getView().gpsStatus).toBe(
    expectedStatus,
  );
});

test('time before the first accepted point is moving time, but in no pace', () => {
  const driver = createRunDriver()
    .sendEvent('tick', 40)
    .sendLegs([runFor(360, 360)], {startTimestampMs: 40_000});
  expect(driver.getView()).toMatchObject({movingSec: 400, avgPaceSec: 360});
  expect(driver.run.splits).toMatchObject([{sec: 400, paceSec: 360}]);
});

test('points in late batches give the same track as prompt ones', () => {
  const points = generateTrack(
    [runFor(200, 360), standFor(30), runFor(200, 330)],
    {noiseScale: 1},
  );
  const driver = createRunDriver();
  for (let index = 0; index < points.length; index += 12) {
    driver
      .sendEvent('tick', index + 12)
      .sendPoints(points.slice(index, index + 12));
  }
  expect(driver.trackPoints).toEqual(replayTrack(points).trackPoints);
});

describe('finishing after five minutes of inaccurate points', () => {
  const points = generateTrack([runFor(900, 300)]).map(point =>
    point.timestampMs > 600_000 ? {...point, accuracyM: 40} : point,
  );

  test('leaves that time out of the average pace', () => {
    expect(replayTrack(points, ON_TARGET)).toMatchObject({
      movingSec: 900,
      avgPaceSec: 300,
    });
  });

  test('leaves that time out of the pace of a segment', () => {
    const workout = buildIntervals(2, buildTimedSegment('work', 700));

    expect(replayTrack(points, workout).segmentResults).toMatchObject([
      {sec: 700, avgPaceSec: 300},
      {sec: 200, avgPaceSec: 0},
    ]);
  });
});

test('a gap during an auto-pause adds only the time of its travel', () => {
  const points = generateTrack([
    runFor(300, 300),
    standFor(140),
    runFor(325, 300),
  ]);

  expect(replayTrack(removePoints(points, 320, 465), ON_TARGET).movingSec).toBe(
    625,
  );
});
