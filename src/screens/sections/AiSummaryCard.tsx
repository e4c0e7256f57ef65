import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import QueryFallback from '../../components/QueryFallback';
import type {ActivityReport} from '../../domain/activity';
import type {SummaryFailureReason} from '../../services/summaryClient';
import {requestAiSummary} from '../../store/aiSummaryThunks';
import {useAppDispatch} from '../../store/hooks';
import {useGetAiSummaryQuery} from '../../store/queries';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useIsPremium, usePremiumGate} from '../hooks/usePremium';
import {useRestorePurchases} from '../hooks/useRestorePurchases';

const FAILURE_MESSAGES: Record<SummaryFailureReason, string> = {
  offline: 'A summary needs an internet connection. Connect and try again.',
  timeout: 'The request took too long.',
  notEntitled:
    "We couldn't verify your subscription. Restore your purchases, then try again.",
  busy: 'Our server is busy. Give it a minute.',
  server: 'Something went wrong on our side.',
  notConfigured: 'Summaries are not available in this version of the app.',
};

interface AiSummaryCardProps {
  report: ActivityReport;
}

const AiSummaryCard = ({report}: AiSummaryCardProps): ReactElement => {
  const dispatch = useAppDispatch();
  const isPremium = useIsPremium();
  const runWithPremium = usePremiumGate();
  const [handleRestore] = useRestorePurchases();
  const summaryQuery = useGetAiSummaryQuery(report.activity.id);
  const summary = summaryQuery.data;

  const [sendRequest] = useAsyncAction(
    () => dispatch(requestAiSummary(report)),
    "Couldn't save the summary. Free up some space and try again.",
  );
  const handleRequest = () => runWithPremium(sendRequest);

  const retryAction = {label: 'Try again', onPress: handleRequest};
  const restoreAction = {label: 'Restore purchases', onPress: handleRestore};

  return (
    <Card
      title="AI summary"
      note={isPremium || summary ? undefined : 'Premium'}>
      {summary === undefined && (
        <QueryFallback subject="the summary" query={summaryQuery} />
      )}
      {summary === null && (
        <>
          <AppText variant="caption">
            Sends this run's type, distance, time, splits, segment results and
            cue count to our server, with your store receipt as proof of
            Premium. Never your location, dates, names or notes.
          </AppText>
          <Button
            tone="tinted"
            label="Get AI summary"
            onPress={handleRequest}
          />
        </>
      )}
      {summary?.status === 'pending' && (
        <Button
          tone="tinted"
          label="Reading your run…"
          isBusy
          onPress={handleRequest}
        />
      )}
      {summary?.status === 'ready' && (
        <AppText selectable>{summary.text}</AppText>
      )}
      {summary?.failureReason && (
        <Notice
          title="Couldn't get your summary"
          message={FAILURE_MESSAGES[summary.failureReason]}
          actions={
            summary.failureReason === 'notEntitled'
              ? [restoreAction, retryAction]
              : [retryAction]
          }
        />
      )}
    </Card>
  );
};

export default AiSummaryCard;
