import {generateKeyPairSync} from 'node:crypto';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import type {ServiceAccount} from '../../../server/receipts/googlePlayVerifier';
import type {CertificateChain} from './appleCertificates';

export function createServiceAccount(): ServiceAccount {
  const {privateKey} = generateKeyPairSync('rsa', {modulusLength: 2048});
  const key = privateKey.export({type: 'pkcs8', format: 'pem'}).toString();
  return {email: 'summaries@example.test', key};
}

/** Writes generated key files to `directory`; returns the required variables. */
export function createServerEnvironment(
  directory: string,
  chain: CertificateChain,
  modelUrl: string,
): Record<string, string> {
  const certificatePath = join(directory, 'root.cer');
  const accountPath = join(directory, 'service-account.json');
  const {email, key} = createServiceAccount();
  writeFileSync(certificatePath, chain.root.der);
  writeFileSync(
    accountPath,
    JSON.stringify({client_email: email, private_key: key}),
  );
  return {
    LLM_BASE_URL: modelUrl,
    LLM_MODEL: 'mock',
    APPLE_APP_ID: '1234567890',
    APPLE_ROOT_CERTIFICATE_FILE: certificatePath,
    GOOGLE_SERVICE_ACCOUNT_FILE: accountPath,
  };
}
