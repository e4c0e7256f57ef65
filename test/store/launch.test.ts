import {updatePaceDefaults, updateProfile} from '../../src/store/profileThunks';
import {loadStoredData} from '../../src/store/storedDataThunks';
import {createFakeServices} from '../fakes/fakeServices';
import {
  launchHeadlessApp,
  launchIdleApp,
  launchRunningApp,
} from '../support/runScenarios';
import {readAllTables} from '../support/tables';

describe.each(['isOpenFailing', 'isReadFailing'])(
  'a launch with %s',
  faultName => {
    let app;
    let tablesBeforeLaunch;

    beforeEach(async () => {
      const services = (await launchRunningApp(60)).services.killProcess();
      tablesBeforeLaunch = await readAllTables(services);
      services.sqlDriver[faultName] = true;
      app = await launchHeadlessApp(services);
    });

    test('fails and leaves the data as it was', async () => {
      expect(app.getState().launch).toBe('failed');
      expect(await readAllTables(app.services)).toEqual(tablesBeforeLaunch);
    });

    test('recovers the run on retry', async () => {
      app.services.sqlDriver[faultName] = false;

      await app.dispatch(loadStoredData());

      expect(app.getState().launch).toBe('ready');
      expect(app.getPhase()).toBe('interrupted');
    });
  },
);

describe('the profile', () => {
  test.each([
    ['en-US', 'mi'],
    ['de-DE', 'km'],
  ])('of a fresh install in %s uses %s', async (locale, unit) => {
    const app = await launchHeadlessApp(createFakeServices({locale}));

    expect(app.getState().profile).toMatchObject({unit, onboarded: false});
  });

  test('keeps its pace in the unit of entry when the unit changes', async () => {
    const app = await launchIdleApp();

    await app.dispatch(updateProfile({unit: 'mi'}));

    expect((await app.relaunch()).getState().profile).toMatchObject({
      unit: 'mi',
      paceUnit: 'km',
      defaultPaceSec: 360,
    });
  });

  test('converts its pace when the tolerance is entered in another unit', async () => {
    const app = await launchIdleApp({profile: {unit: 'mi'}});

    await app.dispatch(updatePaceDefaults({defaultToleranceSec: 30}));

    expect(app.getState().profile).toMatchObject({
      paceUnit: 'mi',
      defaultPaceSec: 579,
      defaultToleranceSec: 30,
    });
  });

  test('applies a change that cannot be stored, and rejects', async () => {
    const app = await launchIdleApp();
    app.services.keyValueStorage.isWriteFailing = true;

    await expect(app.dispatch(updateProfile({voiceOn: false}))).rejects.toThrow(
      'full',
    );

    expect(app.getState().profile.voiceOn).toBe(false);
  });

  test('stores the last change when an earlier write is slower', async () => {
    const app = await launchIdleApp();
    const {keyValueStorage, flushPromises} = app.services;
    jest
      .spyOn(keyValueStorage, 'setItem')
      .mockImplementationOnce(async (key, value) => {
        await flushPromises();
        keyValueStorage.items.set(key, value);
      });

    await Promise.all(
      [60, 90].map(cueCooldownSec =>
        app.dispatch(updateProfile({cueCooldownSec})),
      ),
    );

    expect((await app.relaunch()).getState().profile.cueCooldownSec).toBe(90);
  });
});
