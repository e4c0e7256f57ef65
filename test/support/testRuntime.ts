import {createSimulatedRunner} from '../../dev/simulation/simulatedRunner';
import {createDatabase} from '../../src/database/database';
import {writePlan} from '../../src/database/planRepository';
import {writeProfile} from '../../src/database/profileRepository';
import {PRODUCT_IDS} from '../../src/domain/entitlement';
import type {LocationPoint} from '../../src/domain/location';
import type {Plan} from '../../src/domain/plans/plan';
import {createDefaultProfile, type Profile} from '../../src/domain/profile';
import {startRuntime} from '../../src/runtime';
import {finishRun} from '../../src/store/runSlice';
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from '../fakes/fakeServices';

export interface InstallOptions extends FakeServicesOptions {
  profile?: Partial<Profile>;
  plans?: Plan[];
  isPremium?: boolean;
}

/** Returns the services of a phone on which onboarding is complete and location is granted. */
export async function createOnboardedServices({
  profile,
  plans = [],
  isPremium,
  permissions,
  ...options
}: InstallOptions = {}) {
  const services = createFakeServices({
    ...options,
    permissions: {
      locationAccess: 'granted',
      isBackgroundGranted: true,
      ...permissions,
    },
  });
  await writeProfile(services.keyValueStorage, {
    ...createDefaultProfile('km'),
    onboarded: true,
    ...profile,
  });
  for (const plan of plans) {
    await writePlan(createDatabase(services.sqlDriver), plan);
  }
  if (isPremium) {
    await services.billing.purchase(PRODUCT_IDS.month);
  }
  return services;
}

/** Launches the app without React, with a simulated runner who carries the phone. */
export async function launchRuntime(
  services: FakeServices,
  runner = createSimulatedRunner(),
) {
  const runtime = startRuntime(services);
  const {store, preRunTask, recordingTask} = runtime;
  await services.flushPromises();

  async function emitPoint(overrides: Partial<LocationPoint> = {}) {
    services.location.emitPoint({
      ...runner.getPoint(),
      timestampMs: services.clock.getMonotonicMs(),
      ...overrides,
    });
    await services.flushPromises();
  }

  async function moveRunner(speedMps: number, durationSec: number) {
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec++) {
      services.clock.advanceBy(1000);
      runner.advanceBy({durationSec: 1, speedMps});
      await emitPoint();
    }
  }

  return {
    ...runtime,
    services,
    emitPoint,
    /** `paceSec` is per kilometer. */
    runAtPace: (paceSec: number, durationSec: number) =>
      moveRunner(1000 / paceSec, durationSec),
    standStill: (durationSec: number) => moveRunner(0, durationSec),
    /** Starts `plan`, or a quick run, with no countdown, and delivers its first point. */
    async startRun(plan?: Plan) {
      await preRunTask.prepareRun(plan);
      preRunTask.startRun();
      await emitPoint();
    },
    async finishRun() {
      store.dispatch(finishRun(services.clock.getMonotonicMs()));
      await services.flushPromises();
    },
    /** Finishes and saves the run, and returns the ID of its activity. */
    async saveRun() {
      const activityId = store.getState().recording!.header.id;
      await recordingTask.saveRun(activityId);
      return activityId;
    },
    getSpokenTexts: (pattern: RegExp) =>
      services.speech.texts.filter(text => pattern.test(text)),
    getRows: (table: string) =>
      services.sqlDriver.queryRows<Record<string, unknown>>(
        `SELECT * FROM ${table}`,
      ),
  };
}
