import {
  buildDistanceSegment,
  buildIntervals,
  buildTimedSegment,
  createRunDriver,
  generateTrack,
  runFor,
  standFor,
} from './runFixtures';

const getViewAfter = (legs, workoutOverrides) =>
  createRunDriver(workoutOverrides).sendLegs(legs).getView();

test('hides paces before 50 m', () => {
  expect(getViewAfter([runFor(20, 420)])).toMatchObject({
    currentPaceSec: null,
    avgPaceSec: null,
    paceBand: null,
  });
});

test('shows paces from 50 m', () => {
  expect(getViewAfter([runFor(21, 420)])).toMatchObject({
    currentPaceSec: 420,
    avgPaceSec: 420,
    paceBand: 'slow',
  });
});

test('current pace covers the last 30 s', () => {
  expect(
    getViewAfter([runFor(60, 200), runFor(15, 600), runFor(15, 300)])
      .currentPaceSec,
  ).toBe(400);
});

test.each([
  [4, null],
  [5, 300],
])(
  '%p s after a segment start, current pace is %p',
  (durationSec, expectedPaceSec) => {
    const plan = buildIntervals(2, buildTimedSegment('work', 60));
    expect(
      getViewAfter([runFor(60, 500), runFor(durationSec, 300)], plan)
        .currentPaceSec,
    ).toBe(expectedPaceSec);
  },
);

test('the pace window restarts on an automatic resume', () => {
  expect(
    getViewAfter([runFor(60, 500), standFor(12), runFor(6, 300)])
      .currentPaceSec,
  ).toBe(300);
});

test('the pace window restarts on a manual resume', () => {
  const driver = createRunDriver()
    .sendLegs([runFor(60, 500)])
    .sendEvent('pause', 60)
    .sendEvent('resume', 62);
  expect(
    driver.sendLegs([runFor(6, 300)], {startTimestampMs: 62_000}).getView()
      .currentPaceSec,
  ).toBe(300);
});

test('shows no current pace while auto-paused', () => {
  expect(getViewAfter([runFor(60, 360), standFor(10)])).toMatchObject({
    currentPaceSec: null,
    avgPaceSec: 360,
  });
});

test.each([0, 1e-12, -1, null])(
  'a fixed position with speed %p shows no pace and speaks no number',
  speedMps => {
    const driver = createRunDriver().sendPoints(
      generateTrack([standFor(120)]).map(point => ({...point, speedMps})),
    );
    expect(driver.getView()).toMatchObject({
      currentPaceSec: null,
      avgPaceSec: null,
    });
    expect(driver.cues.map(cue => cue.text)).toEqual([
      'Run started.',
      'Auto-paused.',
    ]);
  },
);

test.each([
  [90, 750, 0.25],
  [400, 0, 1],
])(
  'after %p s, %p m of a 1 km goal remain',
  (durationSec, remainingM, completedFraction) => {
    expect(
      getViewAfter([runFor(durationSec, 360)], {goalDistanceM: 1000}).goal,
    ).toEqual({remainingM, completedFraction});
  },
);

test('shows the current and next segment with what remains', () => {
  const work = buildDistanceSegment('work', 400, 300);
  const recover = buildTimedSegment('recover', 60);
  expect(
    getViewAfter([runFor(210, 300)], buildIntervals(6, work, recover)).segment,
  ).toEqual({
    current: work,
    next: recover,
    workNumber: 2,
    workCount: 6,
    remainingAmount: 300,
    completedFraction: 0.25,
  });
});

test('holds the average pace during a GPS gap', () => {
  const driver = createRunDriver().sendLegs([runFor(60, 300)]);

  expect(driver.sendEvent('tick', 120).getView().avgPaceSec).toBe(300);
});
