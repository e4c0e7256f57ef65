import jsonwebtoken from 'jsonwebtoken';
import {KJUR} from 'jsrsasign';
import {generateKeyPairSync} from 'node:crypto';
import {PRODUCT_IDS} from '../../../src/domain/entitlement';

const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const APPLE_LEAF_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = '0500';
const CA_EXTENSION = {extname: 'basicConstraints', cA: true};

export const TRANSACTION = {
  bundleId: 'com.evenstride.app',
  environment: 'Production',
  productId: PRODUCT_IDS.month,
  type: 'Auto-Renewable Subscription',
  transactionId: '2000000000000001',
  signedDate: Date.UTC(2026, 0, 1),
  expiresDate: Date.UTC(2099, 0, 1),
};

interface Certificate {
  subject: string;
  privateKey: string;
  der: Buffer;
}

export type CertificateChain = Record<
  'root' | 'intermediate' | 'leaf',
  Certificate
>;

/** The certificate is self-signed when `issuer` is omitted. */
function createCertificate(
  subject: string,
  extensions: {extname: string; extn?: string}[],
  issuer?: Certificate,
): Certificate {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: {type: 'spki', format: 'pem'},
    privateKeyEncoding: {type: 'pkcs8', format: 'pem'},
  });
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: {int: 1},
    subject: {str: subject},
    issuer: {str: issuer?.subject ?? subject},
    notbefore: '200101000000Z',
    notafter: '400101000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return {
    subject,
    privateKey,
    der: Buffer.from(certificate.getEncodedHex(), 'hex'),
  };
}

/** Generates a chain with the extensions that Apple's library requires. */
export function createCertificateChain(
  leafOid = APPLE_LEAF_OID,
): CertificateChain {
  const root = createCertificate('/CN=Test Root', [CA_EXTENSION]);
  const intermediate = createCertificate(
    '/CN=Test Intermediate',
    [CA_EXTENSION, {extname: APPLE_INTERMEDIATE_OID, extn: ASN1_NULL}],
    root,
  );
  const leaf = createCertificate(
    '/CN=Test Leaf',
    [{extname: leafOid, extn: ASN1_NULL}],
    intermediate,
  );
  return {root, intermediate, leaf};
}

export function signTransaction(
  {root, intermediate, leaf}: CertificateChain,
  overrides: object = {},
): string {
  const x5c = [leaf, intermediate, root].map(({der}) => der.toString('base64'));
  return jsonwebtoken.sign({...TRANSACTION, ...overrides}, leaf.privateKey, {
    header: {alg: 'ES256', x5c},
  });
}
