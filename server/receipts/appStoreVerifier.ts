import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import {
  isPremiumProduct,
  NO_ENTITLEMENT,
  type Entitlement,
} from '../../src/domain/entitlement';
import {APPLICATION_ID, type ReceiptVerifier} from './receiptVerifier';

/** An online certificate check can take 30 s, longer than the deadline. */
const ENABLE_ONLINE_CHECKS = false;

export interface AppStoreOptions {
  rootCertificate: Buffer;
  appAppleId: number;
  allowTestPurchases: boolean;
}

/** Apple's library checks neither the product, nor revocation, nor expiry. */
function convertTransaction({
  productId,
  revocationDate,
  expiresDate,
}: JWSTransactionDecodedPayload): Entitlement {
  return isPremiumProduct(productId) &&
    revocationDate === undefined &&
    expiresDate !== undefined
    ? {premium: true, expiresAt: expiresDate}
    : NO_ENTITLEMENT;
}

/** Verifies a signed StoreKit 2 transaction without a network request. */
export function createAppStoreVerifier({
  rootCertificate,
  appAppleId,
  allowTestPurchases,
}: AppStoreOptions): ReceiptVerifier {
  // Never add XCODE or LOCAL_TESTING: the library skips their signature check.
  const environments = allowTestPurchases
    ? [Environment.PRODUCTION, Environment.SANDBOX]
    : [Environment.PRODUCTION];
  const verifiers = environments.map(
    environment =>
      new SignedDataVerifier(
        [rootCertificate],
        ENABLE_ONLINE_CHECKS,
        environment,
        APPLICATION_ID,
        appAppleId,
      ),
  );

  return {
    async getEntitlement(receipt) {
      for (const verifier of verifiers) {
        try {
          return convertTransaction(
            await verifier.verifyAndDecodeTransaction(receipt),
          );
        } catch (error) {
          if (!(error instanceof VerificationException)) {
            throw error;
          }
        }
      }
      return NO_ENTITLEMENT;
    },
  };
}
