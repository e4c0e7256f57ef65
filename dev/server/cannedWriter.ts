import type {SummaryWriter} from '../../server/summary/generateSummary';
import type {RunFacts} from '../../server/summary/runFacts';
import {countOutcome} from '../../server/summary/workSegments';
import {
  formatCount,
  formatDistance,
  formatElapsedTime,
  formatPaceWithUnit,
} from '../../src/domain/format';

function writeTotals({
  distanceM,
  movingSec,
  avgPaceSec,
  unit,
}: RunFacts): string {
  const totals = `You covered ${formatDistance(distanceM, unit)} ${unit} in ${formatElapsedTime(movingSec)}`;
  return avgPaceSec === null
    ? `${totals}, which is too little to judge your pace.`
    : `${totals}, averaging ${formatPaceWithUnit(avgPaceSec, unit)}.`;
}

function writeTargets({workSegments}: RunFacts): string | null {
  const targetCount = workSegments.filter(({target}) => target !== null).length;
  if (targetCount === 0) {
    return null;
  }
  return `You were on target in ${countOutcome(workSegments, 'on target')} of ${formatCount(targetCount, 'work segment')}.`;
}

function writeTrend({pacing, type, unit}: RunFacts): string | null {
  if (pacing === null) {
    return null;
  }
  const subject = type === 'steady' ? 'Your pace' : 'Your work pace';
  const firstHalf = formatPaceWithUnit(pacing.firstHalfPaceSec, unit);
  const secondHalf = formatPaceWithUnit(pacing.secondHalfPaceSec, unit);
  return {
    faster: `${subject} picked up from ${firstHalf} to ${secondHalf} in the second half, a strong finish.`,
    level: `${subject} held up well from the first half to the second.`,
    slower: `${subject} faded from ${firstHalf} to ${secondHalf} in the second half, so start a little easier.`,
  }[pacing.trend];
}

function writeEvenness({pacing, type, unit}: RunFacts): string | null {
  if (pacing === null) {
    return null;
  }
  const lapName = type === 'steady' ? 'split' : 'work segment';
  const {slowest} = pacing;
  return pacing.evenness === 'even'
    ? `There was little between your fastest and slowest ${lapName}.`
    : `There is time to gain in ${lapName} ${slowest.index}, your slowest at ${formatPaceWithUnit(slowest.paceSec, unit)}.`;
}

function writeSuggestion({nextPace, type, unit}: RunFacts): string {
  if (nextPace === null) {
    return 'Next time, settle into a comfortable rhythm and go a little further.';
  }
  const scope =
    type === 'steady' ? 'from start to finish' : 'in each work segment';
  return `Next time, try holding ${formatPaceWithUnit(nextPace.paceSec, unit)} ${scope}.`;
}

/** Stands in for the language model with sentence templates. */
export const cannedWriter: SummaryWriter = {
  async writeSummary(facts) {
    return [
      writeTotals(facts),
      writeTargets(facts),
      writeTrend(facts),
      writeEvenness(facts),
      writeSuggestion(facts),
    ]
      .filter(sentence => sentence !== null)
      .join(' ');
  },
};
