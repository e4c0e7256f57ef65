import notifee, {EventType} from '@notifee/react-native';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {createAndroidForegroundService} from '../../src/services/native/androidForegroundService';
import {flushPromises} from './nativeModules';

jest.mock('@notifee/react-native', () => {
  require('react-native').Platform.OS = 'android';
  require('./nativeModules').installNativeModule('NotifeeApiModule', [
    'createChannel',
    'displayNotification',
    'stopForegroundService',
  ]);
  return jest.requireActual('@notifee/react-native');
});

const FOREGROUND_SERVICE_TYPE_LOCATION = 8;
const NOTIFICATION = {title: 'Running', body: '1.00 km', action: 'pause'};
const PAUSE_EVENT = {
  type: EventType.ACTION_PRESS,
  detail: {pressAction: {id: 'pause'}},
};

const nativeModule = NativeModules.NotifeeApiModule;
const registerForegroundService = jest.spyOn(
  notifee,
  'registerForegroundService',
);
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');

function createService({isVisible = true, access = 'granted'} = {}) {
  return createAndroidForegroundService(
    {isAppVisible: () => isVisible},
    {getLocationAccess: async () => access},
  );
}

async function startService() {
  const service = createService();
  await service.start(NOTIFICATION);
  return service;
}

function getDisplayedNotification() {
  return nativeModule.displayNotification.mock.lastCall[0];
}

/** Runs the task as Android does, and returns a mock that is called at its end. */
function runServiceTask() {
  const [runTask] = registerForegroundService.mock.lastCall;
  const onTaskEnd = jest.fn();
  runTask().then(onTaskEnd);
  return onTaskEnd;
}

function emitForegroundEvent(event) {
  DeviceEventEmitter.emit('app.notifee.notification-event', event);
}

beforeEach(() => jest.clearAllMocks());

describe('start', () => {
  test('starts a foreground service of type location', async () => {
    await startService();
    expect(getDisplayedNotification().android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [FOREGROUND_SERVICE_TYPE_LOCATION],
    });
  });

  test('creates the channel of the notification', async () => {
    await startService();
    const [channel] = nativeModule.createChannel.mock.lastCall;
    expect(getDisplayedNotification().android.channelId).toBe(channel.id);
  });

  test('makes a press on the notification open the app', async () => {
    await startService();
    expect(getDisplayedNotification().android.pressAction.launchActivity).toBe(
      'default',
    );
  });

  test.each([{isVisible: false}, {access: 'denied'}])(
    'rejects without calling Android when %j',
    async options => {
      await expect(createService(options).start(NOTIFICATION)).rejects.toThrow(
        'Cannot start',
      );
      expect(nativeModule.displayNotification).not.toHaveBeenCalled();
    },
  );

  test('succeeds after a failed start', async () => {
    nativeModule.displayNotification.mockRejectedValueOnce(
      new Error('startForegroundService() not allowed'),
    );
    const service = createService();
    await expect(service.start(NOTIFICATION)).rejects.toThrow('not allowed');
    await expect(service.start(NOTIFICATION)).resolves.toBeUndefined();
  });
});

describe('update', () => {
  test('replaces the text and the action of the same notification', async () => {
    const service = await startService();
    const {id} = getDisplayedNotification();
    await service.update({title: 'Paused', body: '2.00 km', action: 'resume'});
    expect(getDisplayedNotification()).toMatchObject({
      id,
      title: 'Paused',
      body: '2.00 km',
      android: {actions: [{title: 'Resume', pressAction: {id: 'resume'}}]},
    });
  });

  test('shows no button when the action is null', async () => {
    const service = await startService();
    await service.update({...NOTIFICATION, action: null});
    expect(getDisplayedNotification().android.actions).toBeUndefined();
  });

  test('does not restart a stopped service, although no call is awaited', async () => {
    const service = createService();
    await Promise.all([
      service.start(NOTIFICATION),
      service.stop(),
      service.update(NOTIFICATION),
    ]);
    expect(nativeModule.displayNotification).toHaveBeenCalledTimes(1);
  });

  test('does not start the service after a failed start', async () => {
    nativeModule.displayNotification.mockRejectedValueOnce(
      new Error('startForegroundService() not allowed'),
    );
    const service = createService();
    await Promise.allSettled([
      service.start(NOTIFICATION),
      service.update(NOTIFICATION),
    ]);
    expect(nativeModule.displayNotification).toHaveBeenCalledTimes(1);
  });
});

describe('stop', () => {
  test('stops a service whose start is not awaited', async () => {
    const service = createService();
    await Promise.all([service.start(NOTIFICATION), service.stop()]);
    expect(nativeModule.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  test('ends the service task, which is pending until then', async () => {
    const service = await startService();
    const onTaskEnd = runServiceTask();
    await flushPromises();
    expect(onTaskEnd).not.toHaveBeenCalled();
    await service.stop();
    expect(onTaskEnd).toHaveBeenCalled();
  });

  test('ends a task that Android starts after the stop', async () => {
    const service = await startService();
    await service.stop();
    const onTaskEnd = runServiceTask();
    await flushPromises();
    expect(onTaskEnd).toHaveBeenCalled();
  });
});

describe('addActionListener', () => {
  let listener;
  let unsubscribe;

  beforeEach(() => {
    listener = jest.fn();
    unsubscribe = createService().addActionListener(listener);
  });

  test('reports an action pressed in the foreground', () => {
    emitForegroundEvent(PAUSE_EVENT);
    expect(listener.mock.calls).toEqual([['pause']]);
  });

  test('reports an action pressed in the background', async () => {
    const [handleEvent] = onBackgroundEvent.mock.lastCall;
    await handleEvent(PAUSE_EVENT);
    expect(listener.mock.calls).toEqual([['pause']]);
  });

  test('ignores other notification events', () => {
    emitForegroundEvent({type: EventType.DELIVERED, detail: {}});
    emitForegroundEvent({
      type: EventType.PRESS,
      detail: {pressAction: {id: 'open'}},
    });
    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing after unsubscribe', () => {
    unsubscribe();
    emitForegroundEvent(PAUSE_EVENT);
    expect(listener).not.toHaveBeenCalled();
  });
});
