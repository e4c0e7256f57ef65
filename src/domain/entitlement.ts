export const PRODUCT_IDS = {
  month: 'com.evenstride.app.premium.monthly',
  year: 'com.evenstride.app.premium.yearly',
} as const;

export interface Entitlement {
  premium: boolean;
  /** Wall time in epoch milliseconds. Null when `premium` is false. */
  expiresAt: number | null;
}

export const NO_ENTITLEMENT: Entitlement = {premium: false, expiresAt: null};

/** The premium decision of every gate, in the app and on the server. */
export function isPremiumActive(
  {premium, expiresAt}: Entitlement,
  wallMs: number,
): boolean {
  return premium && expiresAt !== null && expiresAt > wallMs;
}

export function isPremiumProduct(productId: string | undefined): boolean {
  return Object.values(PRODUCT_IDS).some(id => id === productId);
}
