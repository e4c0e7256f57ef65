import {Platform, Vibration} from 'react-native';
import type {Vibrator} from '../cuePlayers';

/** The fixed length of a vibration on iOS. */
const PULSE_MS = 400;
const GAP_MS = 300;

/**
 * Android's pattern alternates a delay and a pulse length. That of iOS holds
 * only delays, each counted from the start of the previous pulse.
 */
function createPulse(index: number): number[] {
  const isFirst = index === 0;
  return Platform.OS === 'android'
    ? [isFirst ? 0 : GAP_MS, PULSE_MS]
    : [isFirst ? 0 : PULSE_MS + GAP_MS];
}

export const systemVibrator: Vibrator = {
  vibrate(pulseCount) {
    const pulses = Array.from({length: pulseCount}, (_, index) =>
      createPulse(index),
    );
    Vibration.vibrate(pulses.flat());
  },
};
