import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {loadConfig} from '../../server/config';
import {createCertificateChain} from './support/appleCertificates';
import {createServerEnvironment} from './support/serverEnvironment';

const directory = mkdtempSync(join(tmpdir(), 'evenstride-'));
const environment = createServerEnvironment(
  directory,
  createCertificateChain(),
  'http://model:8080/v1',
);

afterAll(() => rmSync(directory, {recursive: true}));

test('applies the defaults', () => {
  expect(loadConfig(environment)).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 8787,
    ALLOW_TEST_PURCHASES: false,
    RATE_LIMIT_PER_MINUTE: 20,
    MAX_CONCURRENT_REQUESTS: 8,
  });
});

test.each(Object.keys(environment))('names %s when it is missing', name => {
  expect(() => loadConfig({...environment, [name]: undefined})).toThrow(
    `${name}: is not set`,
  );
});

test('treats an empty variable as missing', () => {
  expect(() => loadConfig({...environment, LLM_MODEL: ''})).toThrow(
    'LLM_MODEL: is not set',
  );
});

test.each([
  ['ALLOW_TEST_PURCHASES', 'true', true],
  ['ALLOW_TEST_PURCHASES', 'false', false],
  ['RATE_LIMIT_PER_MINUTE', '60', 60],
  ['TRUSTED_PROXIES', '10.0.0.0/8, ::1', ['10.0.0.0/8', '::1']],
])('parses %s=%s', (name, value, expected) => {
  expect(loadConfig({...environment, [name]: value})[name]).toEqual(expected);
});

test.each([
  ['PORT', '70000'],
  ['LLM_BASE_URL', 'model:8080'],
  ['APPLE_APP_ID', 'com.evenstride.app'],
  ['APPLE_ROOT_CERTIFICATE_FILE', environment.GOOGLE_SERVICE_ACCOUNT_FILE],
  ['GOOGLE_SERVICE_ACCOUNT_FILE', join(directory, 'missing.json')],
  ['ALLOW_TEST_PURCHASES', 'sometimes'],
  ['TRUSTED_PROXIES', 'true'],
  ['MAX_CONCURRENT_REQUESTS', '0'],
])('names %s when it is invalid', (name, value) => {
  expect(() => loadConfig({...environment, [name]: value})).toThrow(
    `${name}: `,
  );
});

test('rejects a service account with a malformed private key', () => {
  const path = join(directory, 'malformed.json');
  writeFileSync(
    path,
    JSON.stringify({client_email: 'a@example.test', private_key: 'invalid'}),
  );

  expect(() =>
    loadConfig({...environment, GOOGLE_SERVICE_ACCOUNT_FILE: path}),
  ).toThrow(
    'GOOGLE_SERVICE_ACCOUNT_FILE: cannot read a service account JSON key',
  );
});
