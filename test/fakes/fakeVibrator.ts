import type {Vibrator} from '../../src/services/cuePlayers';

export interface FakeVibrator extends Vibrator {
  /** The `pulseCount` of every `vibrate` call. */
  readonly pulseCounts: number[];
}

export function createFakeVibrator(): FakeVibrator {
  const pulseCounts: number[] = [];
  return {
    pulseCounts,
    vibrate(pulseCount) {
      pulseCounts.push(pulseCount);
    },
  };
}
