import axios from 'axios';
import {z} from 'zod';
import type {SummaryRequest} from '../domain/summaryRequest';

const TIMEOUT_MS = 15_000;

export type SummaryFailureReason =
  'offline' | 'timeout' | 'notEntitled' | 'busy' | 'server' | 'notConfigured';

const REASON_BY_STATUS: Record<number, SummaryFailureReason> = {
  401: 'notEntitled',
  403: 'notEntitled',
  429: 'busy',
  503: 'busy',
};

const responseSchema = z.object({text: z.string().min(1)});

/** Has no `cause`, because an axios error contains the receipt. */
export class SummaryError extends Error {
  readonly reason: SummaryFailureReason;

  constructor(reason: SummaryFailureReason) {
    super(`Summary request failed: ${reason}`);
    this.reason = reason;
  }
}

export interface SummaryClient {
  /** Returns the summary text, or rejects with a `SummaryError`. */
  requestSummary(body: SummaryRequest, receipt: string): Promise<string>;
}

function getFailureReason(error: unknown): SummaryFailureReason {
  if (axios.isCancel(error)) {
    return 'timeout';
  }
  if (!axios.isAxiosError(error)) {
    return 'server';
  }
  if (error.response === undefined) {
    return 'offline';
  }
  return REASON_BY_STATUS[error.response.status] ?? 'server';
}

export function createSummaryClient(baseUrl: string | null): SummaryClient {
  return {
    async requestSummary(body, receipt) {
      if (baseUrl === null) {
        throw new SummaryError('notConfigured');
      }
      // axios's `timeout` option is not used: React Native on Android reports
      // its expiry as a network error, and iOS applies it to idle time only.
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
      try {
        const response = await axios.post<unknown>('/v1/summaries', body, {
          baseURL: baseUrl,
          headers: {Authorization: `Bearer ${receipt}`},
          signal: controller.signal,
        });
        return responseSchema.parse(response.data).text;
      } catch (error) {
        throw new SummaryError(getFailureReason(error));
      } finally {
        clearTimeout(timer);
      }
    },
  };
}

/** Returns `url`, or throws if it would send a receipt unencrypted. */
export function requireHttpsUrl(url: string | null): string | null {
  if (url !== null && !/^https:\/\/[^\s/]\S*$/.test(url)) {
    throw new Error(
      `summaryServerUrl in app.json must be an https URL or null, received "${url}"`,
    );
  }
  return url;
}
