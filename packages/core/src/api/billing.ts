import { z } from 'zod';

/** The product id of the monthly subscription, in both stores. */
export const PLUS_PRODUCT_ID = 'plus_monthly';

const RECEIPT_LENGTH = 20_000;

export const storeSchema = z.enum(['app-store', 'play']);
export type Store = z.infer<typeof storeSchema>;

/** The body of `POST /purchases`, for a purchase and for a restore. The response is the `Account`. */
export const purchaseRequestSchema = z.object({
  store: storeSchema,
  /** The App Store's signed transaction, or Google Play's purchase token. */
  receipt: z
    .string()
    .max(RECEIPT_LENGTH)
    .regex(/^[\w-][\w.-]*$/),
});
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
