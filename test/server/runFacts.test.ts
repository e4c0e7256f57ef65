import {computeRunFacts} from '../../server/summary/runFacts';
import {
  createIntervalRun,
  createSteadyRun,
  createWorkResult,
} from './support/runs';

function computeSteadyFacts(pacesSec) {
  return computeRunFacts(createSteadyRun(pacesSec));
}

function computeSingleSplitFacts({distanceM, sec, paceSec}) {
  const splits = [{index: 1, distanceM, sec, paceSec}];
  return computeRunFacts({
    ...createSteadyRun([]),
    distanceM,
    movingSec: sec,
    splits,
  });
}

function computeWorkFacts(pacesSec, targetPaceSec) {
  const results = pacesSec.map(paceSec =>
    createWorkResult(paceSec, targetPaceSec),
  );
  return computeRunFacts(createIntervalRun(results));
}

describe('unit', () => {
  test.each([
    ['km', 'a full kilometer', {distanceM: 1000, sec: 360, paceSec: 360}],
    ['mi', 'a full mile', {distanceM: 1609.344, sec: 579, paceSec: 579}],
    ['km', 'a partial kilometer', {distanceM: 500, sec: 180, paceSec: 360}],
    [
      'mi',
      'a partial mile of exactly 1000 m',
      {distanceM: 1000, sec: 360, paceSec: 579},
    ],
    [
      'mi',
      'a partial mile with a wait for GPS',
      {distanceM: 500, sec: 210, paceSec: 579},
    ],
    [
      'mi',
      'a full mile with a long wait for GPS',
      {distanceM: 1609.344, sec: 1200, paceSec: 579},
    ],
    ['km', 'a split that rounds to 0 s', {distanceM: 1, sec: 0, paceSec: 360}],
  ])('is %s for %s', (unit, _name, split) => {
    expect(computeSingleSplitFacts(split).unit).toBe(unit);
  });

  test('follows the segment results when there is no split', () => {
    const result = {...createWorkResult(300, null), avgPaceSec: 483};

    expect(computeRunFacts(createIntervalRun([result])).unit).toBe('mi');
  });
});

describe('average pace', () => {
  test('is per unit of the splits', () => {
    expect(computeRunFacts(createSteadyRun([570, 590], 'mi')).avgPaceSec).toBe(
      580,
    );
  });

  test('excludes the wait for GPS, as the app does', () => {
    const split = {distanceM: 1000, sec: 400, paceSec: 360};

    expect(computeSingleSplitFacts(split).avgPaceSec).toBe(360);
  });

  test.each([
    ['under 100 m', {distanceM: 99, sec: 70, paceSec: 707}],
    ['at a near standstill', {distanceM: 120, sec: 600, paceSec: 5000}],
  ])('is null %s', (_name, split) => {
    expect(computeSingleSplitFacts(split).avgPaceSec).toBeNull();
  });
});

describe('pacing', () => {
  test.each([
    ['even', [358, 362, 360]],
    ['fairly even', [345, 375, 360]],
    ['uneven', [320, 400, 360]],
  ])('is %s for splits of %j', (evenness, pacesSec) => {
    expect(computeSteadyFacts(pacesSec).pacing.evenness).toBe(evenness);
  });

  test.each([
    ['faster', [370, 350]],
    ['level', [360, 365]],
    ['slower', [350, 370]],
  ])('has a %s second half for splits of %j', (trend, pacesSec) => {
    expect(computeSteadyFacts(pacesSec).pacing.trend).toBe(trend);
  });

  test('divides the middle split between the halves', () => {
    expect(computeSteadyFacts([300, 330, 390]).pacing).toMatchObject({
      firstHalfPaceSec: 310,
      secondHalfPaceSec: 370,
    });
  });

  test('finds the fastest and slowest among the full splits only', () => {
    const run = createSteadyRun([370, 350, 360]);
    run.splits.push({index: 4, distanceM: 20, sec: 4, paceSec: 200});

    expect(computeRunFacts(run).pacing).toMatchObject({
      fastest: {index: 2},
      slowest: {index: 1},
    });
  });

  test('is null for one split', () => {
    expect(computeSteadyFacts([360]).pacing).toBeNull();
  });

  test('compares only the work segments that share the main target', () => {
    const run = createIntervalRun([
      createWorkResult(240, 240),
      createWorkResult(298, 300),
      createWorkResult(302, 300),
    ]);

    expect(computeRunFacts(run).pacing).toMatchObject({
      evenness: 'even',
      fastest: {index: 2},
    });
  });
});

describe('work segments', () => {
  test.each([
    [284, 'too fast', 16],
    [285, 'on target', 15],
    [315, 'on target', 15],
    [316, 'too slow', 16],
  ])('a pace of %i s against 300 s is %s', (paceSec, outcome, deviationSec) => {
    const [segment] = computeWorkFacts([paceSec], 300).workSegments;

    expect(segment.target).toMatchObject({outcome, deviationSec});
  });

  test('are numbered without the recoveries', () => {
    const work = createWorkResult(300, 300);
    const run = createIntervalRun([work, {...work, kind: 'recover'}, work]);

    expect(computeRunFacts(run).workSegments).toMatchObject([
      {index: 1},
      {index: 2},
    ]);
  });

  test.each([
    ['skipped', {sec: 1, distanceM: 4, avgPaceSec: 250}],
    ['standing', {distanceM: 0, avgPaceSec: 0}],
    ['nearly standing', {distanceM: 2, avgPaceSec: 60_000}],
  ])('exclude a %s segment', (_name, overrides) => {
    const work = createWorkResult(300, 300);
    const run = createIntervalRun([{...work, ...overrides}, work]);

    expect(computeRunFacts(run)).toMatchObject({
      skippedWorkCount: 1,
      workSegments: [{index: 2}],
    });
  });
});

describe('next pace', () => {
  test.each([
    ['1% faster after an even run', [400, 400], 396],
    ['the average after a slower second half', [385, 415], 400],
    ['the average after an uneven run', [360, 480, 360], 400],
    ['the average after a single split', [400], 400],
  ])('is %s', (_name, pacesSec, expectedPaceSec) => {
    expect(computeSteadyFacts(pacesSec).nextPace.paceSec).toBe(expectedPaceSec);
  });

  test.each([
    ['1% faster than a target that was held', [305, 305], 297],
    ['the same target after a slower second half', [290, 314], 300],
    ['halfway to a target that was too fast', [340, 340], 320],
    ['halfway to a target that was too slow', [260, 260], 280],
  ])('is %s', (_name, pacesSec, expectedPaceSec) => {
    expect(computeWorkFacts(pacesSec, 300).nextPace.paceSec).toBe(
      expectedPaceSec,
    );
  });

  test('is null outside the valid range of target paces', () => {
    expect(computeSteadyFacts([1500, 1500]).nextPace).toBeNull();
  });

  test('is null for an interval run without a work segment', () => {
    const run = createIntervalRun([
      {...createWorkResult(400, null), kind: 'warmup'},
    ]);

    expect(computeRunFacts(run).nextPace).toBeNull();
  });
});
