import type {ReactElement} from 'react';
import Notice from './Notice';
import Spinner from './Spinner';

interface QueryFallbackProps {
  /** Completes "Loading …": "your plans". */
  subject: string;
  query: {isError: boolean; refetch: () => void};
}

/** The loading or error state of a query that has no data. */
const QueryFallback = ({subject, query}: QueryFallbackProps): ReactElement =>
  query.isError ? (
    <Notice
      title={`Couldn't load ${subject}`}
      message="Nothing was lost."
      actions={[{label: 'Try again', onPress: query.refetch}]}
    />
  ) : (
    <Spinner label={`Loading ${subject}`} />
  );

export default QueryFallback;
