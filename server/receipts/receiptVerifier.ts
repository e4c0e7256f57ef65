import type {Entitlement} from '../../src/domain/entitlement';

/** The iOS bundle identifier and the Android package name. */
export const APPLICATION_ID = 'com.evenstride.app';

/** Three base64url parts, the first of which encodes a JSON object. */
const JWS_PATTERN = /^eyJ[\w-]*\.[\w-]*\.[\w-]*$/;

export interface ReceiptVerifier {
  /**
   * Resolves to `NO_ENTITLEMENT` for an invalid receipt, and rejects when the
   * store is unavailable. The caller checks the expiry with `isPremiumActive`.
   */
  getEntitlement(receipt: string, signal: AbortSignal): Promise<Entitlement>;
}

/** An App Store receipt is a JWS; a Google Play receipt is an opaque token. */
export function combineVerifiers({
  appStore,
  googlePlay,
}: Record<'appStore' | 'googlePlay', ReceiptVerifier>): ReceiptVerifier {
  return {
    getEntitlement(receipt, signal) {
      const verifier = JWS_PATTERN.test(receipt) ? appStore : googlePlay;
      return verifier.getEntitlement(receipt, signal);
    },
  };
}
