import {gaxios, JWT} from 'google-auth-library';
import {z} from 'zod';
import {
  isPremiumProduct,
  NO_ENTITLEMENT,
  type Entitlement,
} from '../../src/domain/entitlement';
import {HttpError} from '../httpError';
import {APPLICATION_ID, type ReceiptVerifier} from './receiptVerifier';

const TOKENS_URL = `https://androidpublisher.googleapis.com/androidpublisher/v3/applications/${APPLICATION_ID}/purchases/subscriptionsv2/tokens`;
const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
/** Also bounds the OAuth request, which does not receive the abort signal. */
const TIMEOUT_MS = 5000;
const INVALID_TOKEN_STATUSES = [400, 404, 410];
/** A canceled subscription stays valid until the end of its paid period. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  testPurchase: z.object({}).optional(),
  lineItems: z
    .array(
      z.object({
        productId: z.string(),
        expiryTime: z.iso
          .datetime({offset: true})
          .transform(Date.parse)
          .optional(),
      }),
    )
    .default([]),
});

export interface ServiceAccount {
  email: string;
  /** PEM-encoded private key. */
  key: string;
}

export interface GooglePlayOptions {
  serviceAccount: ServiceAccount;
  allowTestPurchases: boolean;
  fetchImplementation: typeof fetch;
}

function convertSubscription({
  subscriptionState,
  lineItems,
}: z.output<typeof subscriptionSchema>): Entitlement {
  const expiryTimesMs = lineItems
    .filter(item => isPremiumProduct(item.productId))
    .flatMap(item => item.expiryTime ?? []);
  return ENTITLED_STATES.includes(subscriptionState) && expiryTimesMs.length > 0
    ? {premium: true, expiresAt: Math.max(...expiryTimesMs)}
    : NO_ENTITLEMENT;
}

/** Google's errors contain the purchase token, so their text is not copied. */
function describeFailure(error: unknown): string {
  if (!(error instanceof gaxios.GaxiosError)) {
    return 'invalid response';
  }
  const outcome = error.status ? `status ${error.status}` : 'no response';
  return `${outcome} from ${error.config.url.host}`;
}

export function createGooglePlayVerifier({
  serviceAccount,
  allowTestPurchases,
  fetchImplementation,
}: GooglePlayOptions): ReceiptVerifier {
  const client = new JWT({
    ...serviceAccount,
    scopes: [OAUTH_SCOPE],
    transporterOptions: {fetchImplementation, timeout: TIMEOUT_MS},
  });

  return {
    async getEntitlement(receipt, signal) {
      try {
        const response = await client.request({
          url: `${TOKENS_URL}/${encodeURIComponent(receipt)}`,
          signal,
          // Applies to this request only: a 400 from OAuth still throws, since
          // it reports a bad service account and not a bad receipt.
          validateStatus: status =>
            status === 200 || INVALID_TOKEN_STATUSES.includes(status),
        });
        if (response.status !== 200) {
          return NO_ENTITLEMENT;
        }
        const subscription = subscriptionSchema.parse(response.data);
        return subscription.testPurchase && !allowTestPurchases
          ? NO_ENTITLEMENT
          : convertSubscription(subscription);
      } catch (error) {
        throw new HttpError(
          503,
          `Google Play verification failed: ${describeFailure(error)}`,
        );
      }
    },
  };
}
