import { getProducts } from '../services/purchase.service';
import type { Product, PurchaseResponse } from '../types/purchase.type';
import { baseApi, callService } from './base.api';

const purchaseApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getProducts: build.query<PurchaseResponse<Product[]>, void>({
      queryFn: callService(getProducts),
      // Prices and connectivity can change, so each opening of the paywall requests them again.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetProductsQuery } = purchaseApi;
