import {getScriptedPaceSec} from '../../dev/simulation/paceScript';

const TARGET = {unit: 'km', paceSec: 360, toleranceSec: 15};

it.each([
  [0, 360],
  [30, 420],
  [75, 360],
  [200, 309],
  [245, 360],
  [510, 420],
])('at %d s gives a pace of %d s', (elapsedSec, expectedPaceSec) => {
  expect(Math.round(getScriptedPaceSec(TARGET, elapsedSec))).toBe(
    expectedPaceSec,
  );
});
