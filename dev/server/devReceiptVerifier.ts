import type {ReceiptVerifier} from '../../server/receipts/receiptVerifier';
import {NO_ENTITLEMENT} from '../../src/domain/entitlement';

export const DEV_RECEIPT = 'dev-premium';

const VALIDITY_MS = 60 * 60 * 1000;

export const devReceiptVerifier: ReceiptVerifier = {
  async getEntitlement(receipt) {
    return receipt === DEV_RECEIPT
      ? {premium: true, expiresAt: Date.now() + VALIDITY_MS}
      : NO_ENTITLEMENT;
  },
};
