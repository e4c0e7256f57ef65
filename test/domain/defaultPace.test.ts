import {suggestDefaultPaceSec} from '../../src/domain/defaultPace';

const SLOW_QUICK_RUN = {
  planId: null,
  distanceM: 1000,
  avgPaceSec: 376,
  targetPaceSec: 360,
  toleranceSec: 15,
};

test('suggests the average of a 1 km quick run outside the tolerance', () => {
  expect(suggestDefaultPaceSec(SLOW_QUICK_RUN)).toBe(376);
});

test.each([
  ['within the tolerance', {avgPaceSec: 375}],
  ['under 1 km', {distanceM: 999}],
  ['of a plan', {planId: 'plan'}],
  ['slower than any valid target', {avgPaceSec: 1201}],
])('suggests nothing after a run %s', (_, changes) => {
  expect(suggestDefaultPaceSec({...SLOW_QUICK_RUN, ...changes})).toBeNull();
});
