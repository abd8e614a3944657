/** The current state of a Plus subscription, according to its store. */
export interface StoreSubscription {
  /** Constant across renewals. */
  id: string;
  /** The subscription that this one continues, when the user subscribed again before it expired. */
  replacedId: string | null;
  /** Differs for each paid period. */
  periodId: string;
  /** False after a refund, a revocation or a lapse. */
  isActive: boolean;
  expiresAt: Date;
  /** The account that the app named at the time of purchase. */
  accountId: string | null;
}

export interface StoreNotification {
  body: unknown;
  authorizationHeader: string | undefined;
}

/** A receipt or notification is forged, or is for another app or product. Any other error is an outage. */
export class StoreVerificationError extends Error {
  override readonly name = 'StoreVerificationError';
}

/** Receipts and notifications only identify a subscription. They can be old, so its state is always fetched. */
export interface ReceiptVerifier {
  /** Returns the subscription's id. */
  verifyReceipt(receipt: string): Promise<string>;
  /** Returns the subscription's id, or null if the notification concerns none. */
  verifyNotification(notification: StoreNotification): Promise<string | null>;
  fetchSubscription(subscriptionId: string): Promise<StoreSubscription>;
}
