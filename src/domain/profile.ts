import type {Unit} from './units';

export interface Profile {
  id: string;
  /** The unit that the app shows and speaks. */
  unit: Unit;
  /** The unit that `defaultPaceSec` and `defaultToleranceSec` were entered in. */
  paceUnit: Unit;
  defaultPaceSec: number;
  defaultToleranceSec: number;
  voiceOn: boolean;
  duckOtherAudio: boolean;
  cueCooldownSec: number;
  /** A count of `unit`. */
  milestoneStep: number;
  milestoneIncludesPace: boolean;
  onboarded: boolean;
}

const DEFAULT_PACE_SEC: Record<Unit, number> = {km: 360, mi: 600};
const DEFAULT_TOLERANCE_SEC: Record<Unit, number> = {km: 15, mi: 25};

export function createDefaultProfile(unit: Unit): Profile {
  return {
    id: 'local',
    unit,
    paceUnit: unit,
    defaultPaceSec: DEFAULT_PACE_SEC[unit],
    defaultToleranceSec: DEFAULT_TOLERANCE_SEC[unit],
    voiceOn: true,
    duckOtherAudio: true,
    cueCooldownSec: 45,
    milestoneStep: 1,
    milestoneIncludesPace: true,
    onboarded: false,
  };
}
