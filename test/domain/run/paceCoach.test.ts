import {getPaceBand} from '../../../src/domain/run/paceBand';
import {
  createRunDriver,
  generateTrack,
  getCueTexts,
  getCueTimes,
  removePoints,
  replayLegs,
  replayTrack,
  runFor,
  standFor,
} from './runFixtures';

test.each([
  [344, 'fast'],
  [345, 'inRange'],
  [375.4, 'inRange'],
  [376, 'slow'],
])('a pace of %p s against 360 ± 15 s is %s', (paceSec, expectedBand) => {
  expect(getPaceBand(paceSec, 360, 15)).toBe(expectedBand);
});

describe('an off-pace cue', () => {
  test.each([0, 1000])(
    'plays once for 20 s at 7:00 whose first point is at %p ms',
    startTimestampMs => {
      const driver = createRunDriver().sendLegs([runFor(19, 420)], {
        startTimestampMs,
      });
      expect(getCueTexts(driver, 'speedUp')).toEqual([
        'Speed up. 7 minutes per kilometer.',
      ]);
    },
  );

  test('says "Slow down" with the pace in the unit of the run', () => {
    const result = replayLegs([runFor(20, 300)], {unit: 'mi'});
    expect(getCueTexts(result, 'slowDown')).toEqual([
      'Slow down. 8 minutes 3 seconds per mile.',
    ]);
  });

  test.each([
    [45, [15, 60, 105]],
    [90, [15, 105]],
  ])('repeats after a cooldown of %p s', (cueCooldownSec, expectedTimes) => {
    expect(
      getCueTimes(replayLegs([runFor(120, 420)], {cueCooldownSec}), 'speedUp'),
    ).toEqual(expectedTimes);
  });

  test('shares its cooldown with the opposite cue', () => {
    expect(
      getCueTimes(replayLegs([runFor(16, 420), runFor(60, 240)]), 'slowDown'),
    ).toEqual([60]);
  });

  test('needs 15 s in one direction', () => {
    const result = replayLegs([runFor(10, 380), runFor(20, 150)]);
    expect(getCueTimes(result, 'speedUp', 'slowDown')).toEqual([25]);
  });

  test('plays on time with a point every 5 s', () => {
    expect(
      getCueTimes(
        replayTrack(generateTrack([runFor(30, 420)], {rateHz: 0.2})),
        'speedUp',
      ),
    ).toEqual([15]);
  });

  test.each([
    ['a 2 s stop at a curb', standFor(2)],
    ['an 8 s stop', standFor(8)],
    ['a traffic light', standFor(40)],
    ['a short surge', runFor(10, 250)],
    ['a slowdown that the runner has corrected', runFor(15, 500)],
  ])('does not follow %s', (_name, leg) => {
    expect(
      replayLegs([runFor(60, 360), leg, runFor(90, 360)]).offPaceCues,
    ).toBe(0);
  });

  test('is held while the runner is stopping', () => {
    expect(
      replayLegs([runFor(13, 420), runFor(2, 1100), standFor(20)]).offPaceCues,
    ).toBe(0);
  });

  test('is held when missing points hide the last seconds', () => {
    const points = generateTrack([
      runFor(60, 360),
      standFor(9),
      runFor(60, 360),
    ]);
    expect(replayTrack(removePoints(points, 65, 79)).offPaceCues).toBe(0);
  });

  test('is not played for the old points of a late batch', () => {
    const driver = createRunDriver()
      .sendEvent('tick', 60)
      .sendLegs([runFor(30, 420), runFor(30, 360)]);
    expect(getCueTexts(driver, 'speedUp')).toEqual([]);
  });
});

describe('"Back on pace"', () => {
  // The 30 s pace is in range from second 42.
  const CORRECTED_LEGS = [runFor(20, 420), runFor(120, 360)];

  test('plays once, after 5 s in range, within the cooldown', () => {
    expect(getCueTimes(replayLegs(CORRECTED_LEGS), 'backOnPace')).toEqual([46]);
  });

  test('is not counted as an off-pace cue', () => {
    expect(replayLegs(CORRECTED_LEGS).offPaceCues).toBe(1);
  });

  test('does not play without a correction', () => {
    expect(
      getCueTimes(replayLegs([runFor(8, 420), runFor(120, 360)]), 'backOnPace'),
    ).toEqual([]);
  });

  test('does not restart the cooldown', () => {
    const result = replayLegs([
      runFor(15, 380),
      runFor(15, 360),
      runFor(40, 480),
    ]);
    expect(getCueTimes(result, 'speedUp', 'backOnPace')).toEqual([15, 24, 60]);
  });

  test('is held while the runner overcorrects', () => {
    expect(
      getCueTimes(replayLegs([runFor(40, 420), runFor(60, 300)]), 'backOnPace'),
    ).toEqual([]);
  });
});

describe('a dropped cue', () => {
  const points = generateTrack([runFor(22, 420)]);
  const createDriverWithDroppedCue = () =>
    createRunDriver()
      .sendPoints(points.slice(0, 22))
      .applyEvent({type: 'dropPaceCue'});

  test('is not counted', () => {
    expect(createDriverWithDroppedCue().run.coach.offPaceCues).toBe(0);
  });

  test('starts no cooldown', () => {
    expect(
      getCueTimes(
        createDriverWithDroppedCue().sendPoints(points.slice(22)),
        'speedUp',
      ),
    ).toEqual([15, 22]);
  });
});
