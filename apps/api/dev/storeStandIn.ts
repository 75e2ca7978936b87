import { isProProduct } from '@cardhaul/domain';
import { addMonths } from 'date-fns/addMonths';
import type { Store, Stores } from '../src/stores/store';

/** Honours what the app's fake Billing sells. Its tokens are "<product id>.<time of purchase>". */
const storeStandIn: Store = {
  async findSubscription(token) {
    const [productId = '', boughtAt = ''] = token.split('.');
    if (!isProProduct(productId) || !/^\d{13}$/.test(boughtAt)) return null;
    const months = productId === 'cardhaul_pro_yearly' ? 12 : 1;
    const expiresAt = addMonths(Number(boughtAt), months);
    return { token, productId, inGoodStanding: true, expiresAt, renews: true };
  },
};

export const standInStores: Stores = { app_store: storeStandIn, google_play: storeStandIn };
