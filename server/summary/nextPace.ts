import {isInRange, LIMITS} from '../../src/domain/limits';
import type {Pacing} from './pacing';

const PROGRESSION_RATIO = 0.99;

export interface NextPace {
  paceSec: number;
  reason: 'progress' | 'repeat' | 'adjustTarget';
}

/** A whole steady run, or the main set of an interval run. */
interface Effort {
  paceSec: number | null;
  /** Null in a steady run, whose target is not part of the request. */
  targetPaceSec: number | null;
  pacing: Pacing | null;
}

function isControlled(pacing: Pacing | null): boolean {
  return (
    pacing !== null && pacing.evenness !== 'uneven' && pacing.trend !== 'slower'
  );
}

/** Returns null when the plan editor would not accept the pace as a target. */
function createNextPace(
  exactPaceSec: number,
  reason: NextPace['reason'],
): NextPace | null {
  const paceSec = Math.round(exactPaceSec);
  return isInRange(paceSec, LIMITS.paceSec) ? {paceSec, reason} : null;
}

export function suggestNextPace(
  {paceSec, targetPaceSec, pacing}: Effort,
  toleranceSec: number,
): NextPace | null {
  if (paceSec === null) {
    return null;
  }
  const basePaceSec = targetPaceSec ?? paceSec;
  if (Math.abs(paceSec - basePaceSec) > toleranceSec) {
    return createNextPace((paceSec + basePaceSec) / 2, 'adjustTarget');
  }
  return isControlled(pacing)
    ? createNextPace(basePaceSec * PROGRESSION_RATIO, 'progress')
    : createNextPace(basePaceSec, 'repeat');
}
