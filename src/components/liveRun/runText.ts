import {formatDistance, formatShortDistance} from '../../domain/format';
import {
  formatSegmentAmount,
  SEGMENT_KIND_LABELS,
} from '../../domain/plans/planText';
import type {Workout} from '../../domain/plans/workout';
import type {RunView} from '../../domain/run/runView';

export function getRunTitle({segment}: RunView, workout: Workout): string {
  if (!segment) {
    return workout.name;
  }
  const {current, workNumber, workCount} = segment;
  const label = SEGMENT_KIND_LABELS[current.kind];
  return current.kind === 'work'
    ? `${label} ${workNumber} of ${workCount}`
    : label;
}

/** Returns what remains of the segment or the goal, or null without either. */
export function getProgressText(
  {segment, goal}: RunView,
  {type, unit}: Workout,
): string | null {
  if (segment) {
    const {measure} = segment.current;
    return `${formatSegmentAmount({measure, amount: segment.remainingAmount}, unit)} left`;
  }
  if (goal) {
    return goal.remainingM > 0
      ? `${formatDistance(goal.remainingM, unit)} ${unit} to go`
      : 'Goal reached';
  }
  return type === 'interval' ? 'Workout complete' : null;
}

/** Explains an unusual state. Otherwise names the next segment or the goal. */
export function getDetailText(
  {status, gpsStatus, currentPaceSec, segment}: RunView,
  {unit, goalDistanceM}: Workout,
): string {
  if (status === 'paused') {
    return 'Time and distance are on hold';
  }
  if (status === 'autoPaused') {
    return 'Resumes when you move';
  }
  if (gpsStatus === 'lost') {
    return 'The clock keeps running';
  }
  if (segment) {
    const {next} = segment;
    return next
      ? `Next: ${SEGMENT_KIND_LABELS[next.kind].toLowerCase()}, ${formatSegmentAmount(next, unit)}`
      : 'Last segment';
  }
  if (gpsStatus === 'weak') {
    return 'Weak signal: your pace may lag';
  }
  if (currentPaceSec === null) {
    return 'Keep moving to see your pace';
  }
  return goalDistanceM === null
    ? ''
    : `Goal: ${formatShortDistance(goalDistanceM, unit)}`;
}
