import {calculatePaceSeries, getTargetSpans} from '../../src/domain/paceSeries';

const START = {movingSec: 0, distanceM: 0};

test('plots the pace of a span at its midpoint', () => {
  expect(
    calculatePaceSeries([START, {movingSec: 30, distanceM: 100}], 'km'),
  ).toEqual([{distanceM: 50, paceSec: 300}]);
});

test('omits a span without distance', () => {
  expect(
    calculatePaceSeries([START, {movingSec: 30, distanceM: 0}], 'km'),
  ).toEqual([]);
});

test('omits a span that is too short to measure', () => {
  expect(
    calculatePaceSeries([START, {movingSec: 1, distanceM: 6}], 'km'),
  ).toEqual([]);
});

test('spans a steady run with its target', () => {
  const activity = {type: 'steady', distanceM: 5000, targetPaceSec: 360};

  expect(getTargetSpans({activity, segmentResults: []})).toEqual([
    {startM: 0, endM: 5000, targetPaceSec: 360},
  ]);
});

test('spans only the segments that had a target', () => {
  const segmentResults = [
    {distanceM: 800, targetPaceSec: null},
    {distanceM: 400, targetPaceSec: 270},
  ];

  expect(
    getTargetSpans({activity: {type: 'interval'}, segmentResults}),
  ).toEqual([{startM: 800, endM: 1200, targetPaceSec: 270}]);
});
