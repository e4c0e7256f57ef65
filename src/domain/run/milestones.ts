import {createGoalCue, createMilestoneCue} from '../cues/cueSentences';
import {METERS_PER_UNIT} from '../units';
import {confirmProgress} from './confirmation';
import {calculateSpanPaceSec, findCrossing, ZERO_PROGRESS} from './progress';
import type {RunUpdate} from './runState';
import {addCue, patchRun} from './runUpdate';

/** Announces each milestone that the latest sample passed. */
export function announceMilestones(update: RunUpdate): RunUpdate {
  const {workout} = update.run;
  const milestoneCount = update.run.milestoneCount + 1;
  const distanceM =
    milestoneCount * workout.milestoneStep * METERS_PER_UNIT[workout.unit];
  const crossing = findCrossing(update.run, distanceM);
  if (!crossing) {
    return update;
  }
  const milestone = {
    distanceM,
    movingSec: crossing.movingMs / 1000,
    avgPaceSec: calculateSpanPaceSec(ZERO_PROGRESS, crossing, workout.unit),
  };
  const announced = addCue(
    patchRun(update, {milestoneCount}),
    createMilestoneCue(milestone, workout),
  );
  return announceMilestones(confirmProgress(announced, crossing.timestampMs));
}

export function announceGoal(update: RunUpdate): RunUpdate {
  const {workout, isGoalReached} = update.run;
  if (workout.goalDistanceM === null || isGoalReached) {
    return update;
  }
  const crossing = findCrossing(update.run, workout.goalDistanceM);
  if (!crossing) {
    return update;
  }
  const announced = addCue(
    patchRun(update, {isGoalReached: true}),
    createGoalCue(crossing.movingMs / 1000),
  );
  return confirmProgress(announced, crossing.timestampMs);
}
