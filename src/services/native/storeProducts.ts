import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
  type SubscriptionOffer,
} from 'react-native-iap';
import {PRODUCT_IDS} from '../../domain/entitlement';
import type {Product, TrialPeriod} from '../billing';

const PERIODS = ['month', 'year'] as const;

export interface StoreProduct {
  product: Product;
  /** Identifies the Google Play offer that `product` describes. Null on iOS. */
  offerToken: string | null;
}

function getFreeTrial(offer: SubscriptionOffer): TrialPeriod | null {
  const {paymentMode, period, periodCount, pricingPhasesAndroid} = offer;
  if (paymentMode !== 'free-trial' || !period || period.unit === 'unknown') {
    return null;
  }
  // For an ISO 8601 duration such as P4W2D, `period` holds only the weeks.
  const extraDays =
    pricingPhasesAndroid?.pricingPhaseList[0]?.billingPeriod.match(
      /W(\d+)D$/,
    )?.[1];
  return extraDays
    ? {count: period.value * 7 + Number(extraDays), unit: 'day'}
    : {count: period.value * (periodCount || 1), unit: period.unit};
}

/** Google Play lists only the offers that this account is eligible for. */
function selectPlayOffer({
  subscriptionOffers,
}: ProductSubscriptionAndroid): SubscriptionOffer | undefined {
  return (
    subscriptionOffers.find(offer => offer.paymentMode === 'free-trial') ??
    subscriptionOffers.find(offer => offer.id === offer.basePlanIdAndroid)
  );
}

/** The App Store lists the introductory offer regardless of eligibility. */
async function selectAppStoreOffer({
  subscriptionOffers,
  subscriptionGroupIdIOS: groupId,
}: ProductSubscriptionIOS): Promise<SubscriptionOffer | undefined> {
  return groupId && (await isEligibleForIntroOfferIOS(groupId))
    ? subscriptionOffers?.find(offer => offer.type === 'introductory')
    : undefined;
}

/** Omits a product that the store does not sell to this account. */
export async function fetchStoreProducts(): Promise<StoreProduct[]> {
  const items = await fetchProducts({
    skus: Object.values(PRODUCT_IDS),
    type: 'subs',
  });
  const storeProducts: StoreProduct[] = [];
  for (const period of PERIODS) {
    const item = items?.find(({id}) => id === PRODUCT_IDS[period]);
    if (item?.type === 'subs' && item.displayPrice) {
      const offer =
        item.platform === 'ios'
          ? await selectAppStoreOffer(item)
          : selectPlayOffer(item);
      storeProducts.push({
        product: {
          id: item.id,
          period,
          localizedPrice: item.displayPrice,
          freeTrial: offer ? getFreeTrial(offer) : null,
        },
        offerToken: offer?.offerTokenAndroid ?? null,
      });
    }
  }
  if (storeProducts.length === 0) {
    throw new Error('The store lists none of PRODUCT_IDS');
  }
  return storeProducts;
}
