import {PRODUCT_IDS} from '../../src/domain/entitlement';
import {createFakeServices} from './fakeServices';

async function createServicesWithTable() {
  const services = createFakeServices();
  const connection = await services.sqlDriver.openConnection();
  await connection.executeBatch([
    ['CREATE TABLE laps (sec INTEGER)', []],
    ['INSERT INTO laps VALUES (?)', [90]],
  ]);
  return {services, connection};
}

function loadLaps(services) {
  return services.sqlDriver.queryRows('SELECT sec FROM laps');
}

describe('killProcess', () => {
  it('keeps committed rows and ignores later writes of the killed process', async () => {
    const {services, connection} = await createServicesWithTable();
    const nextServices = services.killProcess();
    void connection.executeBatch([['DELETE FROM laps', []]]);
    await nextServices.flushPromises();
    expect(await loadLaps(nextServices)).toEqual([{sec: 90}]);
  });

  it('keeps stored items and ignores later writes of the killed process', async () => {
    const services = createFakeServices();
    await services.keyValueStorage.setItem('unit', 'km');
    const nextServices = services.killProcess();
    void services.keyValueStorage.setItem('unit', 'mi');
    expect(await nextServices.keyValueStorage.getItem('unit')).toBe('km');
  });

  it('resets PRAGMA foreign_keys', async () => {
    const {services, connection} = await createServicesWithTable();
    await connection.query('PRAGMA foreign_keys = ON');
    const {sqlDriver} = services.killProcess();
    expect(await sqlDriver.queryRows('PRAGMA foreign_keys')).toEqual([
      {foreign_keys: 0},
    ]);
  });

  it('restarts monotonic time and adds downtimeMs to wall time', async () => {
    const services = createFakeServices({clock: {wallMs: 1000}});
    await services.advanceTime(2500);
    const {clock} = services.killProcess(60_000);
    expect([clock.getMonotonicMs(), clock.getWallMs()]).toEqual([0, 63_500]);
  });

  it('keeps granted permissions', async () => {
    const services = createFakeServices();
    await services.permissions.requestLocationPermission();
    const {permissions} = services.killProcess();
    expect(await permissions.getLocationAccess()).toBe('granted');
  });
});

describe('reinstallApp', () => {
  it('starts with an empty database', async () => {
    const {services} = await createServicesWithTable();
    await expect(loadLaps(await services.reinstallApp())).rejects.toThrow(
      'no such table',
    );
  });

  it('withholds the subscription until restore', async () => {
    const services = createFakeServices();
    await services.billing.purchase(PRODUCT_IDS.month);
    const {billing} = await services.reinstallApp();
    expect(await billing.getEntitlement()).toMatchObject({premium: false});
    expect(await billing.restore()).toMatchObject({premium: true});
  });
});

describe('SQL faults', () => {
  it('rejects openConnection while isOpenFailing is set', async () => {
    const {sqlDriver} = createFakeServices();
    sqlDriver.isOpenFailing = true;
    await expect(sqlDriver.openConnection()).rejects.toThrow('unable to open');
  });

  it('rejects a batch and changes no row while isWriteFailing is set', async () => {
    const {services, connection} = await createServicesWithTable();
    services.sqlDriver.isWriteFailing = true;
    await expect(
      connection.executeBatch([['DELETE FROM laps', []]]),
    ).rejects.toThrow('full');
    expect(await loadLaps(services)).toEqual([{sec: 90}]);
  });
});
