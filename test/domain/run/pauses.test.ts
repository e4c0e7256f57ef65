import {
  createRunDriver,
  generateTrack,
  getCueTimes,
  replayLegs,
  replayTrack,
  runFor,
  shiftPoints,
  standFor,
} from './runFixtures';

describe('auto-pause', () => {
  const buildStopLegs = standSec => [
    runFor(90, 360),
    standFor(standSec),
    runFor(90, 360),
  ];

  test('starts after 10 s of standing', () => {
    expect(getCueTimes(replayLegs(buildStopLegs(30)), 'autoPause')).toEqual([
      100,
    ]);
  });

  test('does not start after 9 s of standing', () => {
    expect(replayLegs(buildStopLegs(9)).movingSec).toBe(189);
  });

  test.each([
    [0.45, 'autoPaused'],
    [0.55, 'running'],
  ])('at %p m/s the run is %s', (speedMps, expectedStatus) => {
    expect(
      createRunDriver().sendLegs([runFor(30, 360), {durationSec: 30, speedMps}])
        .run.status,
    ).toBe(expectedStatus);
  });

  test('a reported walking speed prevents it when positions are unclear', () => {
    const points = generateTrack([{durationSec: 12, speedMps: 0.45}]).map(
      point => ({...point, speedMps: 0.9}),
    );
    expect(createRunDriver().sendPoints(points).run.status).toBe('running');
  });

  test('a reported speed does not prevent it when the position is fixed', () => {
    const points = generateTrack([standFor(12)]).map(point => ({
      ...point,
      speedMps: 3,
    }));
    expect(createRunDriver().sendPoints(points).run.status).toBe('autoPaused');
  });

  test('is back-dated to the stop, so 30 s of standing add no moving time', () => {
    const driver = createRunDriver().sendLegs([runFor(90, 360), standFor(30)]);
    expect(driver.getView()).toMatchObject({
      status: 'autoPaused',
      movingSec: 90,
    });
  });

  test('ends within a few seconds of running', () => {
    expect(getCueTimes(replayLegs(buildStopLegs(30)), 'autoResume')).toEqual([
      124,
    ]);
  });

  test.each([0.2, 1, 10])(
    'its end is back-dated to the departure at %p Hz',
    rateHz => {
      expect(
        replayTrack(generateTrack(buildStopLegs(30), {rateHz})),
      ).toMatchObject({movingSec: 180, distanceM: 500});
    },
  );

  test('is not back-dated across a split boundary', () => {
    const result = replayLegs([
      {durationSec: 333, speedMps: 3},
      {durationSec: 30, speedMps: 0.2},
    ]);
    expect(result).toMatchObject({movingSec: 338, splits: [{sec: 338}]});
  });

  test.each([1, 2, 3])(
    '30 minutes of GPS drift add no time or distance, seed %p',
    seed => {
      const points = generateTrack([runFor(90, 360), standFor(1800)], {
        seed,
        noiseScale: 1,
      });
      const result = replayTrack(points);
      expect(result.movingSec).toBeCloseTo(90, -1);
      expect(result.distanceM).toBeCloseTo(
        replayTrack(points.slice(0, 91)).distanceM,
        -1,
      );
    },
  );

  test.each([
    ['spike', 9, 131],
    ['lasting offset', 80, Infinity],
  ])('a %s does not end it', (_name, eastM, endIndex) => {
    const points = shiftPoints(
      generateTrack([runFor(90, 360), standFor(90)]),
      eastM,
      130,
      endIndex,
    );
    expect(replayTrack(points)).toMatchObject({movingSec: 90, distanceM: 250});
  });

  test('ends 25 m from the stop at 20:00/km', () => {
    const [resumeSec] = getCueTimes(
      replayLegs([standFor(20), runFor(60, 1200)]),
      'autoResume',
    );
    expect([50, 51]).toContain(resumeSec);
  });

  test.each([0, 1])(
    'records a 20 minute walk at 0.9 m/s with unknown speed, noise scale %p',
    noiseScale => {
      const points = generateTrack(
        [standFor(20), {durationSec: 1200, speedMps: 0.9}],
        {noiseScale, isSpeedReported: false},
      );
      expect(replayTrack(points).movingSec).toBeGreaterThanOrEqual(1150);
    },
  );

  test('ends on a manual resume', () => {
    const driver = createRunDriver()
      .sendLegs([runFor(90, 360), standFor(30)])
      .sendEvent('resume', 120)
      .sendEvent('tick', 123);
    expect(driver.getView()).toMatchObject({status: 'running', movingSec: 93});
  });
});

describe('a manual pause', () => {
  const ACTIONS = [
    {elapsedSec: 180, type: 'pause'},
    {elapsedSec: 380, type: 'resume'},
  ];
  const LEGS = [
    runFor(180, 360),
    {durationSec: 200, speedMps: 1.5},
    runFor(180, 360),
  ];

  test('counts neither its time nor 300 m of travel', () => {
    expect(replayLegs(LEGS, {}, ACTIONS)).toMatchObject({
      distanceM: 1000,
      movingSec: 360,
    });
  });

  test('is announced once at each end, with no pace cue between', () => {
    const {cues} = replayLegs(LEGS, {}, [...ACTIONS, ...ACTIONS]);
    expect(cues.map(cue => cue.kind)).toEqual([
      'runStarted',
      'paused',
      'resumed',
      'milestone',
    ]);
  });

  test('never ends by itself', () => {
    expect(replayLegs(LEGS, {}, ACTIONS.slice(0, 1))).toMatchObject({
      distanceM: 500,
      movingSec: 180,
    });
  });

  test('replaces an auto-pause', () => {
    const legs = [runFor(90, 360), standFor(100), runFor(90, 360)];
    expect(replayLegs(legs, {}, ACTIONS.slice(0, 1))).toMatchObject({
      distanceM: 250,
      movingSec: 90,
    });
  });
});
