import {isReportablePace} from '../format';
import type {Segment} from '../plans/plan';
import type {Workout} from '../plans/workout';
import {METERS_PER_UNIT, type Unit} from '../units';
import type {Cue, CueKind} from './cue';
import {
  describeDistance,
  describeDuration,
  describeMeters,
  describePace,
} from './spokenText';

const FIXED_SENTENCES = {
  runStarted: 'Run started.',
  paused: 'Paused.',
  resumed: 'Resumed.',
  autoPause: 'Auto-paused.',
  autoResume: 'Resumed.',
  gpsLost: 'GPS lost.',
  gpsRestored: 'GPS back.',
  backOnPace: 'Back on pace.',
  workoutComplete: 'Workout complete.',
} satisfies Partial<Record<CueKind, string>>;

/** A segment this close to a multiple of a quarter unit is spoken in the unit. */
const QUARTER_UNIT_TOLERANCE_M = 0.5;

export function createFixedCue(kind: keyof typeof FIXED_SENTENCES): Cue {
  return {kind, text: FIXED_SENTENCES[kind]};
}

export function createPaceCue(
  band: 'slow' | 'fast',
  paceSec: number,
  unit: Unit,
): Cue {
  const pace = isReportablePace(paceSec)
    ? ` ${describePace(paceSec, unit)}.`
    : '';
  return band === 'slow'
    ? {kind: 'speedUp', text: `Speed up.${pace}`}
    : {kind: 'slowDown', text: `Slow down.${pace}`};
}

function describeTargetOffset(
  offsetSec: number,
  negativeText: string,
  positiveText: string,
): string {
  const roundedSec = Math.round(Math.abs(offsetSec));
  return roundedSec === 0
    ? 'Right on target.'
    : `${describeDuration(roundedSec)} ${offsetSec < 0 ? negativeText : positiveText} target.`;
}

interface Milestone {
  distanceM: number;
  movingSec: number;
  /** Unrounded, since it is multiplied by the distance. */
  avgPaceSec: number;
}

export function createMilestoneCue(
  {distanceM, movingSec, avgPaceSec}: Milestone,
  {type, unit, milestoneIncludesPace, goalDistanceM, targetPaceSec}: Workout,
): Cue {
  const sentences = [
    `${describeDistance(distanceM, unit)} in ${describeDuration(movingSec)}.`,
  ];
  if (milestoneIncludesPace && isReportablePace(avgPaceSec)) {
    sentences.push(`Average ${describePace(avgPaceSec, unit)}.`);
    // An interval run has no single target to be ahead of or behind.
    if (goalDistanceM !== null && type === 'steady') {
      const offsetSec =
        ((avgPaceSec - targetPaceSec) * distanceM) / METERS_PER_UNIT[unit];
      sentences.push(describeTargetOffset(offsetSec, 'ahead of', 'behind'));
    }
  }
  return {kind: 'milestone', text: sentences.join(' ')};
}

export function createGoalCue(movingSec: number): Cue {
  return {
    kind: 'goalReached',
    text: `Goal reached in ${describeDuration(movingSec)}.`,
  };
}

/** A track distance, such as 400 m, stays in meters under either unit. */
function describeSegmentAmount({measure, amount}: Segment, unit: Unit): string {
  if (measure === 'time') {
    return describeDuration(amount);
  }
  const quarterUnitM = METERS_PER_UNIT[unit] / 4;
  const nearestQuarterM = Math.round(amount / quarterUnitM) * quarterUnitM;
  return Math.abs(amount - nearestQuarterM) <= QUARTER_UNIT_TOLERANCE_M
    ? describeDistance(amount, unit)
    : describeMeters(amount);
}

export function createSegmentStartCue(
  {
    current,
    workNumber,
    workCount,
  }: {current: Segment; workNumber: number; workCount: number},
  unit: Unit,
): Cue {
  const name = {
    warmup: 'Warm up',
    work: `Work ${workNumber} of ${workCount}`,
    recover: 'Recover',
    cooldown: 'Cool down',
  }[current.kind];
  return {
    kind: 'segmentStart',
    text: `${name}, ${describeSegmentAmount(current, unit)}.`,
  };
}

export function createSegmentWarningCue(remainingSec: number): Cue {
  return {
    kind: 'segmentWarning',
    text: `Get ready. ${describeDuration(remainingSec)}.`,
  };
}

export function createWorkResultCue(
  paceSec: number,
  targetPaceSec: number | null,
  unit: Unit,
): Cue {
  const sentences = [`You ran ${describePace(paceSec, unit)}.`];
  if (targetPaceSec !== null) {
    sentences.push(
      describeTargetOffset(
        paceSec - targetPaceSec,
        'faster than',
        'slower than',
      ),
    );
  }
  return {kind: 'segmentResult', text: sentences.join(' ')};
}
