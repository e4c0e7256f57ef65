import {configureStore} from '@reduxjs/toolkit';
import {createSimulatedClock} from '../../dev/simulation/simulatedClock';
import {
  advanceClock,
  beginRun,
  dropPaceCue,
  recordLocation,
  runSlice,
} from '../../src/store/runSlice';
import {createCueQueue} from '../../src/tasks/cueQueue';
import {buildWorkout, generateTrack, runFor} from '../domain/run/runFixtures';
import {createFakeSpeech} from '../fakes/fakeSpeech';
import {createFakeVibrator} from '../fakes/fakeVibrator';

function createFixture(speechMode) {
  const speech = createFakeSpeech(speechMode);
  const vibrator = createFakeVibrator();
  const clock = createSimulatedClock();
  const settings = {voiceOn: true, duckOtherAudio: true};
  const onPaceCueDropped = jest.fn();
  const queue = createCueQueue({
    speech,
    vibrator,
    clock,
    getSettings: () => settings,
    onPaceCueDropped,
  });

  /** The text of each cue is its kind. */
  const enqueueKinds = (...kinds) =>
    queue.enqueue(kinds.map(kind => ({kind, text: kind})));

  async function advanceSeconds(durationSec) {
    for (let index = 0; index < durationSec; index++) {
      await Promise.resolve();
      clock.advanceBy(1000);
    }
  }

  return {
    speech,
    vibrator,
    settings,
    onPaceCueDropped,
    queue,
    enqueueKinds,
    advanceSeconds,
  };
}

describe('order', () => {
  test('plays one utterance at a time', async () => {
    const {speech, enqueueKinds, advanceSeconds} = createFixture('manual');
    enqueueKinds('speedUp', 'milestone', 'segmentStart');
    await advanceSeconds(2);
    expect(speech.texts).toEqual(['segmentStart']);
  });

  test('is segment, status, milestone, pace', async () => {
    const {speech, enqueueKinds, advanceSeconds} = createFixture('end');
    enqueueKinds('speedUp', 'milestone', 'gpsRestored', 'segmentStart');
    await advanceSeconds(5);
    expect(speech.texts).toEqual([
      'segmentStart',
      'gpsRestored',
      'milestone',
      'speedUp',
    ]);
  });

  test('puts the start of the run before its first segment', () => {
    const {speech, enqueueKinds} = createFixture('manual');
    enqueueKinds('segmentStart', 'runStarted');
    expect(speech.texts).toEqual(['runStarted']);
  });
});

describe.each([
  ['ends', 'manual', speech => speech.endUtterance()],
  ['fails', 'manual', speech => speech.failUtterance()],
  ['is cancelled', 'manual', speech => speech.stop()],
  ['never reports back', 'hang', () => {}],
])('when an utterance %s', (_name, speechMode, settleUtterance) => {
  async function playKinds(...kinds) {
    const {speech, enqueueKinds, advanceSeconds} = createFixture(speechMode);
    enqueueKinds(...kinds);
    settleUtterance(speech);
    await advanceSeconds(speechMode === 'hang' ? 10 : 2);
    return speech;
  }

  test('the next cue plays', async () => {
    expect((await playKinds('resumed', 'milestone')).texts).toEqual([
      'resumed',
      'milestone',
    ]);
  });

  test('ducking is released', async () => {
    expect((await playKinds('resumed')).isDucking).toBe(false);
  });
});

test('the late end of a timed-out utterance does not end the next one', async () => {
  const {speech, enqueueKinds, advanceSeconds} = createFixture('manual');
  enqueueKinds('segmentStart', 'resumed', 'milestone');
  await advanceSeconds(8);
  expect(speech.texts).toEqual(['segmentStart', 'resumed']);
});

describe('a waiting cue', () => {
  /** Enqueues `kinds` one by one behind an utterance that lasts `delaySec`. */
  async function playDelayed(delaySec, ...kinds) {
    const {speech, onPaceCueDropped, enqueueKinds, advanceSeconds} =
      createFixture('manual');
    enqueueKinds('storageFailure', 'goalReached');
    kinds.forEach(kind => enqueueKinds(kind));
    await advanceSeconds(delaySec);
    speech.mode = 'end';
    speech.endUtterance();
    await new Promise(setImmediate);
    return {
      playedKinds: speech.texts.filter(text => kinds.includes(text)),
      dropCount: onPaceCueDropped.mock.calls.length,
    };
  }

  test('about pace plays 5 s late', async () => {
    expect(await playDelayed(5, 'speedUp')).toEqual({
      playedKinds: ['speedUp'],
      dropCount: 0,
    });
  });

  test('about pace is dropped and reported when 6 s late', async () => {
    expect(await playDelayed(6, 'speedUp')).toEqual({
      playedKinds: [],
      dropCount: 1,
    });
  });

  test('"Back on pace" is dropped without a report', async () => {
    expect(await playDelayed(6, 'backOnPace')).toEqual({
      playedKinds: [],
      dropCount: 0,
    });
  });

  test.each(['paused', 'segmentStart'])(
    'about pace is dropped by %s',
    async kind => {
      expect(await playDelayed(1, 'slowDown', kind)).toEqual({
        playedKinds: [kind],
        dropCount: 1,
      });
    },
  );

  test('is replaced by a newer one of its kind', async () => {
    expect(
      (await playDelayed(1, 'paused', 'resumed', 'paused')).playedKinds,
    ).toEqual(['resumed', 'paused']);
  });

  test('that warns of a segment is dropped once it starts', async () => {
    expect(
      (await playDelayed(1, 'segmentWarning', 'segmentStart')).playedKinds,
    ).toEqual(['segmentStart']);
  });
});

test.each([
  ['voice is off', 'end', false],
  ['speech fails', 'fail', true],
  ['there is no speech engine', 'unavailable', true],
])(
  'cues vibrate with distinct pulse counts when %s',
  async (_name, speechMode, voiceOn) => {
    const {vibrator, settings, enqueueKinds, advanceSeconds} =
      createFixture(speechMode);
    settings.voiceOn = voiceOn;
    enqueueKinds('milestone', 'speedUp', 'slowDown');
    await advanceSeconds(10);
    expect(vibrator.pulseCounts).toEqual([1, 2, 3]);
  },
);

test('speaks nothing with voice off', () => {
  const {speech, settings, enqueueKinds} = createFixture('end');
  settings.voiceOn = false;
  enqueueKinds('milestone');
  expect(speech.texts).toEqual([]);
});

test('passes the current ducking setting', () => {
  const {speech, settings, enqueueKinds} = createFixture('end');
  settings.duckOtherAudio = false;
  enqueueKinds('milestone');
  expect(speech.options).toEqual([{duckOtherAudio: false}]);
});

test('clear stops the utterance and discards the waiting cues', async () => {
  const {speech, queue, enqueueKinds, advanceSeconds} = createFixture('manual');
  enqueueKinds('countdown', 'milestone');
  queue.clear();
  await advanceSeconds(30);
  expect(speech).toMatchObject({texts: ['countdown'], stopCount: 1});
});

describe('with the run slice', () => {
  async function playRun(fixture, legs, getSpeechMode) {
    const store = configureStore({
      reducer: runSlice.reducer,
      middleware: () => [],
    });
    fixture.onPaceCueDropped.mockImplementation(() =>
      store.dispatch(dropPaceCue()),
    );
    store.subscribe(() => fixture.queue.enqueue(store.getState().cues));
    store.dispatch(
      beginRun({
        workout: buildWorkout({milestoneIncludesPace: false}),
        nowMs: 0,
      }),
    );
    for (const point of generateTrack(legs)) {
      fixture.speech.mode = getSpeechMode(store.getState().run);
      store.dispatch(recordLocation(point));
      store.dispatch(advanceClock(point.timestampMs));
      await fixture.advanceSeconds(1);
    }
    return store.getState().run;
  }

  test('speech that is refused from 0.9 km to 2.1 km leaves no backlog', async () => {
    const fixture = createFixture('end');
    await playRun(fixture, [runFor(1080, 360)], ({distanceM}) =>
      distanceM > 900 && distanceM < 2100 ? 'fail' : 'end',
    );
    expect(fixture.vibrator.pulseCounts).toEqual([1, 1]);
    expect(fixture.speech.texts.slice(3)).toEqual([
      '3 kilometers in 18 minutes.',
    ]);
  });

  test('a dropped pace cue is not counted', async () => {
    const fixture = createFixture('hang');
    fixture.queue.enqueue([{kind: 'countdown', text: 'word '.repeat(40)}]);
    const run = await playRun(
      fixture,
      [runFor(16, 420), runFor(60, 360)],
      () => 'end',
    );
    expect(fixture.onPaceCueDropped).toHaveBeenCalledTimes(1);
    expect(run.coach.offPaceCues).toBe(0);
  });
});
