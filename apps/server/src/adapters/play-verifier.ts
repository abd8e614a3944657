import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { PLUS_PRODUCT_ID } from '@social-story/core/api/billing.ts';
import { z } from 'zod';
import type { PlayConfig } from '../config.ts';
import { parseBearerToken } from '../http/bearer-token.ts';
import {
  StoreVerificationError,
  type ReceiptVerifier,
  type StoreNotification,
  type StoreSubscription,
} from '../modules/billing/receipt-verifier.ts';

/** A cancelled subscription does not renew, but lasts until it expires. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** Rejected service credentials give 400 too, but with a string in `error`. */
const unknownTokenErrorSchema = z.object({
  response: z.object({ status: z.literal([400, 404, 410]), data: z.object({ error: z.object({}) }) }),
});
const pubSubMessageSchema = z.object({ message: z.object({ data: z.base64() }) });
const purchaseEventSchema = z.object({ purchaseToken: z.string() }).optional();
const notificationSchema = z.object({
  subscriptionNotification: purchaseEventSchema,
  voidedPurchaseNotification: purchaseEventSchema,
});

interface PlayVerifierOptions {
  packageName: string;
  publisher: androidpublisher_v3.Androidpublisher;
  /** Verifies the token with which Pub/Sub authenticates a notification. */
  oauthClient: InstanceType<typeof auth.OAuth2>;
  notificationAudience: string;
  notificationAccount: string;
}

function parseNotification(body: unknown): z.infer<typeof notificationSchema> {
  const { message } = pubSubMessageSchema.parse(body);
  return notificationSchema.parse(JSON.parse(Buffer.from(message.data, 'base64').toString()));
}

export class PlayVerifier implements ReceiptVerifier {
  readonly #options: PlayVerifierOptions;

  constructor(options: PlayVerifierOptions) {
    this.#options = options;
  }

  /** A purchase token is not signed. `fetchSubscription` rejects one that Google Play did not issue for this app. */
  async verifyReceipt(receipt: string): Promise<string> {
    return receipt;
  }

  async verifyNotification({ body, authorizationHeader }: StoreNotification): Promise<string | null> {
    try {
      await this.#verifySender(parseBearerToken(authorizationHeader) ?? '');
      const { subscriptionNotification, voidedPurchaseNotification } = parseNotification(body);
      return (subscriptionNotification ?? voidedPurchaseNotification)?.purchaseToken ?? null;
    } catch (error) {
      throw new StoreVerificationError('the request is not a notification from Google Play', { cause: error });
    }
  }

  async fetchSubscription(purchaseToken: string): Promise<StoreSubscription> {
    const purchase = await this.#fetchPurchase(purchaseToken);
    const lineItem = purchase.lineItems?.find(({ productId }) => productId === PLUS_PRODUCT_ID);
    if (!lineItem) {
      throw new StoreVerificationError(`productId of the subscription is not ${PLUS_PRODUCT_ID}`);
    }
    // A pending purchase has neither an order id nor an expiry time.
    return {
      id: purchaseToken,
      replacedId: purchase.linkedPurchaseToken ?? null,
      periodId: lineItem.latestSuccessfulOrderId ?? purchaseToken,
      isActive: ENTITLED_STATES.includes(purchase.subscriptionState ?? ''),
      expiresAt: new Date(lineItem.expiryTime ?? 0),
      accountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    };
  }

  async #verifySender(idToken: string): Promise<void> {
    const { oauthClient, notificationAudience, notificationAccount } = this.#options;
    const ticket = await oauthClient.verifyIdToken({ idToken, audience: notificationAudience });
    const claims = ticket.getPayload();
    if (claims?.email !== notificationAccount || !claims.email_verified) {
      throw new Error('email of idToken is not PLAY_NOTIFICATION_ACCOUNT');
    }
  }

  async #fetchPurchase(token: string): Promise<androidpublisher_v3.Schema$SubscriptionPurchaseV2> {
    const { publisher, packageName } = this.#options;
    try {
      const response = await publisher.purchases.subscriptionsv2.get({ packageName, token }, { retry: false });
      return response.data;
    } catch (error) {
      if (unknownTokenErrorSchema.safeParse(error).success) {
        throw new StoreVerificationError('Google Play does not know the purchase token', { cause: error });
      }
      throw error;
    }
  }
}

export function createPlayVerifier(config: PlayConfig, publicUrl: string): PlayVerifier {
  // Explicit credentials: without them the library looks for a cloud metadata server.
  const credentials = new auth.JWT({
    keyFile: config.PLAY_SERVICE_ACCOUNT_FILE,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
  });
  return new PlayVerifier({
    packageName: config.PLAY_PACKAGE_NAME,
    publisher: androidpublisher({ version: 'v3', auth: credentials }),
    oauthClient: new auth.OAuth2(),
    notificationAudience: `${publicUrl}/webhooks/play`,
    notificationAccount: config.PLAY_NOTIFICATION_ACCOUNT,
  });
}
