import {
  formatDistance,
  formatElapsedTime,
  formatPaceWithUnit,
} from '../../src/domain/format';
import type {Unit} from '../../src/domain/units';
import type {NextPace} from './nextPace';
import type {RunFacts} from './runFacts';
import {countOutcome, type WorkSegment} from './workSegments';

/** Bounds the prompt, which a self-hosted model must read within the deadline. */
const MAX_LISTED_SEGMENT_COUNT = 30;

const NEXT_PACE_REASONS: Record<NextPace['reason'], string> = {
  progress: 'slightly faster, because the pacing was controlled',
  repeat: 'the same again, held evenly from the start',
  adjustTarget: 'halfway between the target and the pace that was run',
};

function formatPaceDifference(differenceSec: number, unit: Unit): string {
  return `${Math.round(Math.abs(differenceSec))} sec/${unit}`;
}

function describeTotals(facts: RunFacts): string[] {
  const {unit, avgPaceSec} = facts;
  return [
    `Run type: ${facts.type}`,
    `Distance: ${formatDistance(facts.distanceM, unit)} ${unit}`,
    `Moving time: ${formatElapsedTime(facts.movingSec)}`,
    avgPaceSec === null
      ? 'Average pace: none, too little running was recorded'
      : `Average pace of the whole run: ${formatPaceWithUnit(avgPaceSec, unit)}`,
    `Off-pace cues (reminders to speed up or slow down): ${facts.offPaceCues}`,
  ];
}

function describePacing({pacing, type, unit}: RunFacts): string[] {
  const lapName = type === 'steady' ? 'split' : 'work segment';
  if (pacing === null) {
    return [`Evenness: too few ${lapName}s to compare`];
  }
  const {fastest, slowest, firstHalfPaceSec, secondHalfPaceSec} = pacing;
  const scope =
    type === 'steady' ? 'the full splits' : 'the main work segments';
  return [
    `Evenness of ${scope}: ${pacing.evenness}`,
    `Fastest of ${scope}: ${lapName} ${fastest.index} at ${formatPaceWithUnit(fastest.paceSec, unit)}`,
    `Slowest of ${scope}: ${lapName} ${slowest.index} at ${formatPaceWithUnit(slowest.paceSec, unit)}`,
    `Difference between fastest and slowest: ${formatPaceDifference(slowest.paceSec - fastest.paceSec, unit)}`,
    `First half of ${scope}: ${formatPaceWithUnit(firstHalfPaceSec, unit)}`,
    `Second half of ${scope}: ${formatPaceWithUnit(secondHalfPaceSec, unit)} (${pacing.trend})`,
    `Difference between the halves: ${formatPaceDifference(secondHalfPaceSec - firstHalfPaceSec, unit)}`,
  ];
}

function describeWorkSegment(segment: WorkSegment, unit: Unit): string {
  const {index, distanceM, sec, paceSec, target} = segment;
  const result = `Work segment ${index}: ${Math.round(distanceM)} meters in ${formatElapsedTime(sec)} at ${formatPaceWithUnit(paceSec, unit)}`;
  if (target === null) {
    return `${result}, no target`;
  }
  return [
    result,
    `target ${formatPaceWithUnit(target.paceSec, unit)}`,
    `difference ${formatPaceDifference(target.deviationSec, unit)} (${target.outcome})`,
    `in range ${Math.round(target.inRangePct)}% of the time`,
  ].join(', ');
}

function selectListedSegments(segments: WorkSegment[]): WorkSegment[] {
  const getDeviationSec = ({target}: WorkSegment) => target?.deviationSec ?? 0;
  return segments
    .toSorted((left, right) => getDeviationSec(right) - getDeviationSec(left))
    .slice(0, MAX_LISTED_SEGMENT_COUNT)
    .sort((left, right) => left.index - right.index);
}

function describeWork(facts: RunFacts): string[] {
  const {workSegments, skippedWorkCount, unit} = facts;
  const lines = [`Work segments run: ${workSegments.length}`];
  if (skippedWorkCount > 0) {
    lines.push(`Work segments skipped or without a pace: ${skippedWorkCount}`);
  }
  if (workSegments.some(({target}) => target !== null)) {
    lines.push(
      `On target (within ${formatPaceDifference(facts.toleranceSec, unit)}): ${countOutcome(workSegments, 'on target')}`,
      `Too fast: ${countOutcome(workSegments, 'too fast')}`,
      `Too slow: ${countOutcome(workSegments, 'too slow')}`,
    );
  }
  if (workSegments.length > MAX_LISTED_SEGMENT_COUNT) {
    lines.push('Only the work segments furthest from their targets are listed');
  }
  return [
    ...lines,
    ...selectListedSegments(workSegments).map(segment =>
      describeWorkSegment(segment, unit),
    ),
  ];
}

function describeNextPace({nextPace, type, unit}: RunFacts): string {
  const label =
    type === 'steady' ? 'Pace to try next' : 'Work pace to try next';
  return nextPace === null
    ? `${label}: none`
    : `${label}: ${formatPaceWithUnit(nextPace.paceSec, unit)} (${NEXT_PACE_REASONS[nextPace.reason]})`;
}

/** Returns one fact per line. A summary may quote only the times in this text. */
export function describeFacts(facts: RunFacts): string {
  return [
    ...describeTotals(facts),
    ...(facts.type === 'interval' ? describeWork(facts) : []),
    ...describePacing(facts),
    describeNextPace(facts),
  ].join('\n');
}
