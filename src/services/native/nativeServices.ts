import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import type {Services} from '../services';
import {alertDialogs} from './alertDialogs';
import {createAndroidForegroundService} from './androidForegroundService';
import {createAndroidPermissions} from './androidPermissions';
import {createGeolocationSource} from './geolocationSource';
import GradientView from './GradientView';
import {iosForegroundService} from './iosForegroundService';
import {iosPermissions} from './iosPermissions';
import {sqliteDriver} from './sqliteDriver';
import {systemClock} from './systemClock';
import {systemDevice} from './systemDevice';
import {systemVibrator} from './systemVibrator';
import {createTtsSpeech} from './ttsSpeech';

/** The services that debug and release builds share. Call once, at bundle load. */
export function createNativeServices(): Omit<
  Services,
  'billing' | 'summaryClient'
> {
  const isAndroid = Platform.OS === 'android';
  const permissions = isAndroid ? createAndroidPermissions() : iosPermissions;
  return {
    clock: systemClock,
    device: systemDevice,
    dialogs: alertDialogs,
    foregroundService: isAndroid
      ? createAndroidForegroundService(systemDevice, permissions)
      : iosForegroundService,
    keyValueStorage: createAsyncStorage('evenstride'),
    location: createGeolocationSource(systemClock),
    permissions,
    speech: createTtsSpeech(systemDevice.getLocale()),
    sqlDriver: sqliteDriver,
    vibrator: systemVibrator,
    GradientView,
  };
}
