import type { Receipt } from '@cardhaul/domain';
import type { Billing } from '../src/device/billing';

/** Sells Pro without a payment. Only the API's store stand-in honours its receipts. */
export function createFakeBilling(): Billing {
  const receipts: Receipt[] = [];
  return {
    products: async () => [
      { id: 'cardhaul_pro_monthly', price: '£24.99' },
      { id: 'cardhaul_pro_yearly', price: '£199.99' },
    ],
    async purchase(id) {
      const receipt: Receipt = { store: 'app_store', token: `${id}.${Date.now()}` };
      receipts.push(receipt);
      return receipt;
    },
    restore: async () => receipts,
  };
}
