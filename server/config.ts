import {createPrivateKey, X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {z} from 'zod';
import {DEFAULT_LIMITS} from './app';
import type {ServiceAccount} from './receipts/googlePlayVerifier';

export const DEFAULT_PORT = 8787;

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
});

function parseServiceAccount(content: Buffer): ServiceAccount {
  const account = serviceAccountSchema.parse(JSON.parse(content.toString()));
  // Throws on a malformed key at startup instead of at the first request.
  createPrivateKey(account.private_key);
  return {email: account.client_email, key: account.private_key};
}

function parseCertificate(content: Buffer): Buffer {
  return new X509Certificate(content).raw;
}

/** Maps a path to its parsed file. A parser's message could quote a secret. */
function createFileSchema<Value>(
  description: string,
  parseContent: (content: Buffer) => Value,
) {
  return z.string().transform((path, context) => {
    try {
      return parseContent(readFileSync(path));
    } catch {
      context.addIssue(`cannot read ${description} from "${path}"`);
      return z.NEVER;
    }
  });
}

const positiveIntegerSchema = z
  .string()
  .regex(/^[1-9]\d*$/, 'must be a positive integer')
  .transform(Number);

const addressListSchema = z
  .string()
  .transform(list => list.split(',').map(address => address.trim()))
  .pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'must be IP addresses or CIDR ranges, separated by commas',
      ),
    ),
  );

const configSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(DEFAULT_PORT),
  LLM_BASE_URL: z
    .string()
    .pipe(z.url({protocol: /^https?$/, error: 'must be an http or https URL'})),
  LLM_MODEL: z.string(),
  LLM_API_KEY: z.string().optional(),
  APPLE_APP_ID: positiveIntegerSchema,
  APPLE_ROOT_CERTIFICATE_FILE: createFileSchema(
    'an X.509 certificate',
    parseCertificate,
  ),
  GOOGLE_SERVICE_ACCOUNT_FILE: createFileSchema(
    'a service account JSON key',
    parseServiceAccount,
  ),
  ALLOW_TEST_PURCHASES: z.stringbool().default(false),
  TRUSTED_PROXIES: addressListSchema.optional(),
  RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(
    DEFAULT_LIMITS.requestsPerMinute,
  ),
  MAX_CONCURRENT_REQUESTS: positiveIntegerSchema.default(
    DEFAULT_LIMITS.maxConcurrentRequests,
  ),
});

/** A `*_FILE` field holds the parsed content of its file. */
export type Config = z.output<typeof configSchema>;

/** Throws an error that names every missing or invalid variable. */
export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const nonEmptyVariables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
  const result = configSchema.safeParse(nonEmptyVariables, {
    error: issue => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(
      ({path, message}) => `  ${String(path[0])}: ${message}`,
    );
    throw new Error(
      ['Invalid configuration (see docs/premium.md):', ...lines].join('\n'),
    );
  }
  return result.data;
}
