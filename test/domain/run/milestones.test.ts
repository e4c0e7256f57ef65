import {describeDuration} from '../../../src/domain/cues/spokenText';
import {
  getCueTexts,
  MINUTE_INTERVALS,
  replayLegs,
  runFor,
  standFor,
  sumField,
} from './runFixtures';

test('2.1 km give exactly two milestone cues', () => {
  expect(getCueTexts(replayLegs([runFor(756, 360)]), 'milestone')).toEqual([
    '1 kilometer in 6 minutes. Average 6 minutes per kilometer.',
    '2 kilometers in 12 minutes. Average 6 minutes per kilometer.',
  ]);
});

test('3300 m with a step of 1 mile give cues at 1609 m and 3219 m', () => {
  const result = replayLegs([{durationSec: 3300, speedMps: 1}], {
    unit: 'mi',
    milestoneIncludesPace: false,
  });
  expect(getCueTexts(result, 'milestone')).toEqual([
    `1 mile in ${describeDuration(1609)}.`,
    `2 miles in ${describeDuration(3219)}.`,
  ]);
});

describe('twenty 250 m milestones at 70.6 s each', () => {
  const result = replayLegs([runFor(1412, 4 * 70.6)], {
    milestoneStep: 0.25,
    milestoneIncludesPace: false,
  });
  const texts = getCueTexts(result, 'milestone');

  test('end at 23:32', () => {
    expect(texts.slice(19)).toEqual(['5 kilometers in 23 minutes 32 seconds.']);
  });

  test.each([1, 2, 3, 4, 5])(
    'agree with the saved splits at kilometer %p',
    splitCount => {
      const savedSec = sumField(result.splits.slice(0, splitCount), 'sec');
      expect(texts[4 * splitCount - 1]).toContain(
        ` in ${describeDuration(savedSec)}.`,
      );
    },
  );
});

test('a milestone speaks moving time', () => {
  const result = replayLegs([runFor(180, 360), standFor(60), runFor(180, 360)]);
  expect(getCueTexts(result, 'milestone')[0]).toContain('in 6 minutes.');
});

describe('with a goal distance', () => {
  test.each([
    [350, '10 seconds ahead of target.'],
    [360, 'Right on target.'],
    [421, '1 minute 1 second behind target.'],
  ])('a kilometer in %p s adds "%s"', (paceSec, expectedText) => {
    const result = replayLegs([runFor(paceSec, paceSec)], {
      goalDistanceM: 5000,
    });
    expect(getCueTexts(result, 'milestone')[0]).toContain(expectedText);
  });

  test('a milestone without pace does not mention the target', () => {
    const result = replayLegs([runFor(300, 300)], {
      goalDistanceM: 5000,
      milestoneIncludesPace: false,
    });
    expect(getCueTexts(result, 'milestone')).toEqual([
      '1 kilometer in 5 minutes.',
    ]);
  });

  test('the goal is announced once, and recording continues', () => {
    const result = replayLegs([runFor(360, 360)], {goalDistanceM: 500});
    expect(getCueTexts(result, 'goalReached')).toEqual([
      'Goal reached in 3 minutes.',
    ]);
    expect(result.distanceM).toBe(1000);
  });
});

test('an interval run with a goal reports no time against a target', () => {
  const result = replayLegs([runFor(310, 300)], {
    ...MINUTE_INTERVALS,
    goalDistanceM: 5000,
  });

  expect(getCueTexts(result, 'milestone')).toEqual([
    '1 kilometer in 5 minutes. Average 5 minutes per kilometer.',
  ]);
});
