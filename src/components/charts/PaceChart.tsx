import type {ReactElement} from 'react';
import {G, Line, Polyline, Rect} from 'react-native-svg';
import type {ActivityReport} from '../../domain/activity';
import {describePace} from '../../domain/cues/spokenText';
import {getTargetSpans, type PaceSample} from '../../domain/paceSeries';
import {METERS_PER_UNIT} from '../../domain/units';
import {colors} from '../../theme';
import {createDistanceAxis, createPaceAxis} from './axis';
import Chart, {type Scales} from './Chart';

/** A slower sample, such as a near stop, is drawn at the edge so that it does not flatten the rest. */
const MAX_PACE_TO_AVERAGE_RATIO = 2;

interface PaceChartProps {
  report: ActivityReport;
  samples: PaceSample[];
}

const PaceChart = ({report, samples}: PaceChartProps): ReactElement => {
  const {unit, distanceM, avgPaceSec, toleranceSec} = report.activity;
  const unitM = METERS_PER_UNIT[unit];
  const unitCount = distanceM / unitM;
  const spans = getTargetSpans(report);
  const pacesSec = samples.map(sample => sample.paceSec);
  const ticks = createDistanceAxis(unitCount, unit).ticks.filter(
    tick => tick.value <= unitCount,
  );
  const yAxis = createPaceAxis([
    ...pacesSec.map(paceSec =>
      Math.min(paceSec, avgPaceSec * MAX_PACE_TO_AVERAGE_RATIO),
    ),
    ...spans.flatMap(span => [
      span.targetPaceSec - toleranceSec,
      span.targetPaceSec + toleranceSec,
    ]),
  ]);

  const renderMarks = ({getX, getY}: Scales) => (
    <>
      {spans.map(({startM, endM, targetPaceSec}, index) => {
        const left = getX(startM / unitM);
        const right = getX(endM / unitM);
        const top = getY(targetPaceSec - toleranceSec);
        const middle = getY(targetPaceSec);
        return (
          <G key={index}>
            <Rect
              x={left}
              y={top}
              width={right - left}
              height={2 * (middle - top)}
              fill={colors.targetBand}
            />
            <Line
              x1={left}
              x2={right}
              y1={middle}
              y2={middle}
              stroke={colors.success}
              strokeDasharray="4 3"
            />
          </G>
        );
      })}
      <Polyline
        points={samples
          .map(
            sample =>
              `${getX(sample.distanceM / unitM)},${getY(sample.paceSec)}`,
          )
          .join(' ')}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </>
  );

  return (
    <Chart
      summary={`Pace chart. Fastest, ${describePace(Math.min(...pacesSec), unit)}. Slowest, ${describePace(Math.max(...pacesSec), unit)}.`}
      xAxis={{start: 0, end: unitCount, ticks}}
      yAxis={yAxis}
      renderMarks={renderMarks}
    />
  );
};

export default PaceChart;
