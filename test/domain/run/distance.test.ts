import {
  createRunDriver,
  generateTrack,
  replayLegs,
  replayTrack,
  runFor,
} from './runFixtures';

const calculateErrorPct = (points, trueDistanceM) =>
  Math.abs(replayTrack(points).distanceM / trueDistanceM - 1) * 100;

test.each([0.1, 0.2, 1, 2, 10])(
  'measures an on-target kilometer at %p Hz',
  rateHz => {
    const result = replayTrack(generateTrack([runFor(360, 360)], {rateHz}));
    expect(result).toMatchObject({
      distanceM: 1000,
      movingSec: 360,
      avgPaceSec: 360,
      offPaceCues: 0,
    });
  },
);

test.each([
  ['the equator', {latitude: -0.004, longitude: 0}, 0],
  ['the antimeridian', {latitude: -16.8, longitude: 179.996}, 90],
  ['the North Pole', {latitude: 89.996, longitude: 20}, 0],
])('measures a kilometer across %s', (_name, start, bearingDeg) => {
  expect(
    replayTrack(generateTrack([runFor(360, 360)], {start, bearingDeg}))
      .distanceM,
  ).toBe(1000);
});

test.each([null, -1, 0, 2])(
  'takes distance from positions when the reported speed is %p',
  speedMps => {
    const points = generateTrack([runFor(360, 360)]).map(point => ({
      ...point,
      speedMps,
    }));
    expect(replayTrack(points)).toMatchObject({
      distanceM: 1000,
      movingSec: 360,
    });
  },
);

describe.each([
  ['run', 3],
  ['walk', 1.25],
])('with GPS error, at a %s', (_gait, speedMps) => {
  test.each([
    ['straight path', Infinity],
    ['curve with a radius of 20 m', 20],
  ])('measures a %s within 1.5%%', (_name, radiusM) => {
    const turnDeg = ((speedMps / radiusM) * 180) / Math.PI;
    const points = generateTrack([{durationSec: 1800, speedMps, turnDeg}], {
      noiseScale: 1,
    });
    expect(calculateErrorPct(points, 1800 * speedMps)).toBeLessThan(1.5);
  });

  test.each([90, 180])(
    'measures a path with a %p degree turn every 47 s within 2%%',
    turnDeg => {
      const legs = Array(40).fill([
        {durationSec: 46, speedMps},
        {durationSec: 1, speedMps, turnDeg},
      ]);
      const points = generateTrack(legs.flat(), {noiseScale: 1});
      expect(calculateErrorPct(points, 40 * 47 * speedMps)).toBeLessThan(2);
    },
  );
});

test('interpolates split boundaries between sparse points', () => {
  const {splits} = replayTrack(
    generateTrack([runFor(760, 304)], {rateHz: 0.1}),
  );
  expect(splits).toEqual([
    {index: 1, distanceM: 1000, sec: 304, paceSec: 304},
    {index: 2, distanceM: 1000, sec: 304, paceSec: 304},
    {index: 3, distanceM: 500, sec: 152, paceSec: 304},
  ]);
});

test('appends no empty split when the run ends on a boundary', () => {
  expect(replayLegs([runFor(720, 360)]).splits).toHaveLength(2);
});

test.each([
  [1, 31],
  [10, 61],
])('at %p Hz, run state holds %p samples', (rateHz, expectedCount) => {
  const {run} = createRunDriver().sendLegs([runFor(600, 360)], {rateHz});
  expect(run.samples).toHaveLength(expectedCount);
});
