import type {SummaryRequest} from '../../src/domain/summaryRequest';
import {
  type SummaryClient,
  SummaryError,
  type SummaryFailureReason,
} from '../../src/services/summaryClient';

export interface FakeSummaryClient extends SummaryClient {
  /** 'hang' never settles. A failure reason rejects with a `SummaryError`. */
  mode: 'succeed' | 'hang' | SummaryFailureReason;
  text: string;
  readonly requests: {body: SummaryRequest; receipt: string}[];
}

export function createFakeSummaryClient(): FakeSummaryClient {
  const client: FakeSummaryClient = {
    mode: 'succeed',
    text: 'You held an even pace from start to finish.',
    requests: [],
    async requestSummary(body, receipt) {
      client.requests.push({body, receipt});
      if (client.mode === 'hang') {
        return new Promise(() => {});
      }
      if (client.mode !== 'succeed') {
        throw new SummaryError(client.mode);
      }
      return client.text;
    },
  };
  return client;
}
