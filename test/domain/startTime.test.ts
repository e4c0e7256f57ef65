import {formatStartTime, getQuickRunName} from '../../src/domain/startTime';

test.each([
  ['London', '2026-07-01T07:00Z', 60],
  ['New York', '2026-07-01T12:00Z', -240],
  ['Auckland', '2026-06-30T20:00Z', 720],
])(
  'shows a run at 08:00 in %s as 08:00 on its own date',
  (_, utcTime, utcOffsetMinutes) => {
    expect(
      formatStartTime({startedAtMs: Date.parse(utcTime), utcOffsetMinutes}),
    ).toBe('Wed, Jul 1, 2026 · 08:00');
  },
);

test.each([
  [3, 'Night run'],
  [4, 'Morning run'],
  [12, 'Afternoon run'],
  [17, 'Evening run'],
  [22, 'Night run'],
])('names a quick run at local hour %d "%s"', (hour, expectedName) => {
  expect(
    getQuickRunName({
      startedAtMs: Date.UTC(2027, 0, 7, hour - 2),
      utcOffsetMinutes: 120,
    }),
  ).toBe(expectedName);
});
