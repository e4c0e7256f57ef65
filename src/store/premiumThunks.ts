import {writeEntitlement} from '../database/entitlementRepository';
import {type Entitlement, isPremiumActive} from '../domain/entitlement';
import type {PurchaseResult} from '../services/billing';
import {setEntitlement} from './entitlementSlice';
import type {AppThunk} from './store';
import {applyTimeout} from './timeout';

const RENEWAL_CHECK_TIMEOUT_MS = 4000;

/** 'unconfirmed': the cached subscription has expired and the store did not respond. */
export type PremiumStatus = 'active' | 'inactive' | 'unconfirmed';

function cacheEntitlement(entitlement: Entitlement): AppThunk {
  return async (dispatch, _, {database, clock}) => {
    dispatch(setEntitlement(entitlement));
    try {
      await writeEntitlement(database, entitlement, clock.getWallMs());
    } catch {
      // A purchase must not fail on its cache. The next refresh writes it again.
    }
  };
}

/** Resolves to whether the store responded. A store error keeps the cache. */
export function refreshEntitlement(): AppThunk<boolean> {
  return async (dispatch, getState, {billing}) => {
    const cachedEntitlement = getState().entitlement;
    const entitlement = await billing.getEntitlement().catch(() => null);
    if (entitlement === null) {
      return false;
    }
    // Another response arrived during the request, and either could be the newer.
    if (getState().entitlement !== cachedEntitlement) {
      return dispatch(refreshEntitlement());
    }
    await dispatch(cacheEntitlement(entitlement));
    return true;
  };
}

/** Asks the store about an expired cache first, since it may have been renewed. */
export function checkPremium(): AppThunk<PremiumStatus> {
  return async (dispatch, getState, {clock}) => {
    const isActive = () =>
      isPremiumActive(getState().entitlement, clock.getWallMs());
    if (getState().entitlement.premium && !isActive()) {
      const hasResponse = await applyTimeout(
        dispatch(refreshEntitlement()),
        clock,
        RENEWAL_CHECK_TIMEOUT_MS,
      ).catch(() => false);
      if (!hasResponse && !isActive()) {
        return 'unconfirmed';
      }
    }
    return isActive() ? 'active' : 'inactive';
  };
}

export function requirePremium(): AppThunk {
  return async dispatch => {
    const status = await dispatch(checkPremium());
    if (status !== 'active') {
      throw new Error(`Premium is required, but its status is '${status}'`);
    }
  };
}

export function purchasePremium(
  productId: string,
): AppThunk<PurchaseResult['status']> {
  return async (dispatch, _, {billing}) => {
    const result = await billing.purchase(productId);
    if (result.status === 'purchased') {
      await dispatch(cacheEntitlement(result.entitlement));
    }
    return result.status;
  };
}

/** Resolves to whether the store account has an active subscription. */
export function restorePurchases(): AppThunk<boolean> {
  return async (dispatch, _, {billing, clock}) => {
    const entitlement = await billing.restore();
    await dispatch(cacheEntitlement(entitlement));
    return isPremiumActive(entitlement, clock.getWallMs());
  };
}
