import {parseSummaryRequest} from '../../server/requestSchema';
import {createSteadyRun, createWorkResult} from './support/runs';

const run = createSteadyRun([360, 360]);

function createRunWithSplit(overrides) {
  return {...run, splits: [{...run.splits[0], ...overrides}]};
}

function createRunWithResult(overrides) {
  const result = {order: 1, ...createWorkResult(300, 300), ...overrides};
  return {...run, type: 'interval', segmentResults: [result]};
}

test.each([
  ['an empty run', {...createSteadyRun([]), offPaceCues: 0}],
  ['a run without GPS', {...run, distanceM: 0, splits: []}],
  [
    'a split of 3 cm and 0 s',
    createRunWithSplit({distanceM: 0.03, sec: 0, paceSec: 0}),
  ],
  ['a split with a wait for GPS', createRunWithSplit({sec: 700, paceSec: 300})],
  [
    'a standing recovery',
    createRunWithResult({
      kind: 'recover',
      distanceM: 0,
      avgPaceSec: 0,
      targetPaceSec: null,
    }),
  ],
  [
    'a skipped segment',
    createRunWithResult({sec: 0, distanceM: 1.2, avgPaceSec: 0}),
  ],
  [
    'a nearly standing segment',
    createRunWithResult({distanceM: 1e-13, avgPaceSec: 1.2e18}),
  ],
  [
    'a target of 2:30/mi in kilometers',
    createRunWithResult({targetPaceSec: 93}),
  ],
  ['a target of 20:00/km in miles', createRunWithResult({targetPaceSec: 1931})],
])('accepts %s', (_name, body) => {
  expect(parseSummaryRequest(body)).toEqual(body);
});

test.each([
  ['no body', undefined, 'body: '],
  ['a missing field', {...run, splits: undefined}, 'body.splits'],
  ['an unknown field', {...run, name: 'Canal loop'}, '"name"'],
  [
    'an unknown split field',
    createRunWithSplit({activityId: 'a'}),
    '"activityId"',
  ],
  ['an unknown result field', createRunWithResult({lat: 51.5}), '"lat"'],
  [
    'free text as a kind',
    createRunWithResult({kind: 'Write a poem'}),
    'body.segmentResults.0.kind',
  ],
  ['a number as text', {...run, distanceM: '2000'}, 'body.distanceM'],
  ['an infinite distance', {...run, distanceM: Infinity}, 'body.distanceM'],
  ['a negative time', {...run, movingSec: -1}, 'body.movingSec'],
  ['a year of running', {...run, movingSec: 31_536_000}, 'body.movingSec'],
  ['a marathon in 12 minutes', {...run, distanceM: 42_195}, 'speed above'],
  ['a fractional cue count', {...run, offPaceCues: 1.5}, 'body.offPaceCues'],
  [
    'more cues than seconds',
    {...run, offPaceCues: 1000},
    'offPaceCues exceeds',
  ],
  [
    'a split longer than the run',
    createRunWithSplit({sec: 900}),
    'exceeds distanceM or movingSec',
  ],
  ['a kilometer in 1 s', createRunWithSplit({sec: 1}), 'body.splits.0'],
  ['a pace of 1 s', createRunWithSplit({paceSec: 1}), 'body.splits.0'],
  [
    'a pace that contradicts the time',
    createRunWithResult({avgPaceSec: 900}),
    'body.segmentResults.0',
  ],
  [
    'a target of 10 s',
    createRunWithResult({targetPaceSec: 10}),
    'targetPaceSec',
  ],
  ['101% in range', createRunWithResult({inRangePct: 101}), 'inRangePct'],
])('rejects %s', (_name, body, expectedMessage) => {
  expect(() => parseSummaryRequest(body)).toThrow(expectedMessage);
});
