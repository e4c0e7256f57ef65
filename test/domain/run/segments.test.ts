import {
  buildDistanceSegment,
  buildIntervals,
  buildTimedSegment,
  createRunDriver,
  generateTrack,
  getCueTexts,
  getCueTimes,
  MINUTE_INTERVALS,
  removePoints,
  replayLegs,
  replayTrack,
  runFor,
  standFor,
} from './runFixtures';

describe('3 × (60 s + 60 s)', () => {
  const result = replayLegs([runFor(360, 300)], MINUTE_INTERVALS);

  test('announces six starts on time', () => {
    expect(getCueTimes(result, 'segmentStart')).toEqual([
      0, 60, 120, 180, 240, 300,
    ]);
  });

  test('announces completion once, at 360 s', () => {
    expect(getCueTimes(result, 'workoutComplete')).toEqual([360]);
  });

  test('records six results', () => {
    const measurements = {sec: 60, distanceM: 200, avgPaceSec: 300};
    expect(result.segmentResults).toEqual(
      [1, 3, 5].flatMap(order => [
        {
          ...measurements,
          order,
          kind: 'work',
          targetPaceSec: 300,
          inRangePct: 100,
        },
        {
          ...measurements,
          order: order + 1,
          kind: 'recover',
          targetPaceSec: null,
          inRangePct: 0,
        },
      ]),
    );
  });

  test('warns 5 s before each later work segment', () => {
    expect(getCueTimes(result, 'segmentWarning')).toEqual([115, 235]);
  });
});

test('runs the warm-up once, the repeats, then the cool-down once', () => {
  const plan = buildIntervals(
    2,
    buildTimedSegment('warmup', 30),
    buildDistanceSegment('work', 100),
    buildTimedSegment('recover', 20),
    buildTimedSegment('cooldown', 60),
  );
  expect(
    getCueTexts(replayLegs([runFor(200, 300)], plan), 'segmentStart'),
  ).toEqual([
    'Warm up, 30 seconds.',
    'Work 1 of 2, 100 meters.',
    'Recover, 20 seconds.',
    'Work 2 of 2, 100 meters.',
    'Recover, 20 seconds.',
    'Cool down, 1 minute.',
  ]);
});

test('interpolates segment boundaries between sparse points', () => {
  const plan = buildIntervals(
    1,
    buildDistanceSegment('work', 410),
    buildTimedSegment('recover', 33),
  );
  const {segmentResults} = replayTrack(
    generateTrack([runFor(200, 300)], {rateHz: 0.1}),
    plan,
  );
  expect(segmentResults).toMatchObject([
    {sec: 123, distanceM: 410},
    {sec: 33, distanceM: expect.closeTo(110, 1)},
  ]);
});

test('says the pace of a work segment against its target', () => {
  expect(
    getCueTexts(
      replayLegs([runFor(130, 310)], MINUTE_INTERVALS),
      'segmentResult',
    ),
  ).toEqual([
    'You ran 5 minutes 10 seconds per kilometer. 10 seconds slower than target.',
  ]);
});

test('keeps recording with no target after the last segment', () => {
  const driver = createRunDriver(MINUTE_INTERVALS).sendLegs([
    runFor(360, 300),
    runFor(120, 600),
  ]);
  expect(driver.getView()).toMatchObject({
    distanceM: 1400,
    targetPaceSec: null,
    segment: null,
  });
});

test('finishing early keeps the partial segment', () => {
  expect(
    replayLegs([runFor(75, 300)], MINUTE_INTERVALS).segmentResults,
  ).toMatchObject([{sec: 60}, {sec: 15, distanceM: 50}]);
});

describe('pace cues', () => {
  test('use the target of the segment, and skip a segment without one', () => {
    expect(
      getCueTimes(replayLegs([runFor(240, 360)], MINUTE_INTERVALS), 'speedUp'),
    ).toEqual([15, 135]);
  });

  test('do not play in 6 × 800 m on target with jogged recoveries', () => {
    const plan = buildIntervals(
      6,
      buildDistanceSegment('work', 800, 240),
      buildTimedSegment('recover', 90, 450),
    );
    const result = replayLegs(
      Array(6)
        .fill([runFor(192, 240), runFor(90, 450)])
        .flat(),
      plan,
    );
    expect(result.segmentResults).toHaveLength(12);
    expect(result.offPaceCues).toBe(0);
  });

  test.each([
    buildTimedSegment('work', 68, 300),
    buildDistanceSegment('work', 170, 300),
  ])('do not play in the last 10 s of a $measure segment', segment => {
    expect(
      getCueTimes(
        replayLegs([runFor(80, 400)], buildIntervals(1, segment)),
        'speedUp',
      ),
    ).toEqual([15]);
  });
});

describe('standing', () => {
  const PLAN = buildIntervals(
    2,
    buildTimedSegment('work', 60, 300),
    buildTimedSegment('recover', 90),
  );
  const replayStanding = standSec =>
    replayLegs([runFor(60, 300), standFor(standSec), runFor(100, 300)], PLAN);

  test('through a 90 s recovery starts the next work segment 90 s later', () => {
    expect(
      getCueTimes(replayStanding(90), 'segmentStart', 'autoPause'),
    ).toEqual([0, 60, 150, 210]);
  });

  test('in a recovery adds no distance from GPS drift', () => {
    const points = generateTrack([runFor(60, 300), standFor(90)], {
      noiseScale: 1,
    });
    expect(replayTrack(points, PLAN).segmentResults[1].distanceM).toBeLessThan(
      3,
    );
  });

  test('for part of a recovery keeps the distance of the remainder', () => {
    expect(replayStanding(60).segmentResults[1]).toMatchObject({
      sec: 90,
      distanceM: 100,
    });
  });

  test('until 3 s before the work segment loses no distance', () => {
    expect(replayStanding(87).segmentResults.slice(1, 3)).toMatchObject([
      {distanceM: expect.closeTo(10, 1)},
      {avgPaceSec: 300},
    ]);
  });

  test('into a work segment pauses 10 s later, back-dated to its start', () => {
    const result = replayStanding(120);
    expect(getCueTimes(result, 'autoPause')).toEqual([160]);
    expect(result.segmentResults[2]).toMatchObject({sec: 60, distanceM: 200});
  });

  test('in a distance recovery pauses', () => {
    const plan = buildIntervals(1, buildDistanceSegment('recover', 400));
    expect(
      getCueTimes(
        replayLegs([runFor(20, 400), standFor(20)], plan),
        'autoPause',
      ),
    ).toEqual([30]);
  });
});

describe('timed segments', () => {
  const gapResult = replayTrack(
    removePoints(generateTrack([runFor(360, 300)]), 30, 200),
    MINUTE_INTERVALS,
  );

  test('continue through a GPS gap', () => {
    expect(getCueTimes(gapResult, 'segmentStart').slice(1, 4)).toEqual([
      60, 120, 180,
    ]);
  });

  test('share the straight line across a GPS gap', () => {
    expect(gapResult.segmentResults.map(result => result.avgPaceSec)).toEqual(
      Array(6).fill(300),
    );
  });

  test('that ended in a GPS gap get no late result cue', () => {
    expect(getCueTimes(gapResult, 'segmentResult')).toEqual([300]);
  });

  test('keep their exact length with no points and no ticks', () => {
    const {run} = createRunDriver(MINUTE_INTERVALS).sendEvent('finish', 150);
    expect(run.segmentResults.map(result => result.sec)).toEqual([60, 60, 30]);
  });

  test('stop during a manual pause', () => {
    const actions = [
      {elapsedSec: 30, type: 'pause'},
      {elapsedSec: 130, type: 'resume'},
    ];
    expect(
      getCueTimes(
        replayLegs([runFor(200, 300)], MINUTE_INTERVALS, actions),
        'segmentStart',
      ),
    ).toEqual([0, 160]);
  });
});
