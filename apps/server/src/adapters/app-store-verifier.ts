import {
  APIException,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import { PLUS_PRODUCT_ID } from '@social-story/core/api/billing.ts';
import { z } from 'zod';
import type { AppStoreConfig } from '../config.ts';
import {
  StoreVerificationError,
  type ReceiptVerifier,
  type StoreNotification,
  type StoreSubscription,
} from '../modules/billing/receipt-verifier.ts';

/** App review buys in the sandbox. The library's other environments skip the signature check: never add them. */
export const SIGNED_ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

export interface AppStoreEnvironment {
  name: Environment;
  verifier: SignedDataVerifier;
  apiClient: AppStoreServerAPIClient;
}

const notificationSchema = z.object({ signedPayload: z.string() });

const plusTransactionSchema = z.object({
  productId: z.literal(PLUS_PRODUCT_ID),
  originalTransactionId: z.string(),
  transactionId: z.string(),
  webOrderLineItemId: z.string().optional(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  appAccountToken: z.string().optional(),
});

/** `<environment>:<original transaction id>`, or null for another product. */
async function findSubscriptionId(
  { name, verifier }: AppStoreEnvironment,
  signedTransaction: string,
): Promise<string | null> {
  const transaction = plusTransactionSchema.safeParse(
    await verifier.verifyAndDecodeTransaction(signedTransaction),
  ).data;
  return transaction ? `${name}:${transaction.originalTransactionId}` : null;
}

async function fetchLastTransaction(
  { apiClient }: AppStoreEnvironment,
  originalTransactionId: string,
): Promise<LastTransactionsItem | undefined> {
  try {
    const { data: groups = [] } = await apiClient.getAllSubscriptionStatuses(originalTransactionId);
    return groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === originalTransactionId);
  } catch (error) {
    if (error instanceof APIException && error.httpStatusCode === 404) {
      return undefined;
    }
    throw error;
  }
}

async function findGracePeriodEnd(
  { verifier }: AppStoreEnvironment,
  item: LastTransactionsItem,
): Promise<number | undefined> {
  if (item.status !== Status.BILLING_GRACE_PERIOD || item.signedRenewalInfo === undefined) {
    return undefined;
  }
  const renewal = await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo);
  return renewal.gracePeriodExpiresDate;
}

export class AppStoreVerifier implements ReceiptVerifier {
  readonly #environments: AppStoreEnvironment[];

  constructor(environments: AppStoreEnvironment[]) {
    this.#environments = environments;
  }

  async verifyReceipt(receipt: string): Promise<string> {
    const subscriptionId = await this.#verifyInAnyEnvironment((environment) =>
      findSubscriptionId(environment, receipt),
    );
    if (subscriptionId === null) {
      throw new StoreVerificationError(`productId of the receipt is not ${PLUS_PRODUCT_ID}`);
    }
    return subscriptionId;
  }

  async verifyNotification({ body }: StoreNotification): Promise<string | null> {
    const signedPayload = notificationSchema.safeParse(body).data?.signedPayload;
    if (signedPayload === undefined) {
      throw new StoreVerificationError('body has no signedPayload');
    }
    return this.#verifyInAnyEnvironment(async (environment) => {
      const { data } = await environment.verifier.verifyAndDecodeNotification(signedPayload);
      return data?.signedTransactionInfo ? findSubscriptionId(environment, data.signedTransactionInfo) : null;
    });
  }

  async fetchSubscription(subscriptionId: string): Promise<StoreSubscription> {
    const [environmentName, originalTransactionId = ''] = subscriptionId.split(':');
    const environment = this.#environments.find(({ name }) => name === environmentName);
    const item = environment && (await fetchLastTransaction(environment, originalTransactionId));
    if (!environment || item?.signedTransactionInfo === undefined) {
      throw new StoreVerificationError('the App Store does not know the subscription');
    }
    const payload = await environment.verifier.verifyAndDecodeTransaction(item.signedTransactionInfo);
    const transaction = plusTransactionSchema.safeParse(payload).data;
    if (!transaction) {
      throw new StoreVerificationError(`productId of the subscription is not ${PLUS_PRODUCT_ID}`);
    }
    const isEntitled = item.status === Status.ACTIVE || item.status === Status.BILLING_GRACE_PERIOD;
    return {
      id: subscriptionId,
      replacedId: null,
      // A restore can give a period a new transactionId, but not a new webOrderLineItemId.
      periodId: `${environment.name}:${transaction.webOrderLineItemId ?? transaction.transactionId}`,
      isActive: isEntitled && transaction.revocationDate === undefined,
      expiresAt: new Date((await findGracePeriodEnd(environment, item)) ?? transaction.expiresDate),
      accountId: transaction.appAccountToken ?? null,
    };
  }

  async #verifyInAnyEnvironment<Result>(
    verify: (environment: AppStoreEnvironment) => Promise<Result>,
  ): Promise<Result> {
    for (const environment of this.#environments) {
      try {
        return await verify(environment);
      } catch (error) {
        const isRejection =
          error instanceof VerificationException && error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
        if (!isRejection) {
          throw error;
        }
      }
    }
    throw new StoreVerificationError('the data is not signed by the App Store for this app');
  }
}

export function createAppStoreVerifier(config: AppStoreConfig): AppStoreVerifier {
  const { APP_STORE_BUNDLE_ID: bundleId, APP_STORE_ROOT_CERTIFICATE_FILES: rootCertificates } = config;
  const privateKey = config.APP_STORE_PRIVATE_KEY_FILE.toString();
  const enableOnlineChecks = true;
  return new AppStoreVerifier(
    SIGNED_ENVIRONMENTS.map((name) => ({
      name,
      verifier: new SignedDataVerifier(rootCertificates, enableOnlineChecks, name, bundleId, config.APP_STORE_APP_ID),
      apiClient: new AppStoreServerAPIClient(
        privateKey,
        config.APP_STORE_KEY_ID,
        config.APP_STORE_ISSUER_ID,
        bundleId,
        name,
      ),
    })),
  );
}
