import uuid from 'react-native-uuid';
import type {Cue} from '../domain/cues/cue';
import type {LocationPoint} from '../domain/location';
import type {Plan} from '../domain/plans/plan';
import {createQuickRunPlan, createWorkout} from '../domain/plans/workout';
import {isUsablePoint} from '../domain/run/pointFilter';
import {getQuickRunName} from '../domain/startTime';
import {refreshLocationAccess} from '../store/locationAccessThunks';
import {requirePremium} from '../store/premiumThunks';
import {
  closePreRun,
  openPreRun,
  type PreRunStatus,
  updatePreRun,
} from '../store/preRunSlice';
import {openRecording} from '../store/recordingSlice';
import {beginRun} from '../store/runSlice';
import {selectIsTracking, selectRunPhase} from '../store/selectors';
import type {TaskContext} from './taskContext';

export const COUNTDOWN_SEC = 5;
const SEARCH_TIMEOUT_MS = 120_000;

const COUNTDOWN_CUE: Cue = {
  kind: 'countdown',
  text: `Starting in ${COUNTDOWN_SEC} seconds.`,
};
const START_CANCELLED_CUE: Cue = {
  kind: 'startCancelled',
  text: 'No GPS signal. Your run has not started.',
};
const START_BLOCKED_CUE: Cue = {
  kind: 'startCancelled',
  text: 'Your run has not started. Open Evenstride to continue.',
};

export interface PreRunTask {
  /** Opens Pre-run for `plan`, or for a quick run, and starts the GPS search. */
  prepareRun(plan?: Plan): Promise<void>;
  /** Reads location access again, and starts the GPS search if it is granted. */
  startSearch(): Promise<void>;
  /** Stops the countdown or the search timeout. GPS stays on. */
  holdStart(): void;
  startRun(): void;
  cancelStart(): void;
  handlePoint(point: LocationPoint): void;
  handleTick(): void;
  handleAccessLost(): void;
}

/** Takes a run from the tap on Home to its start, with no screen needed. */
export function createPreRunTask({
  store,
  clock,
  device,
  speech,
  cueQueue,
}: TaskContext): PreRunTask {
  const {dispatch, getState} = store;
  let statusChangedAtMs = 0;

  const getStatus = () => getState().preRun?.status;
  // A tap can arrive just after the countdown or the timeout has ended.
  const isAwaitingStart = () =>
    getState().preRun !== null && selectIsTracking(getState());

  function setStatus(status: PreRunStatus): void {
    statusChangedAtMs = clock.getMonotonicMs();
    dispatch(updatePreRun({status, countdownSec: COUNTDOWN_SEC}));
  }

  async function prepareRun(plan?: Plan): Promise<void> {
    if (plan?.type === 'interval') {
      await dispatch(requirePremium());
    }
    if (selectRunPhase(getState()) !== 'idle') {
      return;
    }
    const {profile} = getState();
    const workout = createWorkout(plan ?? createQuickRunPlan(profile), profile);
    dispatch(openPreRun({planId: plan?.id ?? null, workout}));
    void speech
      .isAvailable()
      .then(isSpeechAvailable => dispatch(updatePreRun({isSpeechAvailable})));
    await startSearch();
  }

  async function startSearch(): Promise<void> {
    const access = await dispatch(refreshLocationAccess());
    if (getStatus() === 'needsAccess' || getStatus() === 'timedOut') {
      dispatch(updatePreRun({accuracyM: null}));
      // Android crashes if the foreground service starts while the app is hidden.
      if (access === 'granted' && device.isAppVisible()) {
        setStatus('searching');
      } else {
        blockStart();
      }
    }
  }

  /** Speaks if the app is hidden, since the runner then expects the run to start. */
  function blockStart(): void {
    if (!device.isAppVisible()) {
      cueQueue.enqueue([START_BLOCKED_CUE]);
    }
    setStatus('needsAccess');
  }

  function handlePoint(point: LocationPoint): void {
    if (point.timestampMs >= statusChangedAtMs && point.accuracyM > 0) {
      dispatch(updatePreRun({accuracyM: point.accuracyM}));
    }
    if (
      getStatus() === 'searching' &&
      isUsablePoint(point, statusChangedAtMs)
    ) {
      setStatus('countdown');
      cueQueue.enqueue([COUNTDOWN_CUE]);
    }
    handleTick();
  }

  function handleTick(): void {
    const elapsedMs = clock.getMonotonicMs() - statusChangedAtMs;
    if (getStatus() === 'searching' && elapsedMs >= SEARCH_TIMEOUT_MS) {
      cueQueue.enqueue([START_CANCELLED_CUE]);
      setStatus('timedOut');
    } else if (getStatus() === 'countdown') {
      const countdownSec = Math.ceil(COUNTDOWN_SEC - elapsedMs / 1000);
      if (countdownSec > 0) {
        dispatch(updatePreRun({countdownSec}));
      } else {
        startRun();
      }
    }
  }

  function startRun(): void {
    const {preRun} = getState();
    if (!preRun || !isAwaitingStart()) {
      return;
    }
    const {planId, workout} = preRun;
    const startTime = {
      startedAtMs: clock.getWallMs(),
      utcOffsetMinutes: clock.getUtcOffsetMinutes(),
    };
    const header = {
      ...startTime,
      id: uuid.v4(),
      planId,
      name: planId === null ? getQuickRunName(startTime) : workout.name,
      endedAtMs: startTime.startedAtMs,
    };
    dispatch(openRecording({header, isInterrupted: false}));
    dispatch(beginRun({workout, nowMs: clock.getMonotonicMs()}));
    // Closed last, so that tracking does not stop between the two phases.
    dispatch(closePreRun());
  }

  return {
    prepareRun,
    startSearch,
    startRun,
    handlePoint,
    handleTick,
    holdStart() {
      if (isAwaitingStart()) {
        cueQueue.clear();
        setStatus('waiting');
      }
    },
    cancelStart() {
      if (getState().preRun) {
        cueQueue.clear();
        dispatch(closePreRun());
      }
    },
    handleAccessLost() {
      if (isAwaitingStart()) {
        blockStart();
      }
    },
  };
}
