import {
  buildIntervals,
  buildTimedSegment,
  createRunDriver,
  getCueTimes,
  runFor,
} from './runFixtures';

function recoverCheckpoint(driver, nowSec) {
  driver.run = JSON.parse(JSON.stringify(driver.run));
  return driver.sendEvent('recover', nowSec);
}

/** Recovers and resumes at `nowSec`, far from where the run was interrupted. */
function continueRun(driver, nowSec, legs) {
  return recoverCheckpoint(driver, nowSec)
    .sendEvent('resume', nowSec)
    .sendLegs(legs, {
      startTimestampMs: nowSec * 1000,
      start: {latitude: 51.53, longitude: -0.16},
    });
}

test('recovery pauses the run without a cue', () => {
  const {run, cues} = recoverCheckpoint(
    createRunDriver().sendLegs([runFor(60, 360)]),
    1800,
  );
  expect(run.status).toBe('paused');
  expect(cues.map(cue => cue.kind)).toEqual(['runStarted']);
});

test('recovery leaves a finished run unchanged', () => {
  const driver = createRunDriver()
    .sendLegs([runFor(60, 360)])
    .sendEvent('finish', 60);
  const finishedRun = driver.run;
  expect(recoverCheckpoint(driver, 5).run).toEqual(finishedRun);
});

describe.each([3, 1800])('on a new clock that reads %p s', nowSec => {
  const createContinuedRun = () =>
    continueRun(createRunDriver().sendLegs([runFor(540, 360)]), nowSec, [
      runFor(180, 360),
    ]);

  test('time and travel while the app was dead are not counted', () => {
    expect(createContinuedRun().getView()).toMatchObject({
      movingSec: 720,
      distanceM: 2000,
    });
  });

  test('no cue repeats', () => {
    expect(createContinuedRun().cues.map(cue => cue.kind)).toEqual([
      'runStarted',
      'milestone',
      'resumed',
      'milestone',
    ]);
  });

  test('the cooldown continues', () => {
    const driver = continueRun(
      createRunDriver().sendLegs([runFor(20, 420)]),
      nowSec,
      [runFor(45, 420)],
    );
    expect(getCueTimes(driver, 'speedUp')).toEqual([15, 60]);
  });

  test('the run continues in the same segment', () => {
    const plan = buildIntervals(
      3,
      buildTimedSegment('work', 60),
      buildTimedSegment('recover', 30),
    );
    const driver = continueRun(
      createRunDriver(plan).sendLegs([runFor(100, 360)]),
      nowSec,
      [runFor(20, 360)],
    );
    expect(driver.getView().segment).toMatchObject({
      workNumber: 2,
      remainingAmount: 30,
    });
  });

  test('finishing keeps the totals of the checkpoint', () => {
    const {run} = recoverCheckpoint(
      createRunDriver().sendLegs([runFor(540, 360)]),
      nowSec,
    ).sendEvent('finish', nowSec + 60);
    expect(run.splits).toMatchObject([
      {sec: 360, distanceM: 1000},
      {sec: 180, distanceM: 500},
    ]);
  });
});
