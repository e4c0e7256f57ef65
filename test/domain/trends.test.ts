import {calculateWeekTotals} from '../../src/domain/trends';

const TODAY = new Date(2027, 0, 7);

function createActivity(
  localTime,
  {utcOffsetMinutes = 0, distanceM = 5000, avgPaceSec = 360} = {},
) {
  const startedAtMs = Date.parse(`${localTime}Z`) - utcOffsetMinutes * 60_000;
  return {startedAtMs, utcOffsetMinutes, distanceM, avgPaceSec, unit: 'km'};
}

test.each([0, -480, 780])(
  'starts a week on Monday in the local time of a run at UTC offset %d',
  utcOffsetMinutes => {
    const activities = [
      '2026-12-31T08:00',
      '2027-01-03T23:50',
      '2027-01-04T00:10',
    ].map(time => createActivity(time, {utcOffsetMinutes}));

    const weeks = calculateWeekTotals(activities, TODAY);

    expect(weeks.slice(-2).map(week => week.distanceM)).toEqual([10_000, 5000]);
  },
);

test('sums the time and the distance of a week', () => {
  const activities = [
    createActivity('2027-01-04T08:00'),
    createActivity('2027-01-05T08:00', {distanceM: 1000, avgPaceSec: 240}),
  ];

  expect(calculateWeekTotals(activities, TODAY).at(-1)).toMatchObject({
    distanceM: 6000,
    trackedSec: 2040,
  });
});

test('ignores runs outside the last 12 weeks', () => {
  const activities = [
    createActivity('2026-10-18T23:00'),
    createActivity('2027-01-11T08:00'),
  ];

  expect(
    calculateWeekTotals(activities, TODAY).map(week => week.distanceM),
  ).toEqual(Array(12).fill(0));
});
