import {millisecondsInWeek} from 'date-fns/constants';
import {Platform} from 'react-native';
import {
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  type Purchase,
  type PurchaseIOS,
} from 'react-native-iap';
import {
  type Entitlement,
  NO_ENTITLEMENT,
  isPremiumProduct,
} from '../../domain/entitlement';

/** Google Play reports no expiry, so a successful check is valid for this long. */
const PLAY_ENTITLEMENT_TTL_MS = millisecondsInWeek;

function isAppStorePurchase(purchase: Purchase): purchase is PurchaseIOS {
  return purchase.store === 'apple';
}

/** Returns the wall time until which `purchase` grants premium, or 0. */
function getExpiryMs(purchase: Purchase, wallMs: number): number {
  if (
    !isPremiumProduct(purchase.productId) ||
    purchase.purchaseState !== 'purchased'
  ) {
    return 0;
  }
  if (!isAppStorePurchase(purchase)) {
    return purchase.isSuspendedAndroid ? 0 : wallMs + PLAY_ENTITLEMENT_TTL_MS;
  }
  if (purchase.revocationDateIOS || purchase.isUpgradedIOS) {
    return 0;
  }
  return Math.max(
    purchase.expirationDateIOS ?? 0,
    purchase.renewalInfoIOS?.gracePeriodExpirationDate ?? 0,
  );
}

export function convertToEntitlement(
  purchase: Purchase | undefined,
  wallMs: number,
): Entitlement {
  const expiresAt = purchase ? getExpiryMs(purchase, wallMs) : 0;
  return expiresAt > wallMs ? {premium: true, expiresAt} : NO_ENTITLEMENT;
}

function findLatestActive(
  purchases: Purchase[],
  wallMs: number,
): Purchase | undefined {
  return purchases
    .filter(purchase => convertToEntitlement(purchase, wallMs).premium)
    .sort((left, right) => right.transactionDate - left.transactionDate)[0];
}

export async function fetchActivePurchase(
  wallMs: number,
): Promise<Purchase | undefined> {
  const purchase = findLatestActive(await getAvailablePurchases(), wallMs);
  if (purchase || Platform.OS !== 'ios') {
    return purchase;
  }
  // The library's list of active items omits a subscription in billing grace.
  const history = await getAvailablePurchases({
    onlyIncludeActiveItemsIOS: false,
  });
  return findLatestActive(history, wallMs);
}

async function fetchUnfinishedPurchases(): Promise<Purchase[]> {
  if (Platform.OS === 'ios') {
    return getPendingTransactionsIOS();
  }
  return (await getAvailablePurchases()).filter(
    purchase =>
      !isAppStorePurchase(purchase) &&
      purchase.purchaseState === 'purchased' &&
      !purchase.isAcknowledgedAndroid,
  );
}

/** Never rejects: the purchase is paid, and the store lists it until it is finished. */
export async function finishPurchase(purchase: Purchase): Promise<void> {
  await finishTransaction({purchase, isConsumable: false}).catch(
    () => undefined,
  );
}

/** Google Play refunds a purchase that stays unfinished for 3 days. */
export async function finishRemainingPurchases(): Promise<void> {
  await Promise.all((await fetchUnfinishedPurchases()).map(finishPurchase));
}
