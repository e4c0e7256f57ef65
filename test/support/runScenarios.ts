import {createSimulatedRunner} from '../../dev/simulation/simulatedRunner';
import type {Plan} from '../../src/domain/plans/plan';
import {queries} from '../../src/store/queries';
import {pauseRun, resumeRun} from '../../src/store/runSlice';
import {selectRunPhase, selectRunView} from '../../src/store/selectors';
import type {FakeServices} from '../fakes/fakeServices';
import {
  createOnboardedServices,
  type InstallOptions,
  launchRuntime,
} from './testRuntime';

/** Like `launchRuntime`, with the reads and controls that stand in for screens. */
export async function launchHeadlessApp(
  services: FakeServices,
  runner = createSimulatedRunner(),
) {
  const app = await launchRuntime(services, runner);
  const {dispatch, getState} = app.store;

  async function dispatchAtNow(createAction: typeof pauseRun) {
    dispatch(createAction(services.clock.getMonotonicMs()));
    await services.flushPromises();
  }

  return {
    ...app,
    runner,
    dispatch,
    getState,
    getPhase: () => selectRunPhase(getState()),
    getView: () => selectRunView(getState()),
    pauseRun: () => dispatchAtNow(pauseRun),
    resumeRun: () => dispatchAtNow(resumeRun),
    discardRun: () =>
      app.recordingTask.discardRun(getState().recording.header.id),
    /** Resumes from "Resume or save", and delivers the first point. */
    async resumeInterruptedRun() {
      await app.recordingTask.resumeInterruptedRun();
      await app.emitPoint();
    },
    /** Subscribes as a screen does, and returns the cached data once it is current. */
    async readQuery(endpointName: string, argument?: unknown) {
      const endpoint = queries.endpoints[endpointName];
      dispatch(endpoint.initiate(argument));
      await services.flushPromises();
      return endpoint.select(argument)(getState()).data;
    },
    /** Kills the process and returns the next launch, with the same runner. */
    relaunch: (downtimeMs = 0) =>
      launchHeadlessApp(services.killProcess(downtimeMs), runner),
  };
}

export async function launchIdleApp(options?: InstallOptions) {
  return launchHeadlessApp(await createOnboardedServices(options));
}

interface RunOptions extends InstallOptions {
  plan?: Plan;
}

/** Returns an app that has recorded `durationSec` at 6:00/km and is still recording. */
export async function launchRunningApp(
  durationSec: number,
  {plan, ...options}: RunOptions = {},
) {
  const app = await launchIdleApp(options);
  await app.startRun(plan);
  await app.runAtPace(360, durationSec);
  return app;
}

/** Returns an app with one saved run of 400 s, and the report of that run. */
export async function launchAppWithSavedRun(options?: RunOptions) {
  const app = await launchRunningApp(400, options);
  const activityId = await app.saveRun();
  const report = await app.readQuery('getActivityReport', activityId);
  return {...app, activityId, report};
}
