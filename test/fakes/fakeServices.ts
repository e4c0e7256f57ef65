import {setImmediate} from 'node:timers/promises';
import type {Database} from 'sql.js';
import {
  createSimulatedClock,
  type SimulatedClock,
  type SimulatedClockOptions,
} from '../../dev/simulation/simulatedClock';
import {
  createFakeBilling,
  type FakeBilling,
} from '../../dev/standIns/fakeBilling';
import {
  createSimulatedDevice,
  type SimulatedDevice,
} from '../../dev/standIns/simulatedDevice';
import type {PermissionState} from '../../dev/standIns/simulatedPermissions';
import {createMemoryDatabase} from '../../dev/standIns/sqlJsDriver';
import type {Services} from '../../src/services/services';
import {createFakeDialogs, type FakeDialogs} from './fakeDialogs';
import {
  createFakeForegroundService,
  type FakeForegroundService,
} from './fakeForegroundService';
import {
  createFakeKeyValueStorage,
  type FakeKeyValueStorage,
} from './fakeKeyValueStorage';
import {createFakeLocation, type FakeLocation} from './fakeLocation';
import {createFakePermissions, type FakePermissions} from './fakePermissions';
import {createFakeSpeech, type FakeSpeech} from './fakeSpeech';
import {createFakeSqlDriver, type FakeSqlDriver} from './fakeSqlDriver';
import {
  createFakeSummaryClient,
  type FakeSummaryClient,
} from './fakeSummaryClient';
import {createFakeVibrator, type FakeVibrator} from './fakeVibrator';

const MAX_STEP_MS = 1000;

export interface FakeServicesOptions {
  clock?: SimulatedClockOptions;
  locale?: string;
  permissions?: Partial<PermissionState>;
}

export interface FakeServices extends Services {
  billing: FakeBilling;
  clock: SimulatedClock;
  device: SimulatedDevice;
  dialogs: FakeDialogs;
  foregroundService: FakeForegroundService;
  keyValueStorage: FakeKeyValueStorage;
  location: FakeLocation;
  permissions: FakePermissions;
  speech: FakeSpeech;
  sqlDriver: FakeSqlDriver;
  summaryClient: FakeSummaryClient;
  vibrator: FakeVibrator;
  /** Resolves once every promise chain that needs no timer has settled. */
  flushPromises(): Promise<void>;
  /** Advances the clock, and flushes promises after each simulated second. */
  advanceTime(durationMs: number): Promise<void>;
  /**
   * Returns the services of the next launch, `downtimeMs` of wall time later.
   * They keep the stored data, store account, permissions and locale, and their
   * monotonic clock starts at 0. This instance can no longer write.
   */
  killProcess(downtimeMs?: number): FakeServices;
  /** Like `killProcess`, but keeps only the locale and the store account, which needs a restore. */
  reinstallApp(): Promise<FakeServices>;
}

/** The data that outlives a process. */
interface PersistentData {
  databasePromise: Promise<Database>;
  appItems: Map<string, string>;
  storeAccountItems: Map<string, string>;
}

function createInstallData(
  storeAccountItems: Map<string, string>,
): PersistentData {
  return {
    databasePromise: createMemoryDatabase(),
    appItems: new Map(),
    storeAccountItems,
  };
}

/** Keeps the contents and resets the PRAGMAs, as a new launch does. */
function reopenDatabase(database: Database): Promise<Database> {
  const contents = database.export();
  database.close();
  return createMemoryDatabase(contents);
}

function launchProcess(
  data: PersistentData,
  options: FakeServicesOptions,
): FakeServices {
  const fakeProcess = {isKilled: false};
  const clock = createSimulatedClock(options.clock);

  function getNextLaunchOptions(downtimeMs: number): FakeServicesOptions {
    return {
      locale: services.device.locale,
      clock: {
        wallMs: clock.getWallMs() + downtimeMs,
        utcOffsetMinutes: clock.getUtcOffsetMinutes(),
      },
    };
  }

  const services: FakeServices = {
    billing: createFakeBilling({
      clock,
      storage: createFakeKeyValueStorage(data.storeAccountItems, fakeProcess),
    }),
    clock,
    device: createSimulatedDevice(options.locale ?? 'en-AU'),
    dialogs: createFakeDialogs(),
    foregroundService: createFakeForegroundService(),
    keyValueStorage: createFakeKeyValueStorage(data.appItems, fakeProcess),
    location: createFakeLocation(),
    permissions: createFakePermissions(options.permissions),
    speech: createFakeSpeech(),
    sqlDriver: createFakeSqlDriver(data.databasePromise, fakeProcess),
    summaryClient: createFakeSummaryClient(),
    vibrator: createFakeVibrator(),
    GradientView: () => null,
    async flushPromises() {
      await data.databasePromise;
      await setImmediate();
    },
    async advanceTime(durationMs) {
      await services.flushPromises();
      for (
        let remainingMs = durationMs;
        remainingMs > 0;
        remainingMs -= MAX_STEP_MS
      ) {
        clock.advanceBy(Math.min(remainingMs, MAX_STEP_MS));
        await services.flushPromises();
      }
    },
    killProcess(downtimeMs = 0) {
      fakeProcess.isKilled = true;
      return launchProcess(
        {...data, databasePromise: data.databasePromise.then(reopenDatabase)},
        {
          ...getNextLaunchOptions(downtimeMs),
          permissions: services.permissions.state,
        },
      );
    },
    async reinstallApp() {
      await services.billing.simulateReinstall();
      fakeProcess.isKilled = true;
      return launchProcess(
        createInstallData(data.storeAccountItems),
        getNextLaunchOptions(0),
      );
    },
  };
  return services;
}

/** Returns the services of a fresh install, on a phone with a metric locale. */
export function createFakeServices(
  options: FakeServicesOptions = {},
): FakeServices {
  return launchProcess(createInstallData(new Map()), options);
}
