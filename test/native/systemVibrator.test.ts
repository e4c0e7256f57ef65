import {Platform, Vibration} from 'react-native';
import {systemVibrator} from '../../src/services/native/systemVibrator';

test.each([
  ['android', 1, [0, 400]],
  ['android', 3, [0, 400, 300, 400, 300, 400]],
  ['ios', 1, [0]],
  ['ios', 3, [0, 700, 700]],
])(
  'on %s, converts pulseCount %i to the pattern %j',
  (platform, pulseCount, expectedPattern) => {
    Platform.OS = platform;
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
    systemVibrator.vibrate(pulseCount);
    expect(vibrate).toHaveBeenLastCalledWith(expectedPattern);
  },
);
