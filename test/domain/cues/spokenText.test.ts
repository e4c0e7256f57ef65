import {
  describeDistance,
  describeDuration,
  describePace,
} from '../../../src/domain/cues/spokenText';
import {formatElapsedTime, formatPace} from '../../../src/domain/format';

test.each([
  [0, '0 seconds'],
  [1, '1 second'],
  [60, '1 minute'],
  [125, '2 minutes 5 seconds'],
  [7261, '2 hours 1 minute 1 second'],
])('speaks %p s as "%s"', (durationSec, expected) => {
  expect(describeDuration(durationSec)).toBe(expected);
});

test.each([
  [420, 'km', '7 minutes per kilometer'],
  [303, 'mi', '5 minutes 3 seconds per mile'],
])('speaks %p s per %s as "%s"', (paceSec, unit, expected) => {
  expect(describePace(paceSec, unit)).toBe(expected);
});

test('a pace of 359.6 s is 6 minutes, spoken and shown', () => {
  expect([describePace(359.6, 'km'), formatPace(359.6)]).toEqual([
    '6 minutes per kilometer',
    '6:00',
  ]);
});

test('a duration of 3599.6 s is 1 hour, spoken and shown', () => {
  expect([describeDuration(3599.6), formatElapsedTime(3599.6)]).toEqual([
    '1 hour',
    '1:00:00',
  ]);
});

test.each([null, 0, -1, 1e15, Infinity, NaN])(
  'speaks no number for a pace of %p',
  paceSec => {
    expect(describePace(paceSec, 'km')).toBe('no pace');
  },
);

test.each([
  [250, 'km', '250 meters'],
  [999.7, 'km', '1 kilometer'],
  [21_100, 'km', '21.1 kilometers'],
  [402.336, 'mi', '0.25 miles'],
  [1609.344, 'mi', '1 mile'],
])('speaks %p m in %s as "%s"', (distanceM, unit, expected) => {
  expect(describeDistance(distanceM, unit)).toBe(expected);
});
