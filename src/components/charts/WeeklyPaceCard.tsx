import type {ReactElement} from 'react';
import {Circle, Polyline} from 'react-native-svg';
import {describePace} from '../../domain/cues/spokenText';
import {isReportablePace} from '../../domain/format';
import type {WeekTotals} from '../../domain/trends';
import {calculatePaceSec, type Unit} from '../../domain/units';
import {colors} from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import {createPaceAxis, createWeekAxis} from './axis';
import Chart, {type Scales} from './Chart';

interface WeeklyPaceCardProps {
  weeks: WeekTotals[];
  unit: Unit;
}

const WeeklyPaceCard = ({weeks, unit}: WeeklyPaceCardProps): ReactElement => {
  const pacesSec = weeks.map(week =>
    calculatePaceSec(week.trackedSec, week.distanceM, unit),
  );
  const descriptions = pacesSec.map(paceSec => describePace(paceSec, unit));
  const points = pacesSec
    .map((paceSec, index) => ({paceSec, index}))
    .filter(point => isReportablePace(point.paceSec));

  const renderMarks = ({getX, getY}: Scales) => (
    <>
      <Polyline
        points={points
          .map(({index, paceSec}) => `${getX(index)},${getY(paceSec)}`)
          .join(' ')}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
      />
      {points.map(({index, paceSec}) => (
        <Circle
          key={index}
          cx={getX(index)}
          cy={getY(paceSec)}
          r={4}
          fill={colors.primary}
        />
      ))}
    </>
  );

  return (
    <Card title="Average pace" note={`per ${unit}, by week`}>
      {points.length === 0 ? (
        <AppText variant="caption">{`No pace recorded in the last ${weeks.length} weeks.`}</AppText>
      ) : (
        <Chart
          summary={`Average pace in each of the last ${weeks.length} weeks, oldest first: ${descriptions.join(', ')}.`}
          xAxis={createWeekAxis(weeks)}
          yAxis={createPaceAxis(points.map(point => point.paceSec))}
          renderMarks={renderMarks}
        />
      )}
    </Card>
  );
};

export default WeeklyPaceCard;
