import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import PaceChart from '../../components/charts/PaceChart';
import QueryFallback from '../../components/QueryFallback';
import type {ActivityReport} from '../../domain/activity';
import {formatCount} from '../../domain/format';
import {getTargetSpans} from '../../domain/paceSeries';
import {useGetPaceSeriesQuery} from '../../store/queries';

interface PaceCardProps {
  report: ActivityReport;
}

const PaceCard = ({report}: PaceCardProps): ReactElement => {
  const {id, type, movingSec, unit, inRangePct, offPaceCues} = report.activity;
  const seriesQuery = useGetPaceSeriesQuery({id, type, movingSec, unit});
  const samples = seriesQuery.data;
  const hadTarget = getTargetSpans(report).length > 0;

  return (
    <Card
      title={`Pace per ${unit}`}
      note={
        hadTarget
          ? `${Math.round(inRangePct)}% on pace · ${formatCount(offPaceCues, 'cue')}`
          : 'No target'
      }>
      {!samples && (
        <QueryFallback subject="the pace chart" query={seriesQuery} />
      )}
      {samples &&
        (samples.length < 2 ? (
          <AppText variant="caption">
            This run is too short for a chart.
          </AppText>
        ) : (
          <PaceChart report={report} samples={samples} />
        ))}
    </Card>
  );
};

export default PaceCard;
