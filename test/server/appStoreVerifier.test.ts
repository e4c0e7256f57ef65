import jsonwebtoken from 'jsonwebtoken';
import {createAppStoreVerifier} from '../../server/receipts/appStoreVerifier';
import {PRODUCT_IDS} from '../../src/domain/entitlement';
import {
  createCertificateChain,
  signTransaction,
  TRANSACTION,
} from './support/appleCertificates';
import {startTestServer} from './support/testServer';

const ACCEPTED = {status: 200, modelCallCount: 1};
const REFUSED = {status: 403, modelCallCount: 0};

const chain = createCertificateChain();

function createVerifier({root = chain.root, allowTestPurchases = false} = {}) {
  return createAppStoreVerifier({
    rootCertificate: root.der,
    appAppleId: 1234567890,
    allowTestPurchases,
  });
}

async function submitReceipt(receipt, options = {}) {
  const server = await startTestServer({
    receiptVerifier: createVerifier(options),
  });
  const {status} = await server.postReceipt(receipt);
  return {status, modelCallCount: server.prompts.length};
}

test.each(Object.values(PRODUCT_IDS))(
  'returns the expiry of %s',
  async productId => {
    const receipt = signTransaction(chain, {productId});

    expect(
      await createVerifier().getEntitlement(
        receipt,
        new AbortController().signal,
      ),
    ).toEqual({
      premium: true,
      expiresAt: TRANSACTION.expiresDate,
    });
  },
);

test('accepts a receipt of more than 12 KB', async () => {
  const receipt = signTransaction(chain, {offerIdentifier: 'x'.repeat(8000)});

  expect(receipt.length).toBeGreaterThan(12 * 1024);
  expect(await submitReceipt(receipt)).toEqual(ACCEPTED);
});

test.each([
  ['has expired', {expiresDate: Date.UTC(2020, 0, 1)}],
  ['has no expiry', {expiresDate: undefined}],
  ['was revoked', {revocationDate: TRANSACTION.signedDate}],
  ['is for another product', {productId: 'com.evenstride.app.other'}],
  ['is for another app', {bundleId: 'com.example.other'}],
  [
    'was signed before its certificate was valid',
    {signedDate: Date.UTC(2019, 0, 1)},
  ],
  ['is from the sandbox', {environment: 'Sandbox'}],
])('refuses a transaction that %s', async (_name, overrides) => {
  expect(await submitReceipt(signTransaction(chain, overrides))).toEqual(
    REFUSED,
  );
});

test('refuses a chain with another root', async () => {
  const receipt = signTransaction(createCertificateChain());

  expect(await submitReceipt(receipt)).toEqual(REFUSED);
});

test("refuses a leaf without Apple's extension", async () => {
  const otherChain = createCertificateChain('1.2.3.4');

  expect(
    await submitReceipt(signTransaction(otherChain), {root: otherChain.root}),
  ).toEqual(REFUSED);
});

test('refuses a payload that was changed after signing', async () => {
  const [header, , signature] = signTransaction(chain, {expiresDate: 1}).split(
    '.',
  );
  const [, payload] = signTransaction(chain).split('.');

  expect(await submitReceipt(`${header}.${payload}.${signature}`)).toEqual(
    REFUSED,
  );
});

test('refuses a malformed JWS', async () => {
  expect(await submitReceipt('eyJ.a.b')).toEqual(REFUSED);
});

describe('when test purchases are allowed', () => {
  const options = {allowTestPurchases: true};

  test.each(['Production', 'Sandbox'])(
    'accepts a %s transaction',
    async environment => {
      const receipt = signTransaction(chain, {environment});

      expect(await submitReceipt(receipt, options)).toEqual(ACCEPTED);
    },
  );

  test.each(['Xcode', 'LocalTesting', 'Sandbox', 'Production'])(
    'refuses an unsigned %s transaction',
    async environment => {
      const receipt = jsonwebtoken.sign({...TRANSACTION, environment}, null, {
        algorithm: 'none',
      });

      expect(await submitReceipt(receipt, options)).toEqual(REFUSED);
    },
  );
});
