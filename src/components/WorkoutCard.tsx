import type {ReactElement} from 'react';
import {formatPaceWithUnit, formatShortDistance} from '../domain/format';
import type {Segment} from '../domain/plans/plan';
import {
  formatPlanEstimate,
  formatSegmentOverview,
  SEGMENT_KIND_LABELS,
} from '../domain/plans/planText';
import {isRepeatedSegment} from '../domain/plans/segmentSequence';
import type {Workout} from '../domain/plans/workout';
import Card from './Card';
import ValueRow from './ValueRow';

interface WorkoutCardProps {
  workout: Workout;
}

const WorkoutCard = ({workout}: WorkoutCardProps): ReactElement => {
  const {type, unit, repeats, goalDistanceM} = workout;

  const renderSegment = (segment: Segment, index: number) => {
    const prefix =
      repeats > 1 && isRepeatedSegment(segment) ? `${repeats} × ` : '';
    return (
      <ValueRow
        key={index}
        label={prefix + SEGMENT_KIND_LABELS[segment.kind]}
        value={formatSegmentOverview(segment, unit)}
      />
    );
  };

  return (
    <Card
      title={workout.name}
      note={type === 'interval' ? formatPlanEstimate(workout) : undefined}>
      {type === 'steady' && (
        <ValueRow
          label="Target pace"
          value={formatPaceWithUnit(workout.targetPaceSec, unit)}
        />
      )}
      {workout.segments.map(renderSegment)}
      <ValueRow label="Tolerance" value={`±${workout.toleranceSec} s`} />
      {goalDistanceM !== null && (
        <ValueRow
          label="Goal"
          value={formatShortDistance(goalDistanceM, unit)}
        />
      )}
      <ValueRow
        label="Milestones"
        value={`every ${workout.milestoneStep} ${unit}`}
      />
    </Card>
  );
};

export default WorkoutCard;
