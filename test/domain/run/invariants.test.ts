import fc from 'fast-check';
import {offsetCoordinates} from '../../../dev/simulation/geodesy';
import {createSimulatedRunner} from '../../../dev/simulation/simulatedRunner';
import {SEGMENT_KINDS} from '../../../src/domain/plans/plan';
import {getRunTotals} from '../../../src/domain/run/runTotals';
import {METERS_PER_UNIT} from '../../../src/domain/units';
import {
  createRunDriver,
  getCueTexts,
  getCueTimes,
  sumField,
} from './runFixtures';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 60};

const createIntegerArbitrary = (min, max) => fc.integer({min, max});
const createRareArbitrary = (usualValue, ...rareValues) =>
  fc.oneof(
    {weight: 2, arbitrary: fc.constant(usualValue)},
    fc.constantFrom(...rareValues),
  );

const segmentArbitrary = fc.record({
  kind: fc.constantFrom(...SEGMENT_KINDS),
  measure: fc.constantFrom('time', 'distance'),
  amount: createIntegerArbitrary(50, 150),
  targetPaceSec: fc.option(createIntegerArbitrary(150, 1200)),
});

const workoutArbitrary = fc.record({
  type: fc.constantFrom('steady', 'interval'),
  unit: fc.constantFrom('km', 'mi'),
  cueCooldownSec: createIntegerArbitrary(20, 180),
  milestoneStep: fc.constantFrom(0.25, 0.3, 1),
  goalDistanceM: fc.option(createIntegerArbitrary(100, 2000)),
  repeats: createIntegerArbitrary(1, 30),
  segments: fc.array(segmentArbitrary, {minLength: 1, maxLength: 4}),
});

const legArbitrary = fc.record({
  pointCount: createIntegerArbitrary(1, 40),
  durationSec: createRareArbitrary(1, 0.1, 0.7, 5, 12, 70),
  speedMps: fc.constantFrom(0, 0.3, 0.9, 3, 6, 15),
  turnDeg: createRareArbitrary(0, 20, 180),
  eastM: createRareArbitrary(0, 8, 40, 3000),
  ageMs: createRareArbitrary(0, 300.5, 8000, 180_000),
  corruption: createRareArbitrary(
    {},
    {accuracyM: 80},
    {accuracyM: -1},
    {latitude: NaN},
    {speedMps: NaN},
    {speedMps: -1},
    {timestampMs: NaN},
  ),
  eventType: createRareArbitrary('resume', 'pause', 'skipSegment', 'recover'),
});

const runnerArbitrary = fc.record({
  seed: fc.nat(),
  noiseScale: fc.constantFrom(0, 1, 4),
  start: fc.record({
    latitude: createIntegerArbitrary(-90, 90),
    longitude: createIntegerArbitrary(-180, 180),
  }),
});

/** Returns the finished run's driver, and a snapshot after each leg. */
function simulateRun(workout, runnerOptions, legs) {
  const driver = createRunDriver(workout);
  const runner = createSimulatedRunner(runnerOptions);
  const getNowSec = () => runner.getPoint().timestampMs / 1000;
  const snapshots = legs.map(leg => {
    driver.sendEvent(leg.eventType, getNowSec());
    for (let index = 0; index < leg.pointCount; index++) {
      const point = runner.advanceBy(leg);
      const changes = {
        ...offsetCoordinates(point, leg.eastM, 0),
        timestampMs: point.timestampMs - leg.ageMs,
      };
      driver
        .sendEvent('tick', getNowSec())
        .sendPoints([{...point, ...changes, ...leg.corruption}]);
    }
    return [driver.run, driver.getView(), getRunTotals(driver.run)];
  });
  return {...driver.sendEvent('finish', getNowSec()), snapshots};
}

function assertForAnyRun(assertResult) {
  const legsArbitrary = fc.array(legArbitrary, {maxLength: 30, size: 'max'});
  const property = fc.property(
    workoutArbitrary,
    runnerArbitrary,
    legsArbitrary,
    (...inputs) => {
      assertResult(simulateRun(...inputs));
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
}

/** Omits coordinates and the clock offset, which can be negative. */
function listLeafValues(value) {
  if (value === null || typeof value !== 'object') {
    return [value];
  }
  return Object.entries(value)
    .filter(
      ([key]) => !['latitude', 'longitude', 'clockOffsetMs'].includes(key),
    )
    .flatMap(([, child]) => listLeafValues(child));
}

const getMinIncrease = values =>
  Math.min(...values.slice(1).map((value, index) => value - values[index]));

test('no value is undefined, NaN, infinite or negative', () => {
  const isInvalid = value =>
    value === undefined ||
    (typeof value === 'number' && !(value >= 0 && value < Infinity));
  assertForAnyRun(({run, trackPoints, snapshots}) => {
    expect(
      listLeafValues([run, trackPoints, snapshots]).filter(isInvalid),
    ).toEqual([]);
  });
});

test('splits add up to the totals', () => {
  assertForAnyRun(({run}) => {
    const {movingSec, distanceM} = getRunTotals(run);
    expect(sumField(run.splits, 'sec')).toBe(movingSec);
    expect(sumField(run.splits, 'distanceM')).toBeCloseTo(distanceM, 6);
  });
});

test('the segment times of an unfinished workout add up to its moving time', () => {
  assertForAnyRun(result => {
    const {run} = result;
    fc.pre(
      run.workout.type === 'interval' &&
        getCueTimes(result, 'workoutComplete').length === 0,
    );
    expect(sumField(run.segmentResults, 'sec')).toBe(
      getRunTotals(run).movingSec,
    );
  });
});

test('each milestone plays once', () => {
  assertForAnyRun(result => {
    const {distanceM, workout} = result.run;
    const stepM = workout.milestoneStep * METERS_PER_UNIT[workout.unit];
    const spokenDistances = getCueTexts(result, 'milestone').map(
      text => text.split(' in ')[0],
    );
    expect(spokenDistances).toHaveLength(Math.floor(distanceM / stepM));
    expect([...new Set(spokenDistances)]).toEqual(spokenDistances);
  });
});

test('no two off-pace cues fall within the cooldown', () => {
  assertForAnyRun(result => {
    const timesMs = getCueTimes(result, 'speedUp', 'slowDown').map(sec =>
      Math.round(sec * 1000),
    );
    expect(getMinIncrease(timesMs)).toBeGreaterThanOrEqual(
      result.run.workout.cueCooldownSec * 1000,
    );
  });
});

test('track points never decrease, and never exceed the totals', () => {
  assertForAnyRun(({run, trackPoints}) => {
    const totals = {
      timestampMs: Infinity,
      distanceM: run.distanceM,
      movingSec: run.movingTime.accumulatedMs / 1000,
    };
    for (const field of Object.keys(totals)) {
      expect(
        getMinIncrease([...trackPoints, totals].map(point => point[field])),
      ).toBeGreaterThanOrEqual(0);
    }
  });
});

test('no colon, unit abbreviation or invalid number is spoken', () => {
  assertForAnyRun(({cues}) => {
    expect(cues.map(cue => cue.text).join(' ')).not.toMatch(
      /[:/]|-\d|\b(km|mi|m|s|NaN|Infinity|undefined|no pace)\b/,
    );
  });
});
