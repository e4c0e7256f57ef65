import {describeFacts} from '../../server/summary/describeFacts';
import {computeRunFacts} from '../../server/summary/runFacts';
import {
  createIntervalRun,
  createSteadyRun,
  createWorkResult,
} from './support/runs';

function describeRun(run) {
  return describeFacts(computeRunFacts(run));
}

test('describes a steady run in miles', () => {
  expect(
    describeRun(createSteadyRun([570, 580, 600, 610], 'mi')).split('\n'),
  ).toEqual([
    'Run type: steady',
    'Distance: 4.00 mi',
    'Moving time: 39:20',
    'Average pace of the whole run: 9:50 /mi',
    'Off-pace cues (reminders to speed up or slow down): 1',
    'Evenness of the full splits: fairly even',
    'Fastest of the full splits: split 1 at 9:30 /mi',
    'Slowest of the full splits: split 4 at 10:10 /mi',
    'Difference between fastest and slowest: 40 sec/mi',
    'First half of the full splits: 9:35 /mi',
    'Second half of the full splits: 10:05 /mi (slower)',
    'Difference between the halves: 30 sec/mi',
    'Pace to try next: 9:50 /mi (the same again, held evenly from the start)',
  ]);
});

test('describes each work segment of an interval run', () => {
  const run = createIntervalRun([
    createWorkResult(295, 300),
    createWorkResult(320, 300),
    createWorkResult(250, null),
    {...createWorkResult(0, 300), distanceM: 0},
  ]);

  expect(describeRun(run).split('\n')).toEqual([
    'Run type: interval',
    'Distance: 1.20 km',
    'Moving time: 5:46',
    'Average pace of the whole run: 4:48 /km',
    'Off-pace cues (reminders to speed up or slow down): 0',
    'Work segments run: 3',
    'Work segments skipped or without a pace: 1',
    'On target (within 15 sec/km): 1',
    'Too fast: 0',
    'Too slow: 1',
    'Work segment 1: 400 meters in 1:58 at 4:55 /km, target 5:00 /km, difference 5 sec/km (on target), in range 80% of the time',
    'Work segment 2: 400 meters in 2:08 at 5:20 /km, target 5:00 /km, difference 20 sec/km (too slow), in range 80% of the time',
    'Work segment 3: 400 meters in 1:40 at 4:10 /km, no target',
    'Evenness of the main work segments: fairly even',
    'Fastest of the main work segments: work segment 1 at 4:55 /km',
    'Slowest of the main work segments: work segment 2 at 5:20 /km',
    'Difference between fastest and slowest: 25 sec/km',
    'First half of the main work segments: 4:55 /km',
    'Second half of the main work segments: 5:20 /km (slower)',
    'Difference between the halves: 25 sec/km',
    'Work pace to try next: 5:00 /km (the same again, held evenly from the start)',
  ]);
});

test('states no pace for a run without distance', () => {
  expect(describeRun(createSteadyRun([]))).not.toMatch(/\/km|NaN|--:--/);
});

test('lists the 30 work segments furthest from their targets', () => {
  const results = [
    ...Array(599).fill(createWorkResult(300, 300)),
    createWorkResult(350, 300),
  ];

  const text = describeRun(createIntervalRun(results));

  expect(text.match(/^Work segment \d+/gm)).toHaveLength(30);
  expect(text).toContain('Work segment 600:');
  expect(text).toContain('On target (within 15 sec/km): 599');
});
