import {writeGeneratedHistory} from '../../dev/simulation/generatedHistory';
import {createSqlJsDriver} from '../../dev/standIns/sqlJsDriver';
import {
  loadActivities,
  loadActivityReport,
  loadTrackSamples,
} from '../../src/database/activityRepository';
import {createDatabase} from '../../src/database/database';
import {calculatePaceSeries, getBucketSec} from '../../src/domain/paceSeries';

const OPTIONS = {weekCount: 12, nowMs: Date.UTC(2027, 0, 7, 8)};

async function generateHistory(
  options = {},
  database = createDatabase(createSqlJsDriver()),
) {
  await writeGeneratedHistory(database, {...OPTIONS, ...options});
  const activities = await loadActivities(database, {
    filter: 'all',
    limit: 1000,
    offset: 0,
  });
  return {database, activities};
}

test('stays within the weeks before nowMs', async () => {
  const {activities} = await generateHistory();

  expect(activities[0].endedAtMs).toBeLessThan(OPTIONS.nowMs);
  expect(activities.at(-1).startedAtMs).toBeGreaterThan(Date.UTC(2026, 9, 15));
});

test('replaces itself with equal rows for an equal seed', async () => {
  const {database, activities} = await generateHistory();

  expect((await generateHistory({}, database)).activities).toEqual(activities);
});

test('gets faster over time', async () => {
  const {activities} = await generateHistory();

  expect(activities[3].avgPaceSec).toBeLessThan(activities.at(-1).avgPaceSec);
});

test.each(['km', 'mi'])(
  'has splits that add up to the totals in %s',
  async unit => {
    const {database, activities} = await generateHistory({unit});

    for (const {id, movingSec, distanceM} of activities) {
      const {splits} = await loadActivityReport(database, id);
      expect(splits.reduce((sum, split) => sum + split.sec, 0)).toBe(movingSec);
      expect(
        splits.reduce((sum, split) => sum + split.distanceM, 0),
      ).toBeCloseTo(distanceM);
    }
  },
);

test('has enough points for a pace chart of every activity', async () => {
  const {database, activities} = await generateHistory();

  for (const {id, type, movingSec, unit} of activities) {
    const samples = await loadTrackSamples(
      database,
      id,
      getBucketSec(movingSec, type),
    );
    expect(calculatePaceSeries(samples, unit).length).toBeGreaterThan(5);
  }
});
