import rateLimit from '@fastify/rate-limit';
import Fastify, {LogController, type FastifyInstance} from 'fastify';
import {isPremiumActive} from '../src/domain/entitlement';
import type {SummaryRequest} from '../src/domain/summaryRequest';
import {createConcurrencyLimiter} from './concurrencyLimiter';
import {runWithDeadline} from './deadline';
import {handleError} from './errorHandler';
import {HttpError} from './httpError';
import type {ReceiptVerifier} from './receipts/receiptVerifier';
import {parseSummaryRequest} from './requestSchema';
import {generateSummary, type SummaryWriter} from './summary/generateSummary';

const BODY_LIMIT_BYTES = 256 * 1024;
const UPLOAD_CHECK_INTERVAL_MS = 250;

export const DEFAULT_LIMITS = {
  requestsPerMinute: 20,
  maxConcurrentRequests: 8,
  /** Leaves 1 s for connection delays, so that a request ends within 12 s. */
  deadlineMs: 11_000,
};

export interface ServerOptions {
  receiptVerifier: ReceiptVerifier;
  summaryWriter: SummaryWriter;
  limits?: Partial<typeof DEFAULT_LIMITS>;
  /** Addresses or CIDR ranges whose X-Forwarded-For identifies the client. */
  trustedProxies?: string[];
  /** Defaults to standard output. */
  logStream?: {write(line: string): void};
}

function parseReceipt(authorization = ''): string {
  const receipt = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  if (receipt === undefined) {
    throw new HttpError(401, 'Authorization must be "Bearer <receipt>"');
  }
  return receipt;
}

export async function createServer(
  options: ServerOptions,
): Promise<FastifyInstance> {
  const {receiptVerifier, summaryWriter} = options;
  const limits = {...DEFAULT_LIMITS, ...options.limits};
  const limitConcurrency = createConcurrencyLimiter(
    limits.maxConcurrentRequests,
  );

  async function summarizeForSubscriber(
    run: SummaryRequest,
    receipt: string,
    signal: AbortSignal,
  ): Promise<string> {
    const entitlement = await receiptVerifier.getEntitlement(receipt, signal);
    if (!isPremiumActive(entitlement, Date.now())) {
      throw new HttpError(403, 'The receipt has no active subscription');
    }
    return generateSummary(run, summaryWriter, signal);
  }

  const server = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy: options.trustedProxies,
    logger: {stream: options.logStream},
    // Fastify's own request log contains the client address.
    logController: new LogController({disableRequestLogging: true}),
    // A stalled upload never reaches the handler; Node ends it with 408.
    requestTimeout: limits.deadlineMs,
    http: {
      headersTimeout: limits.deadlineMs,
      connectionsCheckingInterval: UPLOAD_CHECK_INTERVAL_MS,
    },
  });
  server.setErrorHandler(handleError);
  server.addHook('onResponse', async (request, {statusCode, elapsedTime}) => {
    const durationMs = Math.round(elapsedTime);
    request.log.info({statusCode, durationMs}, 'Request completed');
  });
  // A connection that is kept alive during shutdown would delay the exit.
  server.addHook('onSend', async (_request, reply) => {
    if (!server.server.listening) {
      reply.header('Connection', 'close');
    }
  });
  await server.register(rateLimit, {
    max: limits.requestsPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, {after}) =>
      new HttpError(429, `Rate limit exceeded, retry in ${after}`),
  });

  server.post('/v1/summaries', async (request, reply) => {
    const receipt = parseReceipt(request.headers.authorization);
    const run = parseSummaryRequest(request.body);
    const text = await runWithDeadline(reply, limits.deadlineMs, signal =>
      limitConcurrency(() => summarizeForSubscriber(run, receipt, signal)),
    );
    return {text};
  });
  return server;
}
