import type {ReactElement} from 'react';
import {Rect} from 'react-native-svg';
import {describeDistance} from '../../domain/cues/spokenText';
import {formatShortDistance} from '../../domain/format';
import type {WeekTotals} from '../../domain/trends';
import {METERS_PER_UNIT, type Unit} from '../../domain/units';
import {colors} from '../../theme';
import Card from '../Card';
import {createDistanceAxis, createWeekAxis} from './axis';
import Chart, {type Scales} from './Chart';

const BAR_WIDTH = 12;

interface WeeklyDistanceCardProps {
  weeks: WeekTotals[];
  unit: Unit;
}

const WeeklyDistanceCard = ({
  weeks,
  unit,
}: WeeklyDistanceCardProps): ReactElement => {
  const unitCounts = weeks.map(week => week.distanceM / METERS_PER_UNIT[unit]);
  const descriptions = weeks.map(week =>
    describeDistance(week.distanceM, unit),
  );

  const renderMarks = ({getX, getY}: Scales) =>
    unitCounts.map((unitCount, index) => (
      <Rect
        key={index}
        x={getX(index) - BAR_WIDTH / 2}
        y={getY(unitCount)}
        width={BAR_WIDTH}
        height={getY(0) - getY(unitCount)}
        rx={3}
        fill={colors.primary}
      />
    ));

  return (
    <Card
      title="Weekly distance"
      note={`${formatShortDistance(weeks.at(-1)?.distanceM ?? 0, unit)} this week`}>
      <Chart
        summary={`Distance in each of the last ${weeks.length} weeks, oldest first: ${descriptions.join(', ')}.`}
        xAxis={createWeekAxis(weeks)}
        yAxis={createDistanceAxis(Math.max(...unitCounts), unit)}
        renderMarks={renderMarks}
      />
    </Card>
  );
};

export default WeeklyDistanceCard;
