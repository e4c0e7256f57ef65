import jsonwebtoken from 'jsonwebtoken';
import {createPublicKey} from 'node:crypto';
import {createGooglePlayVerifier} from '../../server/receipts/googlePlayVerifier';
import {PRODUCT_IDS} from '../../src/domain/entitlement';
import {startLoopbackServer} from './support/loopbackServer';
import {createServiceAccount} from './support/serverEnvironment';
import {startTestServer} from './support/testServer';

const RECEIPT = 'purchase.AO-J1Oy_token';
const LINE_ITEM = {
  productId: PRODUCT_IDS.year,
  expiryTime: '2099-01-01T00:00:00.123456789Z',
};
const OAUTH_RESPONSE = {
  status: 200,
  body: {access_token: 'access-token', expires_in: 3600},
};

const serviceAccount = createServiceAccount();
let google;

afterEach(() => google.close());

function createSubscription(overrides = {}) {
  const body = {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    lineItems: [LINE_ITEM],
    ...overrides,
  };
  return {status: 200, body};
}

function createApiError(status) {
  return {status, body: {error: {code: status, message: `Token ${RECEIPT}`}}};
}

/** Redirects every request of Google's client to a loopback mock. */
async function createVerifier(
  apiResponse,
  {oauthResponse = OAUTH_RESPONSE, allowTestPurchases = false} = {},
) {
  google = await startLoopbackServer(({url}) =>
    url === '/token' ? oauthResponse : apiResponse,
  );
  return createGooglePlayVerifier({
    serviceAccount,
    allowTestPurchases,
    fetchImplementation: (url, init) =>
      fetch(google.url + new URL(url).pathname, init),
  });
}

async function submitReceipt(apiResponse, options = {}) {
  const server = await startTestServer({
    receiptVerifier: await createVerifier(apiResponse, options),
  });
  const {status} = await server.postReceipt(RECEIPT);
  return {status, prompts: server.prompts, log: server.logLines.join()};
}

describe('request', () => {
  const {signal} = new AbortController();
  let verifier;

  beforeEach(async () => {
    verifier = await createVerifier(createSubscription());
  });

  test('returns the expiry of the premium product', async () => {
    expect(await verifier.getEntitlement(RECEIPT, signal)).toEqual({
      premium: true,
      expiresAt: Date.UTC(2099, 0, 1) + 123,
    });
  });

  test('URL-encodes the purchase token', async () => {
    await verifier.getEntitlement('a/b?c', signal);

    expect(google.requests[1].url).toBe(
      '/androidpublisher/v3/applications/com.evenstride.app/purchases/subscriptionsv2/tokens/a%2Fb%3Fc',
    );
  });

  test('authenticates as the service account', async () => {
    await verifier.getEntitlement(RECEIPT, signal);

    const [oauthRequest, apiRequest] = google.requests;
    const assertion = new URLSearchParams(oauthRequest.body).get('assertion');
    expect(
      jsonwebtoken.verify(assertion, createPublicKey(serviceAccount.key)),
    ).toMatchObject({
      iss: serviceAccount.email,
      scope: 'https://www.googleapis.com/auth/androidpublisher',
    });
    expect(apiRequest.headers.authorization).toBe('Bearer access-token');
  });

  test('reuses the access token', async () => {
    await verifier.getEntitlement(RECEIPT, signal);
    await verifier.getEntitlement(RECEIPT, signal);

    expect(google.requests.filter(({url}) => url === '/token')).toHaveLength(1);
  });

  test('rejects with 503 when Google is unreachable', async () => {
    await google.close();

    await expect(
      verifier.getEntitlement(RECEIPT, signal),
    ).rejects.toMatchObject({statusCode: 503});
  });
});

describe('subscription', () => {
  test.each([
    [200, 'ACTIVE'],
    [200, 'IN_GRACE_PERIOD'],
    [200, 'CANCELED'],
    [403, 'EXPIRED'],
    [403, 'ON_HOLD'],
    [403, 'PAUSED'],
    [403, 'PENDING'],
    [403, 'PENDING_PURCHASE_CANCELED'],
  ])('returns %i in state %s', async (status, state) => {
    const subscriptionState = `SUBSCRIPTION_STATE_${state}`;

    expect(
      await submitReceipt(createSubscription({subscriptionState})),
    ).toMatchObject({status});
  });

  test.each([
    [
      'has expired',
      {lineItems: [{...LINE_ITEM, expiryTime: '2020-01-01T00:00:00Z'}]},
    ],
    ['has no expiry', {lineItems: [{productId: PRODUCT_IDS.year}]}],
    [
      'is for another product',
      {lineItems: [{...LINE_ITEM, productId: 'other'}]},
    ],
    ['is a test purchase', {testPurchase: {}}],
  ])(
    'returns 403 without a model call when it %s',
    async (_name, overrides) => {
      expect(await submitReceipt(createSubscription(overrides))).toMatchObject({
        status: 403,
        prompts: [],
      });
    },
  );

  test('accepts a test purchase when test purchases are allowed', async () => {
    const subscription = createSubscription({testPurchase: {}});

    expect(
      await submitReceipt(subscription, {allowTestPurchases: true}),
    ).toMatchObject({status: 200});
  });
});

describe('errors', () => {
  test.each([
    [403, 400],
    [403, 404],
    [403, 410],
    [503, 401],
    [503, 403],
    [503, 429],
    [503, 500],
  ])('returns %i when the API returns %i', async (status, apiStatus) => {
    expect(await submitReceipt(createApiError(apiStatus))).toMatchObject({
      status,
      prompts: [],
    });
  });

  test('returns 503, not 403, when OAuth rejects the service account', async () => {
    const oauthResponse = {status: 400, body: {error: 'invalid_grant'}};

    expect(
      await submitReceipt(createSubscription(), {oauthResponse}),
    ).toMatchObject({status: 503});
  });

  test('returns 503 to a response that is not a subscription', async () => {
    expect(
      await submitReceipt({status: 200, body: 'Maintenance'}),
    ).toMatchObject({status: 503});
  });

  test('logs the status of a failure without the purchase token', async () => {
    const {log} = await submitReceipt(createApiError(500));

    expect(log).toContain('status 500 from androidpublisher.googleapis.com');
    expect(log).not.toContain(RECEIPT);
  });
});
