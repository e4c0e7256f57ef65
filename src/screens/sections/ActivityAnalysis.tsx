import type {ReactElement} from 'react';
import SegmentResultsCard from '../../components/SegmentResultsCard';
import SplitsCard from '../../components/SplitsCard';
import type {ActivityReport} from '../../domain/activity';
import AiSummaryCard from './AiSummaryCard';
import PaceCard from './PaceCard';

interface ActivityAnalysisProps {
  report: ActivityReport;
}

/** The cards that Run summary and Activity detail share, in the unit of the recording. */
const ActivityAnalysis = ({report}: ActivityAnalysisProps): ReactElement => (
  <>
    <PaceCard report={report} />
    {report.segmentResults.length > 0 && (
      <SegmentResultsCard
        results={report.segmentResults}
        unit={report.activity.unit}
      />
    )}
    <SplitsCard activity={report.activity} splits={report.splits} />
    <AiSummaryCard report={report} />
  </>
);

export default ActivityAnalysis;
