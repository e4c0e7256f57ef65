import fc from 'fast-check';
import {cannedWriter} from '../../dev/server/cannedWriter';
import {generateSummary} from '../../server/summary/generateSummary';
import {
  createIntervalRun,
  createSteadyRun,
  createWorkResult,
} from './support/runs';

function summarizeRun(run) {
  return generateSummary(run, cannedWriter, new AbortController().signal);
}

test('summarizes a steady run', async () => {
  expect(await summarizeRun(createSteadyRun([345, 355, 365, 385]))).toBe(
    'You covered 4.00 km in 24:10, averaging 6:03 /km. Your pace faded from 5:50 /km to 6:15 /km in the second half, so start a little easier. There is time to gain in split 4, your slowest at 6:25 /km. Next time, try holding 6:03 /km from start to finish.',
  );
});

test('summarizes an interval run', async () => {
  const results = [298, 303, 300].map(paceSec =>
    createWorkResult(paceSec, 300),
  );

  expect(await summarizeRun(createIntervalRun(results))).toBe(
    'You covered 1.20 km in 6:00, averaging 5:00 /km. You were on target in 3 of 3 work segments. Your work pace held up well from the first half to the second. There was little between your fastest and slowest work segment. Next time, try holding 4:57 /km in each work segment.',
  );
});

test('passes the check of quoted times for any paces', async () => {
  const paces = fc.array(fc.integer({min: 100, max: 5000}));
  const runs = fc.oneof(
    paces.map(pacesSec => createSteadyRun(pacesSec, 'km')),
    paces.map(pacesSec => createSteadyRun(pacesSec, 'mi')),
    paces.map(pacesSec =>
      createIntervalRun(
        pacesSec.map(paceSec => createWorkResult(paceSec, 300)),
      ),
    ),
  );

  await fc.assert(
    fc.asyncProperty(runs, async run => {
      expect(await summarizeRun(run)).not.toMatch(/NaN|undefined|--:--/);
    }),
    {seed: 1, numRuns: 500},
  );
});
